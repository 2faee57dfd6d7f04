import type {OpeningHours} from '../contracts/catalogue';
import {periodCovers, type CalendarDate, type Period} from './calendar';
import type {WeeklyTime} from './slots';
import type {WallClock} from './time';

export interface Opening {
  openingHours: readonly OpeningHours[];
  closures: readonly Period[];
}

export function closureOn<Closure extends Period>(
  closures: readonly Closure[],
  date: CalendarDate,
): Closure | undefined {
  return closures.find(closure => periodCovers(closure, date));
}

/** The hours that the facility is in now; undefined when it is closed. */
export function presentHours(
  facility: Opening,
  {date, weekday, time}: WallClock,
): OpeningHours | undefined {
  if (closureOn(facility.closures, date)) {
    return undefined;
  }
  return facility.openingHours.find(
    hours =>
      hours.weekday === weekday && hours.open <= time && time < hours.close,
  );
}

export function isWithinHours(
  slot: WeeklyTime,
  openingHours: readonly OpeningHours[],
): boolean {
  return openingHours.some(
    ({weekday, open, close}) =>
      weekday === slot.weekday && open <= slot.start && slot.end <= close,
  );
}
