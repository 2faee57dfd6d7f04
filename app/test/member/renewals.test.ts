import {
  endingSoon,
  lapsed,
  renewalCandidates,
  renewalIn,
  startsFor,
} from '../../src/models/renewals';
import {idsOf, saturday, subscriptionOf} from './fixtures';

const january = {
  status: 'expired',
  startDate: '2027-01-01',
  endDate: '2027-01-31',
};
const offered = (family, start, today) =>
  renewalCandidates(family, family[0], start, today).map(
    ({subscription, period}) => `${subscription.id} ${period.startDate}`,
  );

test.each([
  ['2027-01-15', []],
  ['2027-01-16', ['followOn']],
  ['2027-02-01', ['followOn']],
  ['2027-02-02', ['today', 'followOn']],
  ['2027-03-02', ['today']],
  ['2027-03-03', []],
])('ending on 31 January, %s offers %j', (today, starts) => {
  expect(
    startsFor(renewalIn([], subscriptionOf('salma', january), today)),
  ).toEqual(starts);
});

test('relatives join a renewal if theirs is open on the same plan, each from their own end date', () => {
  const family = [
    subscriptionOf('salma'),
    subscriptionOf('adam', {endDate: '2027-04-05', slots: [saturday]}),
    subscriptionOf('too early', {endDate: '2027-04-20'}),
    subscriptionOf('other plan', {planId: 'annual'}),
    subscriptionOf('renewed', {successorId: 'next'}),
    subscriptionOf('late', {status: 'expired', endDate: '2027-03-20'}),
  ];
  expect(offered(family, 'followOn', '2027-03-25')).toEqual([
    'salma 2027-04-01',
    'adam 2027-04-06',
  ]);
});

test('starting today takes along only those who lapsed on the same slots', () => {
  const family = [
    subscriptionOf('salma', january),
    subscriptionOf('adam', {...january, endDate: '2027-02-03'}),
    subscriptionOf('other slots', {...january, slots: [saturday]}),
    subscriptionOf('running', {startDate: '2027-01-15', endDate: '2027-02-14'}),
  ];
  expect(offered(family, 'today', '2027-02-10')).toEqual([
    'salma 2027-02-10',
    'adam 2027-02-10',
  ]);
});

test.each([
  ['active', []],
  ['cancelled', ['salma']],
])(
  'after a new registration that is %s, Home offers to take up %j',
  (status, ids) => {
    const afresh = subscriptionOf('salma', {
      id: 'afresh',
      status,
      startDate: '2027-02-10',
    });
    expect(
      idsOf(lapsed([subscriptionOf('salma', january), afresh], '2027-02-10')),
    ).toEqual(ids);
  },
);

test('one banner serves those who end together, from 7 days before', () => {
  const family = [
    subscriptionOf('adam'),
    subscriptionOf('lina'),
    subscriptionOf('salma', {planId: 'aqua'}),
    subscriptionOf('karim', {successorId: 'next'}),
  ];
  expect(endingSoon(family, '2027-03-23')).toEqual([]);
  expect(endingSoon(family, '2027-03-24').map(idsOf)).toEqual([
    ['adam', 'lina'],
    ['salma'],
  ]);
});
