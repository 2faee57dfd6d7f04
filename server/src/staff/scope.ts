import type {Scope} from '@douz/domain/contracts/money';
import {eq, type Column, type SQL} from 'drizzle-orm';
import {checkWorksAt, type StaffCaller} from './staff-caller';

/** What was asked for, narrowed to the caller's own facility if they have one. */
export function scoped<Asked extends Scope>(
  caller: StaffCaller,
  asked: Asked,
): Asked {
  if (asked.facilityId) {
    checkWorksAt(caller, asked.facilityId);
  }
  return {...asked, facilityId: caller.facilityId ?? asked.facilityId};
}

export function inScope(column: Column, {facilityId}: Scope): SQL | undefined {
  return facilityId ? eq(column, facilityId) : undefined;
}
