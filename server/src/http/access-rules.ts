import type {StaffRole} from '@douz/domain/contracts/staff';
import {applyDecorators} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {ApiBearerAuth} from '@nestjs/swagger';

type Rule =
  | {caller: 'anyone'}
  | {caller: 'member'}
  | {caller: 'gate'}
  | {caller: 'staff'; roles: readonly StaffRole[]};

/** On a route or its controller. A route with none is refused. */
export const AccessRule = Reflector.createDecorator<Rule>();

const withBearer = (rule: Rule) =>
  applyDecorators(AccessRule(rule), ApiBearerAuth(rule.caller));

export const ForAnyone = () => AccessRule({caller: 'anyone'});

export const ForMembers = () => withBearer({caller: 'member'});

/** The scan's own statement checks the key, which saves a round trip. */
export const ForGates = () => withBearer({caller: 'gate'});

/** Administrators always pass. */
export const ForStaff = (...roles: [StaffRole, ...StaffRole[]]) =>
  withBearer({caller: 'staff', roles: [...roles, 'admin']});
