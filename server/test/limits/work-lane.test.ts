import {setImmediate} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {workLane} from '../../src/limits/work-lane';

test('work takes turns, a full queue is 503, and the lane recovers', async () => {
  const inTurn = workLane(3);
  let running = 0;
  async function work() {
    running += 1;
    await setImmediate();
    return running--;
  }

  const outcomes = await Promise.all(
    Array.from({length: 6}, () => inTurn(work).catch(({status}) => status)),
  );

  expect(outcomes).toEqual([1, 1, 1, 1, 503, 503]);
  expect(await inTurn(work)).toBe(1);
});
