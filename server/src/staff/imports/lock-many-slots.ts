import {lockSlots} from '../../catalogue/seats';
import type {Transaction} from '../../database/database';
import {batchesOf} from './batches';

/** More than one statement can name, still in the order that sales lock them in. */
export async function lockManySlots(
  tx: Transaction,
  slotIds: Iterable<string>,
): Promise<void> {
  for (const batch of batchesOf([...slotIds].sort())) {
    await lockSlots(tx, batch);
  }
}
