import {daysBetween, type CalendarDate, type Period} from './calendar';
import type {Centimes} from './money';

/** The days of a period that come after today, and their share of its price. */
export function unusedShare(
  {startDate, endDate}: Period,
  price: Centimes,
  today: CalendarDate,
): {daysLeft: number; unused: Centimes} {
  const days = daysBetween(startDate, endDate) + 1;
  const daysLeft = Math.min(days, Math.max(0, daysBetween(today, endDate)));
  return {daysLeft, unused: Math.round((price * daysLeft) / days)};
}
