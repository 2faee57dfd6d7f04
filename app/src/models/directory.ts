import type {Facility} from '@douz/domain/contracts/catalogue';
import type {Language} from '@douz/domain/contracts/values';
import {inLanguage} from '@douz/domain/format/language';
import {kilometresBetween, type Coordinates} from '@douz/domain/rules/distance';
import {foldText, matcherFor} from '@douz/domain/text/search';

export interface Listing {
  facility: Facility;
  kilometres?: number;
  /** Its names and its city's in every language, folded once for all searches. */
  words: string;
  cityThenName: string;
}

/** Nearest first, or by city without a position. */
export function directoryOf(
  facilities: readonly Facility[],
  language: Language,
  position?: Coordinates,
): Listing[] {
  return facilities
    .map(facility => {
      const texts = [facility.cityNames, facility.names];
      return {
        facility,
        kilometres: position && kilometresBetween(position, facility),
        words: foldText(texts.flatMap(Object.values).join(' ')),
        cityThenName: texts
          .map(text => foldText(inLanguage(text, language)))
          .join('\n'),
      };
    })
    .sort(
      (a, b) =>
        (a.kilometres ?? 0) - (b.kilometres ?? 0) ||
        (a.cityThenName < b.cityThenName ? -1 : 1),
    );
}

export function searchDirectory(
  directory: readonly Listing[],
  typed: string,
  activityId?: string,
): Listing[] {
  const matches = matcherFor(typed);
  return directory.filter(
    ({facility, words}) =>
      matches(words) &&
      (!activityId || facility.activityIds.includes(activityId)),
  );
}
