import {format} from 'date-fns/format';
import {arMA} from 'date-fns/locale/ar-MA';
import {enGB} from 'date-fns/locale/en-GB';
import {fr} from 'date-fns/locale/fr';
import type {Language} from '../contracts/values';
import {plusDays, toDeviceDate, type CalendarDate} from '../rules/calendar';
import {wallClockAt, type Instant, type Zone} from '../rules/time';

const LOCALES = {fr, ar: arMA, en: enGB};
const A_SUNDAY = '2023-01-01';

const PATTERNS = {
  long: 'd MMMM yyyy',
  medium: 'd MMM yyyy',
  dayAndMonth: 'd MMM',
  withWeekday: 'EEEE d MMMM',
  monthAndYear: 'MMMM yyyy',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  weekdayLetter: 'EEEEE',
  numeric: 'dd/MM/yyyy',
};
export type DateStyle = keyof typeof PATTERNS;

export function writeDate(
  date: CalendarDate,
  language: Language,
  style: DateStyle = 'medium',
): string {
  // Arabic does not abbreviate its months.
  const pattern =
    language === 'ar'
      ? PATTERNS[style].replace(/M{3,}/, 'MMMM')
      : PATTERNS[style];
  return format(toDeviceDate(date), pattern, {locale: LOCALES[language]});
}

export function writeWeekday(
  weekday: number,
  language: Language,
  style: 'weekday' | 'shortWeekday' = 'weekday',
): string {
  return writeDate(plusDays(A_SUNDAY, weekday), language, style);
}

/** `7 Jan 2027, 17:05`, on Morocco's clock. */
export function writeInstant(
  instant: Instant,
  zone: Zone,
  language: Language,
  style: DateStyle = 'medium',
): string {
  const {date, time} = wallClockAt(instant, zone);
  const comma = language === 'ar' ? '،' : ',';
  return `${writeDate(date, language, style)}${comma} ${time}`;
}

/** For a French weekday or month that starts a line. */
export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
