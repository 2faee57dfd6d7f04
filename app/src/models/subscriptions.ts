import {
  subscriptionStatuses,
  type Subscription,
} from '@douz/domain/contracts/subscriptions';

export function isActive({status}: Subscription): boolean {
  return status === 'active';
}

export function isPaid({status}: Subscription): boolean {
  return status === 'active' || status === 'expired';
}

/** The last paid period of each chain of renewals. */
function latestPeriods(subscriptions: Subscription[]): Subscription[] {
  const paid = subscriptions.filter(isPaid);
  return paid.filter(({id}) => !paid.some(each => each.renewedFromId === id));
}

/** Each period already counts its whole chain, so a chain is counted once. */
export function familySessionsThisMonth(subscriptions: Subscription[]): number {
  return latestPeriods(subscriptions).reduce(
    (total, each) => total + each.sessionsThisMonth,
    0,
  );
}

/** By status; what is active ends soonest first, and the rest latest first. */
export function byUrgency(a: Subscription, b: Subscription): number {
  const rank = ({status}: Subscription) => subscriptionStatuses.indexOf(status);
  return (
    rank(a) - rank(b) ||
    (Date.parse(a.endDate) - Date.parse(b.endDate)) * (isActive(a) ? 1 : -1)
  );
}

/** The subscription whose paid days run out first. */
export function firstToEnd(
  subscriptions: Subscription[],
): Subscription | undefined {
  return latestPeriods(subscriptions).filter(isActive).sort(byUrgency)[0];
}
