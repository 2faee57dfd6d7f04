import type {Closure} from '@douz/domain/contracts/catalogue';
import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {groupsOf, type Group} from '@douz/domain/lists/groups';
import {periodsOverlap, type Period} from '@douz/domain/rules/calendar';
import {
  nearestSession,
  sessionsDuring,
  type Session,
} from '@douz/domain/rules/sessions';
import type {Instant, Zone} from '@douz/domain/rules/time';
import {isActive, isPaid} from './subscriptions';

/** One session, with everyone in the family who attends it. */
export interface Outing extends Session {
  party: Group<Subscription>;
}

function outingsOf(
  subscriptions: Subscription[],
  sessionsOf: (subscription: Subscription) => Session | Session[],
): Outing[] {
  const seats = subscriptions.flatMap(subscription =>
    [sessionsOf(subscription)].flat().map(session => ({session, subscription})),
  );
  return groupsOf(seats, ({session}) => session.date + session.slot.id)
    .map(([first, ...others]): Outing => ({
      ...first.session,
      party: [first.subscription, ...others.map(seat => seat.subscription)],
    }))
    .sort((a, b) => a.startsAt - b.startsAt);
}

/** The outing under way, or else the next one. */
export function nearestOuting(
  subscriptions: Subscription[],
  now: Instant,
  zone: Zone,
): Outing | undefined {
  return outingsOf(
    subscriptions.filter(isActive),
    each => nearestSession(each, now, zone) ?? [],
  )[0];
}

export function outingsDuring(
  subscriptions: Subscription[],
  period: Period,
  zone: Zone,
): Outing[] {
  return outingsOf(subscriptions.filter(isPaid), each =>
    sessionsDuring(each, period, zone),
  );
}

export function freeAccessDuring(
  subscriptions: Subscription[],
  period: Period,
): Group<Subscription>[] {
  const free = subscriptions.filter(
    each =>
      isPaid(each) && each.slots.length === 0 && periodsOverlap(each, period),
  );
  // A period and its renewal can both fall in one week.
  const once = groupsOf(free, each => each.planId + each.beneficiaryId).map(
    ([first]) => first,
  );
  return groupsOf(once, each => each.facility.id + each.activity.id);
}

export interface FacilityClosure extends Closure {
  facility: Subscription['facility'];
}

/** The closures in a period that fall on days the family has paid for. */
export function closuresDuring(
  subscriptions: Subscription[],
  period: Period,
): FacilityClosure[] {
  const closures = subscriptions
    .filter(isActive)
    .flatMap(({facility, ...term}) =>
      facility.closures
        .filter(
          closure =>
            periodsOverlap(closure, term) && periodsOverlap(closure, period),
        )
        .map(closure => ({...closure, facility})),
    );
  return groupsOf(closures, closure => closure.id)
    .map(([closure]) => closure)
    .sort((a, b) => a.startDate.localeCompare(b.startDate));
}
