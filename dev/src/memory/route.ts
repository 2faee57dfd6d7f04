import {Refusal} from '@douz/domain/failures/refusal';
import {MEMBER_SESSION_LIFETIME} from '@douz/domain/rules/sign-in';
import type {AxiosHeaders} from 'axios';
import type {AccountRow} from './records';
import {byId, type World} from './world';

export interface Call extends World {
  /** The path's `:id`. */
  id: string | undefined;
  query: unknown;
  body: unknown;
  headers: AxiosHeaders;
}

export interface MemberCall extends Call {
  account: AccountRow;
  token: string;
}

/** By method and path, as in `GET /orders/:id`. No answer is a 204. */
export type RouteTable = Record<string, (call: Call) => unknown>;

/** An answer that is a file. */
export class Attachment {
  readonly type: string;
  readonly bytes: Uint8Array;

  constructor(type: string, bytes: Uint8Array) {
    this.type = type;
    this.bytes = bytes;
  }
}

export function forMember(handle: (call: MemberCall) => unknown) {
  return (call: Call) => {
    const {records, headers, now} = call;
    const session = records.sessions.find(
      ({token}) => headers.get('authorization') === `Bearer ${token}`,
    );
    if (!session || now >= session.expiresAt) {
      throw new Refusal('unauthenticated');
    }
    session.expiresAt = now + MEMBER_SESSION_LIFETIME;
    const account = byId(records.accounts, session.accountId);
    return handle({...call, account, token: session.token});
  };
}
