import {toIso, type Instant} from '@douz/domain/rules/time';
import {inArray, sql, type Placeholder} from 'drizzle-orm';
import type {Transaction} from '../database/database';
import {slots} from './catalogue.tables';

/** In a query on `slots`: the people who hold a seat at an ISO instant. */
export function seatsTakenAt(now: string | Placeholder) {
  return sql<number>`(
    select count(distinct beneficiary_id)::int from seats
    where slot_id = slots.id and held_until > ${now}
  )`;
}

/** Those of these slots that have more people than seats. */
export function oversoldSlots(
  tx: Transaction,
  slotIds: readonly string[],
  now: Instant,
) {
  return tx
    .select({id: slots.id, capacity: slots.capacity})
    .from(slots)
    .where(
      sql`slots.id = any(${sql.param(slotIds)}) and capacity < ${seatsTakenAt(toIso(now))}`,
    );
}

/** Holds back sales of these slots, which take the same locks, in this order, as they commit. */
export async function lockSlots(
  tx: Transaction,
  slotIds: readonly string[],
): Promise<void> {
  if (slotIds.length > 0) {
    await tx
      .select({id: slots.id})
      .from(slots)
      .where(inArray(slots.id, [...new Set(slotIds)]))
      .orderBy(slots.id)
      .for('no key update');
  }
}
