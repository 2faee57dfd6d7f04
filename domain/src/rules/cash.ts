import {toCentimes, toDirhams} from './money';

const BANKNOTES = [20, 50, 100, 200];

/** More than this is a slip of the finger, or a code scanned into the wrong box. */
export const MOST_CHANGE = 1000;

/** Below zero while the payer still owes something. */
export function changeFrom(received: number, total: number): number {
  return toDirhams(toCentimes(received) - toCentimes(total));
}

/** The exact amount, then what it comes to in whole banknotes of each kind. */
export function likelyPayments(total: number): number[] {
  const rounded = BANKNOTES.map(note => Math.ceil(total / note) * note);
  return [...new Set([total, ...rounded])].sort((a, b) => a - b);
}
