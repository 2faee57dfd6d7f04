import {Refusal} from '../failures/refusal';
import {MINUTE, SECOND, type Instant} from './time';

const LINK_TRIES = 5;
export const LINK_LOCK = 15 * MINUTE;

/** The wrong birth dates given by one account, or for one reference. */
export interface Mismatches {
  count: number;
  lastAt: Instant;
}

function countAt(mismatches: Mismatches | undefined, now: Instant): number {
  return mismatches && now < mismatches.lastAt + LINK_LOCK
    ? mismatches.count
    : 0;
}

export function withMismatch(
  mismatches: Mismatches | undefined,
  now: Instant,
): Mismatches {
  return {count: countAt(mismatches, now) + 1, lastAt: now};
}

/** The 423 answer, if any of the tallies is full. */
export function linkLock(
  tallies: readonly Mismatches[],
  now: Instant,
): Refusal | undefined {
  const waits = tallies
    .filter(tally => countAt(tally, now) >= LINK_TRIES)
    .map(tally => Math.ceil((tally.lastAt + LINK_LOCK - now) / SECOND));
  return waits.length > 0
    ? new Refusal('link_locked', {retryAfterSeconds: Math.max(...waits)})
    : undefined;
}

/** The answer to a mismatch that the tallies already count. */
export function mismatchRefusal(
  tallies: readonly Mismatches[],
  now: Instant,
): Refusal {
  const most = Math.max(...tallies.map(tally => countAt(tally, now)));
  return (
    linkLock(tallies, now) ??
    new Refusal('birth_date_mismatch', {
      field: 'birthDate',
      attemptsLeft: LINK_TRIES - most,
    })
  );
}
