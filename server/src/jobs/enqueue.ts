import {sql} from 'drizzle-orm';
import type {Queryable} from '../database/database';

/** Payloads hold ids, so that the queue keeps nothing of a deleted account. */
export interface JobPayloads {
  mail_receipt: {orderId: string};
  mail_refund_due: {paymentId: string};
}

/** In a transaction, the job is queued if and only if the change is committed. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  db: Queryable,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await db.execute(
    sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`,
  );
}
