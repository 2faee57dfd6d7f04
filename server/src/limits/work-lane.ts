import {Refusal} from '@douz/domain/failures/refusal';
import pLimit from 'p-limit';

/** Runs slow work one piece at a time, so that it leaves the cores to gate scans. */
export function workLane(mostWaiting: number) {
  const limit = pLimit(1);
  return async <Result>(work: () => Promise<Result>): Promise<Result> => {
    if (limit.pendingCount >= mostWaiting) {
      throw new Refusal('unavailable', {retryAfterSeconds: 5});
    }
    return limit(work);
  };
}
