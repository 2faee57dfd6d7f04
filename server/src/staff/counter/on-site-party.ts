import {randomUUID} from 'node:crypto';
import type {OnSiteRegistration} from '@douz/domain/contracts/counter';
import {found} from '@douz/domain/failures/refusal';
import {checkBorn} from '@douz/domain/rules/people';
import {foldText} from '@douz/domain/text/search';
import {and, eq, isNull, sql} from 'drizzle-orm';
import {lockAccountIfAny} from '../../accounts/lock-account';
import {beneficiaries} from '../../beneficiaries/beneficiaries.tables';
import {plans} from '../../catalogue/catalogue.tables';
import type {Transaction} from '../../database/database';
import {lockName} from '../../database/named-lock';
import {expireLapsedOrders} from '../../orders/order-state';
import {renewingParty, type Party} from '../../orders/party';
import {subscriptionsWithIds} from '../../subscriptions/subscription.queries';
import type {Moment} from '../../time/network-clock';
import {checkWorksAt, type StaffCaller} from '../staff-caller';

export interface OnSiteParty extends Party {
  /** The record to store with the sale, for someone new. */
  newcomer?: typeof beneficiaries.$inferInsert;
}

/**
 * Someone with the same name and birth date at this facility is the same person,
 * unless both gave a phone number and they differ.
 */
export async function registeringParty(
  tx: Transaction,
  cashier: StaffCaller,
  request: OnSiteRegistration,
  {now, today}: Moment,
): Promise<OnSiteParty> {
  const {planId, slotIds, fullName, birthDate, phone} = request;
  checkBorn(birthDate, today);
  const [plan] = await tx.select().from(plans).where(eq(plans.id, planId));
  const {facilityId} = found(plan);
  checkWorksAt(cashier, facilityId);

  const searchName = foldText(fullName);
  await lockName(tx, `${facilityId} ${searchName} ${birthDate}`);
  const namesakes = await tx
    .select()
    .from(beneficiaries)
    .where(
      and(
        isNull(beneficiaries.accountId),
        eq(beneficiaries.searchName, searchName),
        eq(beneficiaries.birthDate, birthDate),
        sql`exists(select from subscriptions
          where on_site_person_id = beneficiaries.id and facility_id = ${facilityId})`,
      ),
    )
    .for('no key update');
  const known = namesakes.find(
    person => !phone || !person.phone || person.phone === phone,
  );
  if (known) {
    return {planId, people: [{...known, slotIds}]};
  }
  const newcomer = {
    id: randomUUID(),
    fullName,
    searchName,
    birthDate,
    phone,
    relation: 'other' as const,
    createdAt: now,
  };
  return {planId, people: [{...newcomer, slotIds}], newcomer};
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

  const account = await lockAccountIfAny(tx, accountId);
  const people = await tx
    .select()
    .from(beneficiaries)
    .where(eq(beneficiaries.id, beneficiaryId))
    .for('no key update');
  if (account) {
    await expireLapsedOrders(tx, moment.now, account.id);
  }
  return renewingParty(await read(), people);
}
