import type {LinkRequest} from '@douz/domain/contracts/subscriptions';
import {Refusal} from '@douz/domain/failures/refusal';
import {
  linkLock,
  mismatchRefusal,
  withMismatch,
} from '@douz/domain/rules/linking';
import {
  checkRoomInFamily,
  isAdult,
  isSamePerson,
  type Identity,
} from '@douz/domain/rules/people';
import {toIso} from '@douz/domain/rules/time';
import type {SubscriptionRow} from './records';
import type {MemberCall} from './route';
import {newId, ownedBy} from './world';

function joinFamily(
  {account, records, now, today}: MemberCall,
  identity: Identity,
): string {
  const family = ownedBy(account, records.people);
  const known = family.find(person => isSamePerson(person, identity));
  if (known) {
    return known.id;
  }
  checkRoomInFamily(family.length);
  const id = newId();
  records.people.push({
    ...identity,
    id,
    accountId: account.id,
    relation: isAdult(identity.birthDate, today) ? 'other' : 'child',
    photo: null,
    createdAt: toIso(now),
  });
  return id;
}

export function linkRegistration(
  call: MemberCall,
  {reference, birthDate}: LinkRequest,
): SubscriptionRow {
  const {account, records, now} = call;
  const counted = [account.id, reference];
  const tallies = () => counted.flatMap(key => records.mismatches[key] ?? []);
  const lock = linkLock(tallies(), now);
  if (lock) {
    throw lock;
  }

  const row = records.subscriptions.find(each => each.reference === reference);
  if (row?.accountId === account.id) {
    return row;
  }
  if (row?.accountId) {
    throw new Refusal('already_linked');
  }
  if (!row?.onSite) {
    throw new Refusal('reference_not_found');
  }
  if (row.onSite.birthDate !== birthDate) {
    for (const key of counted) {
      records.mismatches[key] = withMismatch(records.mismatches[key], now);
    }
    throw mismatchRefusal(tallies(), now);
  }
  row.beneficiaryId = joinFamily(call, row.onSite);
  row.accountId = account.id;
  return row;
}
