import type {Fill} from '../contracts/money';

/** Rounded down, so that 100 means no seat is left. */
export function percentFilled({booked, capacity}: Fill): number {
  return capacity > 0 ? Math.floor((100 * booked) / capacity) : 0;
}
