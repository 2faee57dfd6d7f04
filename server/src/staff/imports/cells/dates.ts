import {calendarDateSchema} from '@douz/domain/contracts/values';
import {monthNamed} from './calendar-words';
import {cell} from './cell';

// A time with a zone could belong to another day here, unless it is plain midnight.
const TIME_OF_DAY =
  /[ t](00:00(:00(\.0+)?)?(z|[+-][\d:]+)|\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[ap]m)?)$/;

function dayMonthYear(parts: string[]): string[] {
  const [first = '', second = '', third = ''] = parts;
  if (/^\d{4}$/.test(first)) {
    return [third, second, first];
  }
  return /^\d/.test(first) ? parts : [second, first, third];
}

/** Day first, as in Morocco, unless the year comes first or the month is a word. */
export const dateCell = cell((text, refuse) => {
  const parts = text
    .replace(TIME_OF_DAY, '')
    .replace(/^1er\b/, '1')
    .split(/[\s/.,-]+/);
  const [day = '', month = '', year = ''] = dayMonthYear(parts);
  const monthNumber = /^\d+$/.test(month)
    ? Number(month)
    : (monthNamed(month) ?? NaN) + 1;

  if (parts.length !== 3) {
    return refuse(/^\d{5}$/.test(text) ? 'date_as_number' : 'invalid_date');
  }
  if (/^\d{2}$/.test(year)) {
    return refuse('short_year');
  }
  if (monthNumber > 12 && Number(day) <= 12) {
    return refuse('month_first');
  }
  return [year, monthNumber, day]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}).pipe(calendarDateSchema);
