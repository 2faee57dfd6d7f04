import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {groupsOf, type Group} from '@douz/domain/lists/groups';
import {
  periodFrom,
  type CalendarDate,
  type Period,
} from '@douz/domain/rules/calendar';
import {renewalOf, type Renewal} from '@douz/domain/rules/renewal';
import {isEndingSoon} from '@douz/domain/rules/subscriptions';
import {byUrgency} from './subscriptions';

/** `today` is a new registration, and `followOn` a renewal proper. */
export type RenewalStart = 'today' | 'followOn';

export interface RenewalCandidate {
  subscription: Subscription;
  period: Period;
}

/** The renewal, or the later registration on the same plan that took its place. */
export function nextPeriodId(
  subscription: Subscription,
  family: Subscription[],
): string | null {
  const later = family.find(
    each =>
      each.status !== 'cancelled' &&
      each.beneficiaryId === subscription.beneficiaryId &&
      each.planId === subscription.planId &&
      each.startDate > subscription.endDate,
  );
  return subscription.successorId ?? later?.id ?? null;
}

export function renewalIn(
  family: Subscription[],
  subscription: Subscription,
  today: CalendarDate,
): Renewal {
  const successorId = nextPeriodId(subscription, family);
  return renewalOf({...subscription, successorId}, today);
}

/** The ways to go on, the best first; none when the subscription cannot be renewed. */
export function startsFor(renewal: Renewal): RenewalStart[] {
  if (renewal.state === 'open') {
    return renewal.daysGone > 0 ? ['today', 'followOn'] : ['followOn'];
  }
  return renewal.state === 'period_over' ? ['today'] : [];
}

const slotsOf = ({slotIds}: Subscription) => [...slotIds].sort().join();

/** Who can share one order with `first`, and the period that each would get. */
export function renewalCandidates(
  family: Subscription[],
  first: Subscription,
  start: RenewalStart,
  today: CalendarDate,
): RenewalCandidate[] {
  const others = family.filter(
    each =>
      each.planId === first.planId &&
      each.beneficiaryId !== first.beneficiaryId,
  );

  return [first, ...others].flatMap(subscription => {
    const renewal = renewalIn(family, subscription, today);
    if (start === 'today') {
      // A new registration gives the whole party the same slots.
      const fits =
        startsFor(renewal).includes(start) &&
        slotsOf(subscription) === slotsOf(first);
      return fits
        ? {subscription, period: periodFrom(today, first.plan.durationMonths)}
        : [];
    }
    // Nobody is sold past days other than those that the screen has counted.
    const fits =
      renewal.state === 'open' &&
      (renewal.daysGone === 0 || subscription.endDate === first.endDate);
    return fits ? {subscription, period: renewal.period} : [];
  });
}

/** Subscriptions in their last week, with those that end together on one plan grouped. */
export function endingSoon(
  family: Subscription[],
  today: CalendarDate,
): Group<Subscription>[] {
  const ending = family
    .filter(each => isEndingSoon(each, today))
    .sort(byUrgency);
  return groupsOf(ending, each => each.planId + each.endDate);
}

/** Subscriptions that have ended, and can still be taken up again. */
export function lapsed(
  family: Subscription[],
  today: CalendarDate,
): Subscription[] {
  return family.filter(
    each =>
      each.status === 'expired' &&
      startsFor(renewalIn(family, each, today)).length > 0,
  );
}
