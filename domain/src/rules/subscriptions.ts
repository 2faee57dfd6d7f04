import type {
  Subscription,
  SubscriptionStatus,
} from '../contracts/subscriptions';
import {daysBetween, periodCovers, type CalendarDate} from './calendar';
import {nextSession, type Attendance} from './sessions';
import {dateAt, toIso, type Instant, type Zone} from './time';

export const ENDING_SOON_DAYS = 7;

type Term = Pick<Subscription, 'status' | 'startDate' | 'endDate'>;

/** The status with the end date applied, whether or not a job has stored it. */
export function statusOn(term: Term, today: CalendarDate): SubscriptionStatus {
  return term.status === 'active' && today > term.endDate
    ? 'expired'
    : term.status;
}

export function isCurrent(status: SubscriptionStatus): boolean {
  return status === 'pending_payment' || status === 'active';
}

function daysRemaining(endDate: CalendarDate, today: CalendarDate): number {
  return Math.max(0, daysBetween(today, endDate));
}

/** A paid renewal is active, but has no card before its start date. */
export function hasCard(term: Term, today: CalendarDate): boolean {
  return term.status === 'active' && periodCovers(term, today);
}

/** Whether to remind the holder to renew. */
export function isEndingSoon(
  term: Term & Pick<Subscription, 'successorId'>,
  today: CalendarDate,
): boolean {
  return (
    statusOn(term, today) === 'active' &&
    !term.successorId &&
    daysRemaining(term.endDate, today) <= ENDING_SOON_DAYS
  );
}

/** The figures that time alone changes. */
export function standingAt(
  subscription: Term & Attendance,
  now: Instant,
  zone: Zone,
): Pick<Subscription, 'status' | 'daysRemaining' | 'nextSession'> {
  const today = dateAt(now, zone);
  const status = statusOn(subscription, today);
  const next =
    status === 'active' ? nextSession(subscription, now, zone) : undefined;
  return {
    status,
    daysRemaining: isCurrent(status)
      ? daysRemaining(subscription.endDate, today)
      : 0,
    nextSession: next ? toIso(next.startsAt) : null,
  };
}
