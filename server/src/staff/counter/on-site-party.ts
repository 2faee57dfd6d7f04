import type {OnSiteRegistration} from '@douz/domain/contracts/counter';
import {found} from '@douz/domain/failures/refusal';
import {
  checkBorn,
  isSamePerson,
  type Identity,
} from '@douz/domain/rules/people';
import {eq} from 'drizzle-orm';
import type {beneficiaries} from '../../beneficiaries/beneficiaries.tables';
import {plans} from '../../catalogue/catalogue.tables';
import type {Transaction} from '../../database/database';
import {renewingParty, type Party} from '../../orders/party';
import {subscriptionsWithIds} from '../../subscriptions/subscription.queries';
import type {Moment} from '../../time/network-clock';
import {memberFile} from '../members/subscriber.queries';
import {scoped} from '../scope';
import {checkWorksAt, type StaffCaller} from '../staff-caller';
import {lockNamesake, lockPerson, newcomerOf} from './on-site-people';

export interface OnSiteParty extends Party {
  /** The record to store with the sale, for someone new to the counter. */
  newcomer?: typeof beneficiaries.$inferInsert;
  /** The counter's record, when the sale goes to the family's. */
  onSitePersonId?: string;
}

export async function registeringParty(
  tx: Transaction,
  cashier: StaffCaller,
  request: OnSiteRegistration,
  moment: Moment,
): Promise<OnSiteParty> {
  const {planId, slotIds, memberId} = request;
  checkBorn(request.birthDate, moment.today);
  const [plan] = await tx.select().from(plans).where(eq(plans.id, planId));
  const {facilityId} = found(plan);
  checkWorksAt(cashier, facilityId);

  const partyOf = (person: Identity & {id: string}) => ({
    planId,
    people: [{...person, slotIds}],
  });
  const newcomer = newcomerOf(request, moment.now);
  const member =
    memberId && (await memberFile(tx, memberId, scoped(cashier, {})));
  if (!member || !isSamePerson(member.person, request)) {
    const known = await lockNamesake(tx, facilityId, newcomer);
    return known ? partyOf(known) : {...partyOf(newcomer), newcomer};
  }

  const party = partyOf(await lockPerson(tx, member.person, moment.now));
  if (!member.onSite) {
    return {...party, newcomer, onSitePersonId: newcomer.id};
  }
  const recorded = await lockPerson(tx, member.onSite, moment.now);
  return {...party, onSitePersonId: recorded.id};
}

export async function renewingOnSite(
  tx: Transaction,
  cashier: StaffCaller,
  subscriptionId: string,
  moment: Moment,
): Promise<OnSiteParty> {
  const read = () => subscriptionsWithIds(tx, [subscriptionId], moment);
  const [unlocked] = await read();
  const {facility, accountId, beneficiaryId} = found(unlocked);
  checkWorksAt(cashier, facility.id);

  const person = await lockPerson(
    tx,
    {id: beneficiaryId, accountId},
    moment.now,
  );
  return renewingParty(await read(), [person]);
}
