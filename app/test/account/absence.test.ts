import {HOUR, MINUTE, SECOND} from '@douz/domain/rules/time';
import {timeAbsence} from '../../src/utils/lock/absence';

test.each([
  ['just under five minutes', 5 * MINUTE - 1, 5 * MINUTE - 1, false],
  ['five minutes', 5 * MINUTE, 5 * MINUTE, true],
  ['an hour asleep', HOUR, 2 * SECOND, true],
  ['six minutes, then the clock set back by five', MINUTE, 6 * MINUTE, true],
  ['asleep, then the clock set back to the start', 0, 30 * SECOND, true],
  ['the clock set to yesterday', -24 * HOUR, 10 * SECOND, true],
  ['a small correction from the network', 58 * SECOND, MINUTE, false],
])('%s', (_absence, wall, monotonic, locks) => {
  const clock = {
    wallTime: jest
      .fn()
      .mockReturnValueOnce(1e12)
      .mockReturnValue(1e12 + wall),
    monotonicTime: jest
      .fn()
      .mockReturnValueOnce(500)
      .mockReturnValue(500 + monotonic),
  };
  expect(timeAbsence(clock)()).toBe(locks);
});
