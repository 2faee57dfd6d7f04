import {plusDays} from '@douz/domain/rules/calendar';
import {closureOn, type Opening} from '@douz/domain/rules/opening';
import type {WallClock} from '@douz/domain/rules/time';

/** When a facility next opens its doors, if it does within a week. */
export function nextOpening({openingHours, closures}: Opening, now: WallClock) {
  return openingHours
    .map(({weekday, open: time}) => {
      const days = (weekday - now.weekday + 7) % 7;
      return {weekday, time, days: days === 0 && time <= now.time ? 7 : days};
    })
    .sort((a, b) => a.days - b.days || (a.time < b.time ? -1 : 1))
    .find(({days}) => !closureOn(closures, plusDays(now.date, days)));
}
