import {
  closuresDuring,
  freeAccessDuring,
  nearestOuting,
  outingsDuring,
} from '../../src/models/outings';
import {
  at,
  idsOf,
  pool,
  saturday,
  subscriptionOf,
  wednesday,
  zone,
} from './fixtures';

const firstWeek = {startDate: '2027-03-01', endDate: '2027-03-07'};
const agenda = outings =>
  outings.map(({date, party}) => [date, ...idsOf(party)]);
const closedOn = (...dates) => ({
  ...pool,
  closures: dates.map(date => ({id: date, startDate: date, endDate: date})),
});

test('a week lists each session once, in order, with everyone who attends', () => {
  const family = [
    subscriptionOf('salma', {slots: [saturday]}),
    subscriptionOf('adam', {slots: [saturday, wednesday], planId: 'annual'}),
    subscriptionOf('lina', {status: 'pending_payment'}),
    subscriptionOf('karim', {status: 'cancelled'}),
  ];
  expect(agenda(outingsDuring(family, firstWeek, zone))).toEqual([
    ['2027-03-03', 'adam'],
    ['2027-03-06', 'salma', 'adam'],
  ]);
});

test('a session stays the nearest until it ends, for those who come late', () => {
  const family = [
    subscriptionOf('salma', {slots: [saturday]}),
    subscriptionOf('adam'),
  ];
  expect(nearestOuting(family, at('2027-03-03T17:59'), zone).date).toBe(
    '2027-03-03',
  );
  expect(nearestOuting(family, at('2027-03-03T18:00'), zone).date).toBe(
    '2027-03-06',
  );
  expect(nearestOuting(family, at('2027-03-31T18:00'), zone)).toBeUndefined();
});

test('a closure takes the session out of the week, and is told once for the family', () => {
  const facility = closedOn('2027-03-03', '2027-03-17');
  const family = ['adam', 'lina'].map(person =>
    subscriptionOf(person, {facility}),
  );
  expect(outingsDuring(family, firstWeek, zone)).toEqual([]);
  expect(idsOf(closuresDuring(family, firstWeek))).toEqual(['2027-03-03']);
});

test('a closure after the last paid day is no concern of the family', () => {
  const family = [subscriptionOf('adam', {facility: closedOn('2027-04-01')})];
  expect(
    closuresDuring(family, {startDate: '2027-03-29', endDate: '2027-04-04'}),
  ).toEqual([]);
});

test('free access names a person once in the week that it is renewed', () => {
  const family = [
    subscriptionOf('karim', {slots: [], endDate: '2027-03-03'}),
    subscriptionOf('karim', {slots: [], id: 'next', startDate: '2027-03-04'}),
    subscriptionOf('adam'),
  ];
  expect(freeAccessDuring(family, firstWeek).map(idsOf)).toEqual([['karim']]);
});
