import {sql} from 'drizzle-orm';
import type {Queryable} from '../database/database';

/**
 * Payloads hold ids, so that the queue keeps nothing of a deleted account. A
 * subject adds its own jobs by augmenting this interface.
 */
export interface JobPayloads {
  mail_receipt: {orderId: string; accountId: string};
  mail_refund_due: {paymentId: string};
}

export type JobName = keyof JobPayloads;

// The lowest runs first.
const PRIORITIES = {urgent: -1, normal: 0, bulk: 1};

/** In a transaction, the job is queued if and only if the change is committed. */
export function enqueueJob<Name extends JobName>(
  db: Queryable,
  name: Name,
  payload: JobPayloads[Name],
  priority: keyof typeof PRIORITIES = 'normal',
): Promise<void> {
  return enqueueJobs(db, name, [payload], priority);
}

/** The same for any number of jobs, in one statement. */
export async function enqueueJobs<Name extends JobName>(
  db: Queryable,
  name: Name,
  payloads: readonly JobPayloads[Name][],
  priority: keyof typeof PRIORITIES = 'bulk',
): Promise<void> {
  if (payloads.length === 0) {
    return;
  }
  const specs = payloads.map(payload => ({
    identifier: name,
    payload,
    priority: PRIORITIES[priority],
  }));
  await db.execute(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)})
    ))`);
}
