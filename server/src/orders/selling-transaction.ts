import {Refusal} from '@douz/domain/failures/refusal';
import type {Queryable, Transaction} from '../database/database';
import {breaksConstraint} from '../database/errors';

// Another buyer got the seat, the slot was deleted, or a drawn code is taken.
const LOST_RACES = [
  'slots_not_oversold',
  'seats_slot_id_slots_id_fk',
  'orders_payment_code',
  'subscriptions_reference',
];
const MOST_TRIES = 4;

/** Runs again after losing a race. It then sees the winner, and can say what is left. */
export async function sellingTransaction<Result>(
  db: Queryable,
  sell: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let tries = 0; tries < MOST_TRIES; tries += 1) {
    try {
      return await db.transaction(sell);
    } catch (error) {
      if (!breaksConstraint(error, ...LOST_RACES)) {
        throw error;
      }
    }
  }
  throw new Refusal('unavailable', {retryAfterSeconds: 2});
}
