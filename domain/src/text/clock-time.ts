import {clockTimeSchema} from '../contracts/values';
import type {ClockTime} from '../rules/time';
import {withoutDirectionMarks, withWesternDigits} from './digits';

const SPELLING = /^(\d{1,2})[h:.]?(?:(\d\d)(?::00)?)?([ap]m)?$/;

/** `17:30`, `17 h 30`, `1730`, `17:30:00` and `5:30 PM` are one time. */
export function readClockTime(typed: string): ClockTime | undefined {
  const text = withWesternDigits(withoutDirectionMarks(typed))
    .replace(/\s/g, '')
    .toLowerCase();
  const [, hours, minutes = '00', half] = SPELLING.exec(text) ?? [];
  if (half && Number(hours) > 12) {
    return undefined;
  }
  const hour = half ? (Number(hours) % 12) + (half === 'pm' ? 12 : 0) : hours;
  return clockTimeSchema.safeParse(`${hour}:${minutes}`.padStart(5, '0')).data;
}
