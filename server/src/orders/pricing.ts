import type {Plan} from '@douz/domain/contracts/catalogue';
import {Refusal} from '@douz/domain/failures/refusal';
import {checkOut, type Sale} from '@douz/domain/rules/checkout';
import type {PromotionWish} from '@douz/domain/rules/promotions';
import type {Instant} from '@douz/domain/rules/time';
import {and, eq, sql} from 'drizzle-orm';
import {plans} from '../catalogue/catalogue.tables';
import {plansWithId} from '../catalogue/plan.queries';
import {runningPromotions} from '../catalogue/promotion.queries';
import type {Queryable, Transaction} from '../database/database';
import {isHeldAt, ofMember, ofRecord} from '../subscriptions/conditions';
import {weeklySlots} from '../subscriptions/subscription.queries';
import {subscriptions} from '../subscriptions/subscriptions.tables';
import type {Moment} from '../time/network-clock';
import type {Party} from './party';

export interface PricedParty {
  plan: Plan;
  sale: Sale;
  moment: Moment;
}

function holdingsOf(db: Queryable, {people}: Party, now: Instant) {
  const {planId, startDate, endDate} = subscriptions;
  const personId = sql<string>`person.id`;
  const ids = sql.param(people.map(person => person.id));
  return db
    .select({personId, planId, startDate, endDate, slots: weeklySlots})
    .from(sql`unnest(${ids}::uuid[]) as person (id)`)
    .innerJoin(subscriptions, and(ofMember(personId), isHeldAt(now)));
}

export async function priceParty(
  db: Queryable,
  party: Party,
  wish: PromotionWish,
  moment: Moment,
): Promise<PricedParty> {
  const {now, today} = moment;
  const [plan] = await plansWithId(db, party.planId, now);
  if (!plan) {
    throw new Refusal('plan_unavailable', {field: 'planId'});
  }
  const holdings = await holdingsOf(db, party, now);
  const applicants = party.people.map(person => ({
    ...person,
    holdings: holdings.filter(held => held.personId === person.id),
  }));
  const promotions = await runningPromotions(db, today);
  return {
    plan,
    moment,
    sale: checkOut({plan, applicants, promotions, wish, today}),
  };
}

/** The app and the counter each lock their own record of a linked person; this they share. */
async function lockLinkedPeople(
  tx: Transaction,
  {people}: Party,
): Promise<void> {
  const anyOfThem = sql`any(${sql.param(people.map(({id}) => id))}::uuid[])`;
  await tx.execute(sql`
    select pg_advisory_xact_lock(hashtextextended(on_site_person_id::text, 0))
    from subscriptions where ${ofRecord(anyOfThem)}
    group by on_site_person_id order by on_site_person_id`);
}

/** Keeps the plan as it is until the sale commits: some edits are for unsold plans only. */
export async function priceForSale(
  tx: Transaction,
  party: Party,
  wish: PromotionWish,
  moment: Moment,
): Promise<PricedParty> {
  await tx
    .select({id: plans.id})
    .from(plans)
    .where(eq(plans.id, party.planId))
    .for('key share');
  await lockLinkedPeople(tx, party);
  return priceParty(tx, party, wish, moment);
}
