import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInYears} from 'date-fns/differenceInYears';
import {formatISO} from 'date-fns/formatISO';

/** `YYYY-MM-DD`. Two of them compare as text. */
export type CalendarDate = string;

/** Both ends included. */
export interface Period {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

/** Noon in the device's zone, where no clock change can move the day. */
export function toDeviceDate(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function fromDeviceDate(date: Date): CalendarDate {
  return formatISO(date, {representation: 'date'});
}

export function plusDays(date: CalendarDate, days: number): CalendarDate {
  return fromDeviceDate(addDays(toDeviceDate(date), days));
}

export function plusMonths(date: CalendarDate, months: number): CalendarDate {
  return fromDeviceDate(addMonths(toDeviceDate(date), months));
}

/** Negative when `to` is earlier. */
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(toDeviceDate(to), toDeviceDate(from));
}

/** 0 is Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return toDeviceDate(date).getDay();
}

export function daysSinceMonday(weekday: number): number {
  return (weekday + 6) % 7;
}

export function mondayOf(date: CalendarDate): CalendarDate {
  return plusDays(date, -daysSinceMonday(weekdayOf(date)));
}

export function ageOn(birthDate: CalendarDate, date: CalendarDate): number {
  return differenceInYears(toDeviceDate(date), toDeviceDate(birthDate));
}

export function periodFrom(startDate: CalendarDate, months: number): Period {
  return {startDate, endDate: plusDays(plusMonths(startDate, months), -1)};
}

export function monthOf(date: CalendarDate): Period {
  return periodFrom(`${date.slice(0, 7)}-01`, 1);
}

export function periodCovers(period: Period, date: CalendarDate): boolean {
  return period.startDate <= date && date <= period.endDate;
}

export function periodsOverlap(a: Period, b: Period): boolean {
  return a.startDate <= b.endDate && b.startDate <= a.endDate;
}
