import type {WeeklySlot} from '@douz/domain/contracts/catalogue';
import {useCatalogueWords} from '../../i18n/useCatalogueWords';

/** A phrase for each slot, or the one that says access is free. */
export function useWeekWords() {
  const {day, times, rhythm} = useCatalogueWords();
  return (slots: readonly WeeklySlot[]): string[] =>
    slots.length > 0
      ? slots.map(
          ({weekday, start, end}) => `${day(weekday)} ${times(start, end)}`,
        )
      : [rhythm(0)];
}
