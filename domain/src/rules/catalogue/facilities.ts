import type {OpeningHours} from '../../contracts/catalogue';
import type {
  ManagedFacility,
  ManagedSlot,
} from '../../contracts/managed-catalogue';
import {
  daysSinceMonday,
  periodsOverlap,
  type CalendarDate,
  type Period,
} from '../calendar';
import {isWithinHours} from '../opening';
import {
  clashes,
  faultIf,
  haveSameName,
  isLive,
  type Edit,
  type Fault,
} from './faults';

type Place = Pick<ManagedFacility, 'names' | 'cityNames'>;

export function facilityFaults(
  facility: Edit<Place>,
  all: readonly (Edit<Place> & {archived: boolean})[],
): Fault[] {
  const hasNamesake = all.some(
    other =>
      other.id !== facility.id &&
      isLive(other) &&
      haveSameName(other.names, facility.names) &&
      haveSameName(other.cityNames, facility.cityNames),
  );
  return faultIf(hasNamesake, 'name_taken', 'names.fr');
}

export function inWeekOrder(hours: readonly OpeningHours[]): OpeningHours[] {
  return [...hours].sort(
    (a, b) =>
      daysSinceMonday(a.weekday) - daysSinceMonday(b.weekday) ||
      a.open.localeCompare(b.open),
  );
}

export function slotsOutside(
  openingHours: readonly OpeningHours[],
  slots: readonly ManagedSlot[],
): ManagedSlot[] {
  return slots.filter(
    slot =>
      // An archived slot still runs for those who hold it.
      (isLive(slot) || slot.booked > 0) && !isWithinHours(slot, openingHours),
  );
}

export function hoursFaults(
  openingHours: readonly OpeningHours[],
  slots: readonly ManagedSlot[],
): Fault[] {
  // Ranges that touch are one range: a slot could not straddle them.
  const overlapping = clashes(
    openingHours,
    (a, b) => a.weekday === b.weekday && a.open <= b.close && b.open <= a.close,
  );
  return [
    ...overlapping.map((index): Fault => ({
      code: 'hours_overlap',
      field: `openingHours.${index}.open`,
    })),
    ...faultIf(
      slotsOutside(openingHours, slots).length > 0,
      'hours_exclude_slots',
      'openingHours',
    ),
  ];
}

export function closureFaults(
  closure: Period,
  others: readonly Period[],
  today: CalendarDate,
): Fault[] {
  return [
    ...faultIf(closure.endDate < today, 'closure_over', 'endDate'),
    ...faultIf(
      others.some(other => periodsOverlap(other, closure)),
      'closures_overlap',
      'startDate',
    ),
  ];
}
