import {Refusal} from '@douz/domain/failures/refusal';
import {and, eq, sql} from 'drizzle-orm';
import type {Transaction} from '../database/database';
import {lockName} from '../database/named-lock';
import {fingerprintOf} from '../secrets/bearer-secrets';
import {orders, type OrderRow} from './orders.tables';

/** A member who buys, or a member of staff who sells on site. */
type Orderer = {accountId?: string; staffId?: string};

export interface Attempt extends Orderer {
  idempotencyKey: string;
  requestFingerprint: string;
}

export function attemptOf(
  orderer: Orderer,
  idempotencyKey: string,
  request: object,
): Attempt {
  return {
    ...orderer,
    idempotencyKey,
    requestFingerprint: fingerprintOf(JSON.stringify(request)),
  };
}

/** The order that an earlier try made, waiting for that try if it is still running. */
export async function earlierOrder(
  tx: Transaction,
  attempt: Attempt,
): Promise<OrderRow | undefined> {
  const {accountId, staffId, idempotencyKey} = attempt;
  await lockName(tx, `${accountId ?? staffId} ${idempotencyKey}`);
  const [order] = await tx
    .select()
    .from(orders)
    .where(
      and(
        accountId ? sql`account_id = ${accountId}` : sql`staff_id = ${staffId}`,
        eq(orders.idempotencyKey, idempotencyKey),
      ),
    );
  if (order && order.requestFingerprint !== attempt.requestFingerprint) {
    throw new Refusal('idempotency_key_reused');
  }
  return order;
}
