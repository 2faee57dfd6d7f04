import {randomInt} from 'node:crypto';
import {onSiteMembers} from '@douz/dev/sample/on-site-members';
import type {NewBeneficiary} from '@douz/domain/contracts/beneficiaries';
import type {LinkRequest} from '@douz/domain/contracts/subscriptions';
import {found} from '@douz/domain/failures/refusal';
import {TODAY} from '../../harness/test';

/** Ten years old on the tests' day. */
export const son: NewBeneficiary = {
  fullName: 'Rayan Tazi',
  birthDate: '2016-09-21',
  relation: 'child',
};

/** Details that no account has yet. */
export function newcomer() {
  const serial = randomInt(10_000_000, 100_000_000);
  return {
    fullName: 'Nadia Tazi',
    birthDate: '1988-05-14',
    email: `nadia${serial}@douz.test`,
    phone: `06${serial}`,
    password: 'seven green doors',
  };
}

export type Newcomer = ReturnType<typeof newcomer>;

const untried = onSiteMembers(TODAY);

/** A new one each time, as the server counts wrong tries by reference. */
export function onSiteMember(): LinkRequest {
  const {reference, birthDate} = found(untried.pop());
  return {reference, birthDate};
}
