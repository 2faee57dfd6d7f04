import {MINUTE, SECOND} from '@douz/domain/rules/time';
import type {DeviceClock} from '../../device/signals';

const LOCK_AFTER = 5 * MINUTE;
/** A phone that sets its clock from the network nudges it by less than this. */
const CLOCK_DRIFT = 5 * SECOND;

/** Starts timing an absence. The result says whether it now calls for the lock. */
export function timeAbsence(clock: DeviceClock): () => boolean {
  const left = {wall: clock.wallTime(), monotonic: clock.monotonicTime()};
  return () => {
    const wall = clock.wallTime() - left.wall;
    const monotonic = clock.monotonicTime() - left.monotonic;
    // The monotonic clock may pause while the phone sleeps, so once the other
    // has been set back, nothing tells how long the absence was.
    const wasSetBack = wall < monotonic - CLOCK_DRIFT;
    return wasSetBack || Math.max(wall, monotonic) >= LOCK_AFTER;
  };
}
