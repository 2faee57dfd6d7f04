import fc from 'fast-check';
import {afterEach, describe, expect, test, vi} from 'vitest';
import {
  ageOn,
  daysBetween,
  fromDeviceDate,
  mondayOf,
  monthOf,
  periodFrom,
  plusDays,
  toDeviceDate,
  weekdayOf,
} from '../src/rules/calendar';
import {dateAt, dayEnd, instantAt, toIso, wallClockAt} from '../src/rules/time';

const MOROCCO = [
  {since: '2026-03-22T02:00:00.000Z', minutes: 60},
  {since: '2026-09-20T01:00:00.000Z', minutes: 0},
];
const anyDate = fc
  .integer({min: 0, max: 4000})
  .map(days => plusDays('2026-04-01', days));

afterEach(() => vi.unstubAllEnvs());

describe('periods', () => {
  test.each([
    ['2027-03-01', 1, '2027-03-31'],
    ['2027-01-31', 1, '2027-02-27'],
    ['2027-11-30', 3, '2028-02-28'],
    ['2028-02-29', 12, '2029-02-27'],
  ])('from %s, %i months end on %s', (start, months, end) => {
    expect(periodFrom(start, months).endDate).toBe(end);
  });

  test('a month lasts 28 to 31 days, and a later start never ends earlier', () => {
    const property = fc.property(
      anyDate,
      fc.constantFrom(1, 3, 12),
      (start, months) => {
        const {endDate} = periodFrom(start, months);
        const days = daysBetween(start, endDate) + 1;
        expect(days).toBeGreaterThanOrEqual(28 * months);
        expect(days).toBeLessThanOrEqual(31 * months);
        expect(periodFrom(plusDays(start, 1), months).endDate >= endDate).toBe(
          true,
        );
      },
    );
    fc.assert(property, {seed: 1, numRuns: 500});
  });

  test('weeks start on Monday, and weekday 0 is Sunday', () => {
    expect(weekdayOf('2027-03-07')).toBe(0);
    expect(mondayOf('2027-03-07')).toBe('2027-03-01');
    expect(monthOf('2028-02-10')).toEqual({
      startDate: '2028-02-01',
      endDate: '2028-02-29',
    });
  });
});

describe.each([
  'UTC',
  'Pacific/Kiritimati',
  'America/Sao_Paulo',
  'Africa/Casablanca',
])('on a phone set to %s', zone => {
  test('a picked date stays that date', () => {
    vi.stubEnv('TZ', zone);
    for (const date of ['2010-06-15', '1958-04-12', '2017-10-15']) {
      expect(fromDeviceDate(toDeviceDate(date))).toBe(date);
    }
  });

  test('someone born on 29 February turns 18 on 1 March', () => {
    vi.stubEnv('TZ', zone);
    expect(ageOn('2012-02-29', '2030-02-28')).toBe(17);
    expect(ageOn('2012-02-29', '2030-03-01')).toBe(18);
  });
});

describe("Morocco's clock", () => {
  test('is UTC+1 until September 2026, then UTC', () => {
    expect(dateAt(Date.parse('2026-08-31T23:30Z'), MOROCCO)).toBe('2026-09-01');
    expect(dateAt(Date.parse('2027-01-31T23:30Z'), MOROCCO)).toBe('2027-01-31');
  });

  test('gives the day of the change 25 hours', () => {
    expect(toIso(dayEnd('2026-09-19', MOROCCO))).toBe(
      '2026-09-19T23:00:00.000Z',
    );
    expect(toIso(dayEnd('2026-09-20', MOROCCO))).toBe(
      '2026-09-21T00:00:00.000Z',
    );
  });

  test('reads back any date and time', () => {
    const property = fc.property(
      anyDate,
      fc.constantFrom('00:00', '01:30', '17:00', '23:59'),
      (date, time) => {
        expect(
          wallClockAt(instantAt(date, time, MOROCCO), MOROCCO),
        ).toMatchObject({date, time});
      },
    );
    fc.assert(property, {seed: 2, numRuns: 500});
  });
});
