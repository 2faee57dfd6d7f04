import type {Transaction} from '../../database/database';
import {lockName} from '../../database/named-lock';

/** Edits and imports take turns, since their rules span many rows. Sales never wait for it. */
export function lockCatalogue(tx: Transaction): Promise<void> {
  return lockName(tx, 'catalogue');
}
