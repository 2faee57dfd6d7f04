import {idempotencyKeySchema} from '@douz/domain/contracts/orders';
import type {Language} from '@douz/domain/contracts/values';
import {preferredLanguage} from '@douz/domain/format/language';
import {createParamDecorator} from '@nestjs/common';
import type {FastifyRequest} from 'fastify';
import type {StaffCaller} from '../staff/staff-caller';
import {parseField} from './input.pipe';

export interface GuardedRequest extends FastifyRequest {
  accountId?: string;
  staff?: StaffCaller;
}

export interface MemberCaller {
  accountId: string;
  token: string;
  address: string;
}

export function bearerOf(request: FastifyRequest): string {
  return /^bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function fromRequest<Value>(read: (request: GuardedRequest) => Value) {
  return createParamDecorator((_data, context) =>
    read(context.switchToHttp().getRequest()),
  );
}

export const Bearer = fromRequest(bearerOf);
export const AccountId = fromRequest(request => request.accountId);
export const CallingMember = fromRequest(request => ({
  accountId: request.accountId,
  token: bearerOf(request),
  address: request.ip,
}));
export const CallingStaff = fromRequest(request => request.staff);

/** Undefined when the caller states none. */
export const AskedLanguage = fromRequest((request): Language | undefined => {
  const tags = request.headers['accept-language'] ?? '*';
  return tags === '*' ? undefined : preferredLanguage(tags.split(','));
});

export const IdempotencyKey = fromRequest(({headers}) =>
  parseField(
    'Idempotency-Key',
    idempotencyKeySchema,
    headers['idempotency-key'],
  ),
);
