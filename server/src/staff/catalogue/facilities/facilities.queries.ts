import type {FacilityOutline} from '@douz/domain/contracts/managed-catalogue';
import type {CalendarDate} from '@douz/domain/rules/calendar';
import {and, eq, exists, gte, isNull, lte, or, sql} from 'drizzle-orm';
import {gates} from '../../../access/access.tables';
import {
  closures,
  facilities,
  plans,
  promotions,
  slots,
} from '../../../catalogue/catalogue.tables';
import type {Queryable, Transaction} from '../../../database/database';
import {subscriptions} from '../../../subscriptions/subscriptions.tables';
import {staff} from '../../staff.tables';
import {withArchived} from '../archive';

const onSaleIn = (table: typeof plans | typeof slots) =>
  and(eq(table.facilityId, facilities.id), isNull(table.archivedAt));

export function readOutlines(
  db: Queryable,
  today: CalendarDate,
  facilityId: string | null,
): Promise<FacilityOutline[]> {
  const {id, names, cityNames, archivedAt} = facilities;
  const activityIds = db
    .selectDistinct({id: plans.activityId})
    .from(plans)
    .where(onSaleIn(plans));
  const closuresToday = db
    .select({id: closures.id})
    .from(closures)
    .where(
      and(
        eq(closures.facilityId, id),
        lte(closures.startDate, today),
        gte(closures.endDate, today),
      ),
    );
  return db
    .select({
      ...withArchived({id, names, cityNames, archivedAt}),
      activityIds: sql<string[]>`array${activityIds}`,
      planCount: db.$count(plans, onSaleIn(plans)),
      slotCount: db.$count(slots, onSaleIn(slots)),
      closedToday: exists(closuresToday).mapWith(Boolean),
    })
    .from(facilities)
    .where(facilityId ? eq(id, facilityId) : undefined)
    .orderBy(sql`${cityNames} ->> 'fr'`, sql`${names} ->> 'fr'`);
}

/** Whether sales, staff or gates refer to it. */
export async function hasHistory(db: Queryable, id: string): Promise<boolean> {
  const references = [subscriptions, staff, gates].map(table =>
    exists(
      db.select({id: table.id}).from(table).where(eq(table.facilityId, id)),
    ),
  );
  const where = and(eq(facilities.id, id), or(...references));
  return (await db.$count(facilities, where)) > 0;
}

export async function deleteOffer(tx: Transaction, id: string): Promise<void> {
  for (const table of [closures, slots, plans]) {
    await tx.delete(table).where(eq(table.facilityId, id));
  }
  await tx
    .update(promotions)
    .set({facilityIds: sql`array_remove(${promotions.facilityIds}, ${id})`})
    .where(sql`${id} = any(${promotions.facilityIds})`);
}
