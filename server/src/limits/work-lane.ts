import {Refusal} from '@douz/domain/failures/refusal';
import pLimit from 'p-limit';

/**
 * Runs slow work one piece at a time. Node's pool has four threads, and
 * gate scans need a free one to check a signature.
 */
export function workLane(mostWaiting: number) {
  const limit = pLimit(1);
  return async <Result>(work: () => Promise<Result>): Promise<Result> => {
    if (limit.pendingCount >= mostWaiting) {
      throw new Refusal('unavailable', {retryAfterSeconds: 5});
    }
    return limit(work);
  };
}
