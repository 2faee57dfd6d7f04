import {describe, expect, test} from 'vitest';
import {kilometresBetween} from '../src/rules/distance';
import {presentHours} from '../src/rules/opening';
import {passToShow, passWindows, windowDenial} from '../src/rules/passes';
import {renewalOf} from '../src/rules/renewal';
import {nearestSession, sessionsDuring} from '../src/rules/sessions';
import {hasCard, isEndingSoon, standingAt} from '../src/rules/subscriptions';
import {toIso, wallClockAt} from '../src/rules/time';

const UTC = [{since: '2026-09-20T01:00:00.000Z', minutes: 0}];
const at = time => Date.parse(`2027-${time}Z`);
const facility = {
  openingHours: [1, 3].map(weekday => ({
    weekday,
    open: '08:00',
    close: '22:00',
  })),
  closures: [{startDate: '2027-01-11', endDate: '2027-01-13'}],
};
const january = {
  status: 'active',
  startDate: '2027-01-01',
  endDate: '2027-01-31',
  successorId: null,
  plan: {durationMonths: 1},
  facility,
  // The facility does not open on Saturdays.
  slots: [3, 1, 6].map(weekday => ({
    id: String(weekday),
    weekday,
    start: '17:00',
    end: '18:00',
  })),
};

describe('renewal', () => {
  test.each([
    ['2027-01-15', {state: 'not_yet', opensOn: '2027-01-16'}],
    [
      '2027-01-16',
      {
        state: 'open',
        period: {startDate: '2027-02-01', endDate: '2027-02-28'},
        daysGone: 0,
      },
    ],
    ['2027-02-01', {state: 'open', daysGone: 0}],
    ['2027-02-11', {state: 'open', daysGone: 10}],
    ['2027-02-28', {state: 'open', daysGone: 27}],
    ['2027-03-02', {state: 'period_over'}],
    ['2027-03-03', {state: 'closed'}],
  ])('of January, on %s', (today, expected) => {
    expect(renewalOf(january, today)).toMatchObject(expected);
  });

  test('of a quarter stays open on the thirtieth day', () => {
    expect(
      renewalOf({...january, plan: {durationMonths: 3}}, '2027-03-02').state,
    ).toBe('open');
  });

  test('is suggested from 7 days before the end, until there is a successor', () => {
    expect(isEndingSoon(january, '2027-01-23')).toBe(false);
    expect(isEndingSoon(january, '2027-01-24')).toBe(true);
    expect(isEndingSoon({...january, successorId: 'next'}, '2027-01-24')).toBe(
      false,
    );
  });
});

describe('sessions', () => {
  test('skip closures and slots outside opening hours', () => {
    const fortnight = {startDate: '2027-01-04', endDate: '2027-01-18'};
    expect(
      sessionsDuring(january, fortnight, UTC).map(({date}) => date),
    ).toEqual(['2027-01-04', '2027-01-06', '2027-01-18']);
  });

  test('one under way is the nearest, but no longer the next', () => {
    const now = at('01-04T17:30');
    expect(nearestSession(january, now, UTC).date).toBe('2027-01-04');
    expect(standingAt(january, now, UTC).nextSession).toBe(
      '2027-01-06T17:00:00.000Z',
    );
  });

  test('the last day has 0 days remaining and a card; the next has neither', () => {
    expect(standingAt(january, at('01-31T23:59'), UTC)).toEqual({
      status: 'active',
      daysRemaining: 0,
      nextSession: null,
    });
    expect(hasCard(january, '2027-01-31')).toBe(true);
    expect(standingAt(january, at('02-01T00:00'), UTC).status).toBe('expired');
    expect(hasCard(january, '2027-02-01')).toBe(false);
  });

  test.each([
    ['01-04T21:30', true],
    ['01-04T22:00', false],
    ['01-11T12:00', false],
  ])('open at %s: %s', (time, isOpen) => {
    expect(
      presentHours(facility, wallClockAt(at(time), UTC)) !== undefined,
    ).toBe(isOpen);
  });
});

describe('ten tokens fetched at 10:00:00', () => {
  const fetched = at('01-04T10:00:00');
  const passes = passWindows(fetched, 10).map(({end}) => ({
    expiresAt: toIso(end),
  }));

  test('give a code that the gate accepts at every second to 10:09:59', () => {
    for (let now = fetched; now <= at('01-04T10:09:59'); now += 1000) {
      expect(
        windowDenial(Date.parse(passToShow(passes, now).expiresAt), now),
      ).toBeUndefined();
    }
  });

  test('move on a few seconds early, and run out at 10:10:00', () => {
    expect(passToShow(passes, at('01-04T10:00:56'))).toBe(passes[1]);
    expect(passToShow(passes, at('01-04T10:10:00'))).toBeUndefined();
  });
});

test('Rabat is 85 km from Casablanca', () => {
  expect(
    kilometresBetween(
      {lat: 34.0209, lng: -6.8416},
      {lat: 33.5731, lng: -7.5898},
    ),
  ).toBeCloseTo(85, 0);
});
