import type {WeeklySlot} from '../contracts/catalogue';
import {plusDays, weekdayOf, type CalendarDate, type Period} from './calendar';
import {closureOn, isWithinHours, type Opening} from './opening';
import {dateAt, instantAt, type Instant, type Zone} from './time';

/** How long before a slot the gate opens. */
export const EARLY_ENTRY_MINUTES = 15;

export interface Attendance extends Period {
  slots: readonly WeeklySlot[];
  facility: Opening;
}

/** A weekly slot on one date. */
export interface Session {
  slot: WeeklySlot;
  date: CalendarDate;
  startsAt: Instant;
  endsAt: Instant;
}

/** In order from `from` to the end date, without those on which the facility is closed. */
function* sessionsFrom(
  {slots, facility, startDate, endDate}: Attendance,
  from: CalendarDate,
  zone: Zone,
): Generator<Session> {
  const first = from > startDate ? from : startDate;
  const firstWeekday = weekdayOf(first);
  const week = slots
    .filter(slot => isWithinHours(slot, facility.openingHours))
    .map(slot => ({slot, days: (slot.weekday - firstWeekday + 7) % 7}))
    .sort((a, b) => a.days - b.days || (a.slot.start < b.slot.start ? -1 : 1));

  for (let weeks = 0; week.length > 0; weeks += 1) {
    for (const {slot, days} of week) {
      const date = plusDays(first, weeks * 7 + days);
      if (date > endDate) {
        return;
      }
      if (!closureOn(facility.closures, date)) {
        const startsAt = instantAt(date, slot.start, zone);
        yield {slot, date, startsAt, endsAt: instantAt(date, slot.end, zone)};
      }
    }
  }
}

function firstSessionWith(
  edge: 'startsAt' | 'endsAt',
  attendance: Attendance,
  after: Instant,
  zone: Zone,
): Session | undefined {
  for (const session of sessionsFrom(attendance, dateAt(after, zone), zone)) {
    if (session[edge] > after) {
      return session;
    }
  }
  return undefined;
}

export function nextSession(attendance: Attendance, now: Instant, zone: Zone) {
  return firstSessionWith('startsAt', attendance, now, zone);
}

/** Counts a session under way, which a latecomer can still enter. */
export function nearestSession(
  attendance: Attendance,
  now: Instant,
  zone: Zone,
) {
  return firstSessionWith('endsAt', attendance, now, zone);
}

export function sessionsDuring(
  attendance: Attendance,
  {startDate, endDate}: Period,
  zone: Zone,
): Session[] {
  const last = endDate < attendance.endDate ? endDate : attendance.endDate;
  return [...sessionsFrom({...attendance, endDate: last}, startDate, zone)];
}
