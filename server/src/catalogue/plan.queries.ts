import type {Plan, Slot} from '@douz/domain/contracts/catalogue';
import {toIso, type Instant} from '@douz/domain/rules/time';
import {and, eq, getTableColumns, isNull, sql, type SQL} from 'drizzle-orm';
import type {Queryable} from '../database/database';
import {prepared} from '../database/prepared';
import {onlyRow} from '../database/rows';
import {facilities, plans, slots} from './catalogue.tables';
import {seatsTakenAt} from './seats';

const id = sql.placeholder('id');

// One JSON value, since Drizzle is slow to map a hundred rows.
const slotTuples = sql<
  [string, number, string, string, number, number][]
>`coalesce(json_agg(
  json_build_array(id, weekday, start_time, end_time, capacity, ${seatsTakenAt(sql.placeholder('now'))})
  order by (weekday + 6) % 7, start_time, id
), '[]')`;

/** Slots are read apart from plans, so that a shared slot is counted once. */
function plansOnSale(name: string, whichPlans: SQL, whichSlots: SQL) {
  const {archivedAt, ...planColumns} = getTableColumns(plans);
  const statements = prepared(db => ({
    plans: db
      .select({
        ...planColumns,
        name: sql<string>`plans.names->>'fr'`,
        slotIds: sql<
          string[]
        >`to_json(array(select slot_id from plan_slots where plan_id = plans.id))`,
      })
      .from(plans)
      .innerJoin(facilities, eq(facilities.id, plans.facilityId))
      .where(and(whichPlans, isNull(archivedAt), isNull(facilities.archivedAt)))
      .orderBy(
        plans.activityId,
        plans.durationMonths,
        plans.slotsPerWeek,
        plans.id,
      )
      .prepare(`${name}_plans`),
    slots: db
      .select({offered: slotTuples})
      .from(slots)
      .where(and(whichSlots, isNull(slots.archivedAt)))
      .prepare(`${name}_slots`),
  }));

  return async (db: Queryable, key: string, now: Instant): Promise<Plan[]> => {
    const values = {id: key, now: toIso(now)};
    const planRows = await statements(db).plans.execute(values);
    const {offered} = onlyRow(await statements(db).slots.execute(values));
    return planRows.map(({slotIds, ...plan}) => {
      const own = new Set(slotIds);
      const ownSlots = offered
        .filter(([slotId]) => own.has(slotId))
        .map(([slotId, weekday, start, end, capacity, booked]): Slot => ({
          id: slotId,
          planId: plan.id,
          weekday,
          start,
          end,
          capacity,
          booked,
        }));
      return {...plan, slots: ownSlots};
    });
  };
}

export const plansOfFacility = plansOnSale(
  'facility',
  eq(plans.facilityId, id),
  eq(slots.facilityId, id),
);

export const plansWithId = plansOnSale(
  'one',
  eq(plans.id, id),
  sql`slots.id in (select slot_id from plan_slots where plan_id = ${id})`,
);

/** Whether a plan can still be bought with these slots, as a renewal needs. */
export async function isOnSale(
  db: Queryable,
  {planId, slotIds}: {planId: string; slotIds: string[]},
  now: Instant,
): Promise<boolean> {
  const [plan] = await plansWithId(db, planId, now);
  return (
    plan?.slots.filter(slot => slotIds.includes(slot.id)).length ===
    slotIds.length
  );
}
