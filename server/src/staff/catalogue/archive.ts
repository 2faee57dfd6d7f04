import type {Removal} from '@douz/domain/contracts/managed-catalogue';
import type {Instant} from '@douz/domain/rules/time';
import {eq, isNotNull} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import type {
  facilities,
  plans,
  promotions,
  slots,
} from '../../catalogue/catalogue.tables';
import type {Transaction} from '../../database/database';

type Archivable =
  typeof facilities | typeof plans | typeof slots | typeof promotions;

/** A table's columns, with `archived` in place of the instant. */
export function withArchived<Columns extends {archivedAt: PgColumn}>({
  archivedAt,
  ...columns
}: Columns) {
  return {...columns, archived: isNotNull(archivedAt).mapWith(Boolean)};
}

/**
 * Waits for a first sale that is being written, so that "never sold" can be trusted.
 * It is not for what is already sold: a rush of orders would never let it through.
 */
export async function lockUnsold(
  tx: Transaction,
  table: Archivable,
  id: string,
): Promise<void> {
  await tx
    .select({id: table.id})
    .from(table)
    .where(eq(table.id, id))
    .for('update');
}

/** What has been sold stays on members' cards and invoices, so it is archived. */
export async function deleteOrArchive(
  tx: Transaction,
  table: Archivable,
  {id, sold}: {id: string; sold: boolean},
  now: Instant,
): Promise<Removal['outcome']> {
  if (sold) {
    await tx.update(table).set({archivedAt: now}).where(eq(table.id, id));
    return 'archived';
  }
  await tx.delete(table).where(eq(table.id, id));
  return 'deleted';
}

export async function unarchive(
  tx: Transaction,
  table: Archivable,
  id: string,
): Promise<void> {
  await tx.update(table).set({archivedAt: null}).where(eq(table.id, id));
}
