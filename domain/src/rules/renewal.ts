import type {Subscription} from '../contracts/subscriptions';
import {Refusal} from '../failures/refusal';
import {
  daysBetween,
  periodFrom,
  plusDays,
  type CalendarDate,
  type Period,
} from './calendar';

const OPENS_DAYS_BEFORE_END = 15;
const CLOSES_DAYS_AFTER_END = 30;

export type Renewable = Pick<
  Subscription,
  'status' | 'endDate' | 'successorId'
> & {plan: {durationMonths: number}};

export type Renewal =
  /** `daysGone` counts the days of the new period that are already past. */
  | {state: 'open'; period: Period; daysGone: number}
  | {state: 'not_yet'; opensOn: CalendarDate}
  /** Only a new registration, starting today, can be offered. */
  | {state: 'period_over'}
  | {state: 'renewed'}
  | {state: 'closed'};

export function renewalOf(
  subscription: Renewable,
  today: CalendarDate,
): Renewal {
  const {status, endDate, successorId, plan} = subscription;
  if (successorId) {
    return {state: 'renewed'};
  }
  const wasPaid = status === 'active' || status === 'expired';
  if (!wasPaid || daysBetween(endDate, today) > CLOSES_DAYS_AFTER_END) {
    return {state: 'closed'};
  }
  const opensOn = plusDays(endDate, -OPENS_DAYS_BEFORE_END);
  if (today < opensOn) {
    return {state: 'not_yet', opensOn};
  }
  const period = periodFrom(plusDays(endDate, 1), plan.durationMonths);
  if (period.endDate < today) {
    return {state: 'period_over'};
  }
  const daysGone = Math.max(0, daysBetween(period.startDate, today));
  return {state: 'open', period, daysGone};
}

const REFUSAL_BY_STATE = {
  not_yet: 'renewal_closed',
  closed: 'renewal_closed',
  renewed: 'already_renewed',
  period_over: 'period_over',
} as const;

export function periodToRenew(
  subscription: Renewable,
  today: CalendarDate,
): Period {
  const renewal = renewalOf(subscription, today);
  if (renewal.state !== 'open') {
    throw new Refusal(REFUSAL_BY_STATE[renewal.state]);
  }
  return renewal.period;
}

/** The one plan of subscriptions that are renewed in one order. */
export function sharedPlanId(
  subscriptions: readonly {planId: string}[],
): string {
  const [planId, ...others] = new Set(subscriptions.map(each => each.planId));
  if (!planId || others.length > 0) {
    throw new Refusal('mixed_plans');
  }
  return planId;
}
