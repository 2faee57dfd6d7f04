import {Refusal} from '@douz/domain/failures/refusal';
import {eq} from 'drizzle-orm';
import type {Transaction} from '../database/database';
import {accounts} from './accounts.tables';

export type AccountRow = typeof accounts.$inferSelect;

/**
 * Makes changes to one family take turns. Locks are always taken in this order:
 * account, people, order, subscriptions, slots, invoice counters.
 */
export async function lockAccountIfAny(
  tx: Transaction,
  accountId: string | null,
): Promise<AccountRow | undefined> {
  if (!accountId) {
    return undefined;
  }
  const [account] = await tx
    .select()
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  return account;
}

/** Locks the caller's own account, which may have been deleted since the guard saw it. */
export async function lockAccount(
  tx: Transaction,
  accountId: string,
): Promise<AccountRow> {
  const account = await lockAccountIfAny(tx, accountId);
  if (!account) {
    throw new Refusal('unauthenticated');
  }
  return account;
}
