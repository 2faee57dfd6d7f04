import type {PriceBand} from '../contracts/catalogue';
import {ageOn, type CalendarDate} from './calendar';

/** The band that holds a person's age on the start date, if the plan has one. */
export function bandFor(
  bands: readonly PriceBand[],
  birthDate: CalendarDate,
  startDate: CalendarDate,
): PriceBand | undefined {
  const age = ageOn(birthDate, startDate);
  return bands.find(band => band.minAge <= age && age <= band.maxAge);
}
