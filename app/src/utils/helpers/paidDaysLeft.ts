import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {daysBetween, type CalendarDate} from '@douz/domain/rules/calendar';
import {statusOn} from '@douz/domain/rules/subscriptions';

/** The days on which a card would still open the gate, today included. */
export function paidDaysLeft(
  term: Pick<Subscription, 'status' | 'startDate' | 'endDate'>,
  today: CalendarDate,
): number {
  const first = term.startDate > today ? term.startDate : today;
  return statusOn(term, today) === 'active'
    ? daysBetween(first, term.endDate) + 1
    : 0;
}
