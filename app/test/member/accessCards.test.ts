import {accessCardsOf} from '../../src/models/accessCards';
import {at, idsOf, saturday, subscriptionOf, zone} from './fixtures';

const people = [{id: 'salma'}, {id: 'adam'}];
const cardsAt = (time, subscriptions) =>
  accessCardsOf(subscriptions, people, at(time), zone).map(card =>
    idsOf(card.subscriptions),
  );

test('a person has one card, set to the nearest session, in the family’s order', () => {
  const family = [
    subscriptionOf('adam', {id: 'football', slots: [saturday]}),
    subscriptionOf('adam', {id: 'swimming'}),
    subscriptionOf('salma'),
  ];
  expect(cardsAt('2027-03-03T17:30', family)).toEqual([
    ['salma'],
    ['swimming', 'football'],
  ]);
  expect(cardsAt('2027-03-03T18:00', family)).toEqual([
    ['salma'],
    ['football', 'swimming'],
  ]);
});

test('free access comes first except on the day of a session', () => {
  const adam = [
    subscriptionOf('adam', {id: 'swimming'}),
    subscriptionOf('adam', {id: 'gym', slots: []}),
  ];
  expect(cardsAt('2027-03-02T09:00', adam)).toEqual([['gym', 'swimming']]);
  expect(cardsAt('2027-03-03T09:00', adam)).toEqual([['swimming', 'gym']]);
});

test('a card lasts from the first day to the end of the last', () => {
  const salma = [subscriptionOf('salma')];
  expect(cardsAt('2027-02-28T23:59', salma)).toEqual([]);
  expect(cardsAt('2027-03-31T23:59', salma)).toEqual([['salma']]);
  expect(cardsAt('2027-04-01T00:00', salma)).toEqual([]);
});

test.each(['pending_payment', 'expired', 'cancelled'])(
  'there is no card while %s',
  status => {
    expect(
      cardsAt('2027-03-10T09:00', [subscriptionOf('salma', {status})]),
    ).toEqual([]);
  },
);
