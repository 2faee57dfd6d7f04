// Runtimes and phones disagree about Morocco's clock, so rules take the zone's
// offsets as an argument and never ask the device.
import type {CalendarDate} from './calendar';

/** Milliseconds since 1970. */
export type Instant = number;

/** `HH:mm`. Two of them compare as text. */
export type ClockTime = string;

/** Minutes ahead of UTC from each ISO instant on, oldest first. */
export type Zone = readonly {since: string; minutes: number}[];

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface WallClock {
  date: CalendarDate;
  weekday: number;
  time: ClockTime;
}

export function toIso(instant: Instant): string {
  return new Date(instant).toISOString();
}

function offsetAt(instant: Instant, zone: Zone): number {
  let index = zone.length - 1;
  while (index > 0 && Date.parse(zone[index]?.since ?? '') > instant) {
    index -= 1;
  }
  return (zone[index]?.minutes ?? 0) * MINUTE;
}

export function wallClockAt(instant: Instant, zone: Zone): WallClock {
  const shifted = new Date(instant + offsetAt(instant, zone));
  const iso = shifted.toISOString();
  return {
    date: iso.slice(0, 10),
    weekday: shifted.getUTCDay(),
    time: iso.slice(11, 16),
  };
}

export function dateAt(instant: Instant, zone: Zone): CalendarDate {
  return wallClockAt(instant, zone).date;
}

export function minutesOf(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function instantAt(
  date: CalendarDate,
  time: ClockTime,
  zone: Zone,
): Instant {
  const asUtc = Date.parse(date) + minutesOf(time) * MINUTE;
  // The second look-up corrects a first guess that fell across a clock change.
  return asUtc - offsetAt(asUtc - offsetAt(asUtc, zone), zone);
}

export function dayStart(date: CalendarDate, zone: Zone): Instant {
  return instantAt(date, '00:00', zone);
}

/** The first instant that is no longer on `date`. */
export function dayEnd(date: CalendarDate, zone: Zone): Instant {
  return instantAt(date, '24:00', zone);
}
