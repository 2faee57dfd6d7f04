import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {groupsOf, type Group} from '@douz/domain/lists/groups';
import {nearestSession} from '@douz/domain/rules/sessions';
import {hasCard} from '@douz/domain/rules/subscriptions';
import {dateAt, dayEnd, type Instant, type Zone} from '@douz/domain/rules/time';

export interface AccessCard {
  beneficiaryId: string;
  /** The one most likely to be needed now comes first. */
  subscriptions: Group<Subscription>;
}

/** Free access yields to a session today, and goes before those of later days. */
function neededAt(
  subscription: Subscription,
  now: Instant,
  zone: Zone,
): Instant {
  return subscription.slots.length === 0
    ? dayEnd(dateAt(now, zone), zone)
    : (nearestSession(subscription, now, zone)?.startsAt ??
        Number.MAX_SAFE_INTEGER);
}

/** One card a person, in the family's order, which the time of day never changes. */
export function accessCardsOf(
  subscriptions: Subscription[],
  family: readonly {id: string}[],
  now: Instant,
  zone: Zone,
): AccessCard[] {
  const order = [
    ...family.map(person => person.id),
    ...subscriptions.map(each => each.beneficiaryId),
  ];
  const usable = subscriptions
    .filter(each => hasCard(each, dateAt(now, zone)))
    .sort((a, b) => neededAt(a, now, zone) - neededAt(b, now, zone));

  return groupsOf(usable, each => each.beneficiaryId)
    .map(group => ({
      beneficiaryId: group[0].beneficiaryId,
      subscriptions: group,
    }))
    .sort(
      (a, b) => order.indexOf(a.beneficiaryId) - order.indexOf(b.beneficiaryId),
    );
}
