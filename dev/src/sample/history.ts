// Lives the sample families' last two months through the routes, so that their
// seats, invoices and visits are what the backend itself made of them.
import type {Basket} from '@douz/domain/contracts/orders';
import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {
  plusDays,
  plusMonths,
  weekdayOf,
  type CalendarDate,
} from '@douz/domain/rules/calendar';
import {hasCard} from '@douz/domain/rules/subscriptions';
import {instantAt, type ClockTime} from '@douz/domain/rules/time';
import type {Backstage, CardPayer} from '../backstage/backstage';
import {signUp, type Member} from '../backstage/member';
import {readClock} from '../backstage/time';
import {families, type Purchase, type SampleFamily} from './families';

const HISTORY_DAYS = 56;
const BUYING_TIME = '08:30';
const FREE_ACCESS_HABIT = [1, 4].map(weekday => ({weekday, start: '20:00'}));

interface Household {
  member: Member;
  purchases: Purchase[];
  subscriptions: Subscription[];
}

async function enrol(
  backstage: Backstage,
  family: SampleFamily,
  today: CalendarDate,
): Promise<Household> {
  const {login, phone, holder, relatives, purchases} = family;
  const bornAt = (age: number) =>
    plusDays(plusMonths(today, -12 * age), -70 - 3 * age);
  const member = await signUp(backstage, {
    ...login,
    phone,
    fullName: holder.fullName,
    birthDate: bornAt(holder.age),
  });
  for (const {age, ...relative} of relatives) {
    await member.add({...relative, birthDate: bornAt(age)});
  }
  return {member, purchases, subscriptions: []};
}

async function basketDue(
  {member, subscriptions}: Household,
  {plan, people, times, ...purchase}: Purchase,
  daysAgo: number,
): Promise<Basket | undefined> {
  if (daysAgo === purchase.renewedDaysAgo) {
    const held = subscriptions.filter(({planId}) => planId === plan.id);
    return {renewSubscriptionIds: held.map(({id}) => id)};
  }
  if (daysAgo !== purchase.daysAgo) {
    return undefined;
  }
  const slots = plan.slots.filter(slot =>
    times.some(
      ([weekday, start]) => slot.weekday === weekday && slot.start === start,
    ),
  );
  const party = (await member.family()).filter(({fullName}) =>
    people.some(person => person.fullName === fullName),
  );
  return {
    planId: plan.id,
    slotIds: slots.map(({id}) => id),
    beneficiaryIds: party.map(({id}) => id),
  };
}

function outingsOn(date: CalendarDate, {subscriptions}: Household) {
  return subscriptions
    .filter(subscription => hasCard(subscription, date))
    .flatMap(({id, facility, slots}) =>
      (slots.length > 0 ? slots : FREE_ACCESS_HABIT)
        .filter(({weekday}) => weekday === weekdayOf(date))
        .map(({start}) => ({id, facility, start})),
    );
}

export async function playHistory(
  backstage: Backstage,
  payByCard: CardPayer,
): Promise<void> {
  const {now, today, zone} = await readClock(backstage);
  const clockLead = now - Date.now();
  const goTo = (daysAgo: number, time: ClockTime) =>
    backstage.setClock(instantAt(plusDays(today, -daysAgo), time, zone));

  async function shop(household: Household, daysAgo: number): Promise<void> {
    for (const purchase of household.purchases) {
      const basket = await basketDue(household, purchase, daysAgo);
      if (basket) {
        await goTo(daysAgo, BUYING_TIME);
        const order = await household.member.order(basket, purchase.method);
        await (order.paymentCode
          ? backstage.takeCash(order.facility.id, order.paymentCode)
          : payByCard(order));
        household.subscriptions = await household.member.subscriptions();
      }
    }
  }

  async function attend(household: Household, daysAgo: number): Promise<void> {
    for (const {id, facility, start} of outingsOn(
      plusDays(today, -daysAgo),
      household,
    )) {
      await goTo(daysAgo, start);
      await backstage.scan(facility.id, await household.member.accessToken(id));
    }
  }

  await goTo(HISTORY_DAYS, BUYING_TIME);
  const households = await Promise.all(
    families.map(family => enrol(backstage, family, today)),
  );
  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo -= 1) {
    for (const household of households) {
      await shop(household, daysAgo);
      await attend(household, daysAgo);
    }
  }
  await backstage.setClock(Date.now() + clockLead);
}
