import type {
  ManagedFacility,
  ManagedPlan,
  ManagedSlot,
} from '@douz/domain/contracts/managed-catalogue';
import {found} from '@douz/domain/failures/refusal';
import {byWeekOrder} from '@douz/domain/rules/slots';
import {toIso} from '@douz/domain/rules/time';
import {and, eq, exists, getTableColumns, gte, sql} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {
  closures,
  facilities,
  plans,
  planSlots,
  slots,
} from '../../catalogue/catalogue.tables';
import {seatsTakenAt} from '../../catalogue/seats';
import type {Queryable} from '../../database/database';
import {subscriptions} from '../../subscriptions/subscriptions.tables';
import type {Moment} from '../../time/network-clock';
import {withArchived} from './archive';

const ofFacility = (column: PgColumn, facilityId: string | null) =>
  facilityId ? eq(column, facilityId) : undefined;

function readPlans(
  db: Queryable,
  facilityId: string | null,
): Promise<ManagedPlan[]> {
  const sales = db
    .select({id: subscriptions.id})
    .from(subscriptions)
    .where(eq(subscriptions.planId, plans.id));
  return db
    .select({
      ...withArchived(getTableColumns(plans)),
      sold: exists(sales).mapWith(Boolean),
    })
    .from(plans)
    .where(ofFacility(plans.facilityId, facilityId))
    .orderBy(plans.durationMonths, plans.slotsPerWeek, plans.id);
}

// Not `exists`, which the planner may answer by reading either table whole.
const slotWasSold = sql<boolean>`coalesce(
  (select true from seats where slot_id = slots.id order by held_until limit 1),
  (select count(*) > 0 from subscriptions
    where slot_ids @> array[slots.id] and (status = 'cancelled' or beneficiary_id is null))
)`;

async function readSlots(
  db: Queryable,
  {now}: Moment,
  facilityId: string | null,
): Promise<ManagedSlot[]> {
  const offering = db
    .select({planId: planSlots.planId})
    .from(planSlots)
    .where(eq(planSlots.slotId, slots.id));
  const rows = await db
    .select({
      ...withArchived(getTableColumns(slots)),
      booked: seatsTakenAt(toIso(now)),
      sold: slotWasSold,
      planIds: sql<string[]>`array${offering}`,
    })
    .from(slots)
    .where(ofFacility(slots.facilityId, facilityId));
  return rows.sort(byWeekOrder);
}

/** With their lists left empty. */
export async function readBareFacilities(
  db: Queryable,
  facilityId: string | null,
): Promise<ManagedFacility[]> {
  const rows = await db
    .select(withArchived(getTableColumns(facilities)))
    .from(facilities)
    .where(ofFacility(facilities.id, facilityId));
  return rows.map(row => ({...row, closures: [], plans: [], slots: []}));
}

/** One facility with all that it offers or, with null, the whole network. */
export async function readManagedFacilities(
  db: Queryable,
  moment: Moment,
  facilityId: string | null,
): Promise<ManagedFacility[]> {
  const bare = await readBareFacilities(db, facilityId);
  const byId = new Map(bare.map(facility => [facility.id, facility]));
  const coming = await db
    .select()
    .from(closures)
    .where(
      and(
        ofFacility(closures.facilityId, facilityId),
        gte(closures.endDate, moment.today),
      ),
    )
    .orderBy(closures.startDate);

  for (const {facilityId: closedId, ...closure} of coming) {
    byId.get(closedId)?.closures.push(closure);
  }
  for (const plan of await readPlans(db, facilityId)) {
    byId.get(plan.facilityId)?.plans.push(plan);
  }
  for (const slot of await readSlots(db, moment, facilityId)) {
    byId.get(slot.facilityId)?.slots.push(slot);
  }
  return bare;
}

export async function readManagedFacility(
  db: Queryable,
  moment: Moment,
  id: string,
): Promise<ManagedFacility> {
  const [facility] = await readManagedFacilities(db, moment, id);
  return found(facility);
}
