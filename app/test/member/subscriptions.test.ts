import {
  byUrgency,
  familySessionsThisMonth,
  firstToEnd,
} from '../../src/models/subscriptions';
import {idsOf, subscriptionOf} from './fixtures';

const familyWithRenewal = status => [
  subscriptionOf('salma', {sessionsThisMonth: 3}),
  subscriptionOf('salma', {
    id: 'renewal',
    status,
    renewedFromId: 'salma',
    endDate: '2027-04-30',
    sessionsThisMonth: 3,
  }),
  subscriptionOf('adam', {endDate: '2027-04-10', sessionsThisMonth: 2}),
];

test.each(['active', 'pending_payment', 'cancelled'])(
  'a renewal that is %s counts no session twice',
  status => {
    expect(familySessionsThisMonth(familyWithRenewal(status))).toBe(5);
  },
);

test('a period stops being the first to end once its renewal is paid', () => {
  expect(firstToEnd(familyWithRenewal('pending_payment')).id).toBe('salma');
  expect(firstToEnd(familyWithRenewal('active')).id).toBe('adam');
});

test('what needs paying or renewing is listed first', () => {
  const expected = [
    subscriptionOf('unpaid', {status: 'pending_payment'}),
    subscriptionOf('ending'),
    subscriptionOf('lasting', {endDate: '2027-12-31'}),
    subscriptionOf('just ended', {status: 'expired', endDate: '2027-02-28'}),
    subscriptionOf('long ended', {status: 'expired', endDate: '2026-02-28'}),
    subscriptionOf('cancelled', {status: 'cancelled'}),
  ];
  expect(idsOf([...expected].reverse().sort(byUrgency))).toEqual(
    idsOf(expected),
  );
});
