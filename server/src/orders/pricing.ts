import type {Plan} from '@douz/domain/contracts/catalogue';
import {Refusal} from '@douz/domain/failures/refusal';
import {checkOut, type Sale} from '@douz/domain/rules/checkout';
import type {PromotionWish} from '@douz/domain/rules/promotions';
import type {Instant} from '@douz/domain/rules/time';
import {and, eq, gt, inArray, ne, or} from 'drizzle-orm';
import {plans} from '../catalogue/catalogue.tables';
import {plansWithId} from '../catalogue/plan.queries';
import {runningPromotions} from '../catalogue/promotion.queries';
import type {Queryable, Transaction} from '../database/database';
import {weeklySlots} from '../subscriptions/subscription.queries';
import {subscriptions} from '../subscriptions/subscriptions.tables';
import type {Moment} from '../time/network-clock';
import type {Party} from './party';

export interface PricedParty {
  plan: Plan;
  sale: Sale;
  moment: Moment;
}

/** Subscriptions that are pending or active. */
export function isHeldAt(now: Instant) {
  return and(
    ne(subscriptions.status, 'cancelled'),
    gt(subscriptions.heldUntil, now),
  );
}

function holdingsOf(db: Queryable, {people}: Party, now: Instant) {
  const {beneficiaryId, onSitePersonId, planId, startDate, endDate} =
    subscriptions;
  const ids = people.map(person => person.id);
  return db
    .select({
      beneficiaryId,
      onSitePersonId,
      planId,
      startDate,
      endDate,
      slots: weeklySlots,
    })
    .from(subscriptions)
    .where(
      and(
        or(inArray(beneficiaryId, ids), inArray(onSitePersonId, ids)),
        isHeldAt(now),
      ),
    );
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
    holdings: holdings.filter(held =>
      [held.beneficiaryId, held.onSitePersonId].includes(person.id),
    ),
  }));
  const promotions = await runningPromotions(db, today);
  return {
    plan,
    moment,
    sale: checkOut({plan, applicants, promotions, wish, today}),
  };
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
  return priceParty(tx, party, wish, moment);
}
