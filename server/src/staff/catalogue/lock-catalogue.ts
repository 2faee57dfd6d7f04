import {sql} from 'drizzle-orm';
import type {Transaction} from '../../database/database';

/** Edits and imports take turns, since their rules span many rows. Sales never wait for it. */
export async function lockCatalogue(tx: Transaction): Promise<void> {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtext('douz catalogue'))`,
  );
}
