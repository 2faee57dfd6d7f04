import type {PaidRate} from '@douz/domain/rules/people';
import type {Instant} from '@douz/domain/rules/time';
import {and, eq, isNotNull, type SQL} from 'drizzle-orm';
import type {Transaction} from '../database/database';
import {isHeldAt} from '../subscriptions/conditions';
import {subscriptions} from '../subscriptions/subscriptions.tables';

/** One for each of the person's pending or active subscriptions. */
export function ratesHeldBy(
  tx: Transaction,
  personId: string,
  now: Instant,
): Promise<PaidRate[]> {
  return tx
    .select({band: subscriptions.band, pricedOn: subscriptions.pricedOn})
    .from(subscriptions)
    .where(and(eq(subscriptions.beneficiaryId, personId), isHeldAt(now)));
}

/** Gives linked registrations back to the person that the counter recorded. */
export async function unlinkRegistrations(
  tx: Transaction,
  whose: SQL,
): Promise<void> {
  await tx
    .update(subscriptions)
    .set({accountId: null, beneficiaryId: subscriptions.onSitePersonId})
    .where(and(whose, isNotNull(subscriptions.onSitePersonId)));
}
