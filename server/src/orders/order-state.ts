import type {OrderFailureReason} from '@douz/domain/contracts/orders';
import {found} from '@douz/domain/failures/refusal';
import type {Instant} from '@douz/domain/rules/time';
import {and, eq, gt, inArray, lte, sql, type SQL} from 'drizzle-orm';
import {lockAccountIfAny} from '../accounts/lock-account';
import type {Queryable, Transaction} from '../database/database';
import {onlyRow} from '../database/rows';
import {subscriptions} from '../subscriptions/subscriptions.tables';
import {orders, type OrderRow} from './orders.tables';

const storedAsUnpaid = sql`orders.status in ('created', 'pending')`;

/** Orders that can still be paid. */
export function isPayableAt(now: Instant) {
  return and(storedAsUnpaid, gt(orders.expiresAt, now));
}

export function countUnpaidOrders(
  db: Queryable,
  accountId: string,
  now: Instant,
): Promise<number> {
  return db.$count(
    orders,
    and(eq(orders.accountId, accountId), isPayableAt(now)),
  );
}

/** Locks an order, after the account that it belongs to. */
export async function lockOrder(
  tx: Transaction,
  orderId: string,
): Promise<OrderRow> {
  const select = () => tx.select().from(orders).where(eq(orders.id, orderId));
  const [unlocked] = await select();
  await lockAccountIfAny(tx, found(unlocked).accountId);
  return onlyRow(await select().for('no key update'));
}

/** Ends unpaid orders and cancels their subscriptions, in one statement. */
async function close(
  db: Queryable,
  which: SQL | undefined,
  outcome: Partial<OrderRow>,
): Promise<void> {
  // In one order, since the tidying job and a sale can both be closing a family's.
  const locked = db
    .select({id: orders.id})
    .from(orders)
    .where(which)
    .orderBy(orders.id)
    .for('no key update');
  const closed = db.$with('closed').as(
    db
      .update(orders)
      .set(outcome)
      .where(sql`${orders.id} = any(array${locked})`)
      .returning({id: orders.id}),
  );
  await db
    .with(closed)
    .update(subscriptions)
    .set({status: 'cancelled'})
    .where(inArray(subscriptions.orderId, db.select().from(closed)));
}

/** Leaves alone an order that is paid or has already ended. */
export function failOrder(
  db: Queryable,
  orderId: string,
  failureReason: OrderFailureReason,
  now: Instant,
): Promise<void> {
  return close(db, and(eq(orders.id, orderId), isPayableAt(now)), {
    status: 'failed',
    failureReason,
  });
}

/** Stores what reads already report, for one account or for all. */
export function expireLapsedOrders(
  db: Queryable,
  now: Instant,
  accountId?: string,
): Promise<void> {
  const whose = accountId ? eq(orders.accountId, accountId) : undefined;
  return close(db, and(whose, storedAsUnpaid, lte(orders.expiresAt, now)), {
    status: 'expired',
  });
}
