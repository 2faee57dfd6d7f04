import {getTableColumns, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgColumn, PgInsertValue, PgTable} from 'drizzle-orm/pg-core';
import {
  activities,
  facilities,
  plans,
  planSlots,
  slots,
} from '../../../catalogue/catalogue.tables';
import type {Transaction} from '../../../database/database';
import {batchesOf} from '../batches';
import type {Revision} from './revision';

/** Adds the new rows and rewrites the others. What is archived stays so. */
async function upsert<Table extends PgTable & {id: PgColumn}>(
  tx: Transaction,
  table: Table,
  rows: PgInsertValue<Table>[],
): Promise<void> {
  const set = Object.fromEntries(
    Object.entries(getTableColumns<PgTable>(table))
      .filter(([key]) => key !== 'id' && key !== 'archivedAt')
      .map(([key, {name}]) => [
        key,
        sql`excluded.${sql.identifier(toSnakeCase(name))}`,
      ]),
  );
  for (const batch of batchesOf(rows)) {
    await tx
      .insert<PgTable>(table)
      .values(batch)
      .onConflictDoUpdate({target: table.id, set});
  }
}

export async function saveRevision({
  tx,
  changes,
  onProgress,
}: Revision): Promise<void> {
  await upsert(tx, activities, changes.activities.toSave);
  await upsert(tx, facilities, changes.facilities.toSave);
  await upsert(tx, plans, changes.plans.toSave);
  onProgress(1 / 3);
  await upsert(tx, slots, changes.slots.toSave);
  onProgress(2 / 3);
  const offers = changes.slots.toSave.flatMap(({id, planIds}) =>
    planIds.map(planId => ({planId, slotId: id})),
  );
  for (const batch of batchesOf(offers)) {
    await tx.insert(planSlots).values(batch).onConflictDoNothing();
  }
}
