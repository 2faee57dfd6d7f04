import {MOST_RANGES_A_DAY} from '@douz/domain/contracts/catalogue-drafts';
import type {ClockTime} from '@douz/domain/rules/time';
import {readClockTime} from '@douz/domain/text/clock-time';
import {foldText} from '@douz/domain/text/search';
import {weekdayNamed} from './calendar-words';
import {cell} from './cell';

const TIME_OR_WORD =
  /\d+(?: ?[h:.](?: ?\d\d(?![\dh:]))?(?::00)?)?(?: ?[ap]m\b)?|[\p{L}\p{M}]+/gu;
const LINK_WORD = /^(de|a|et|le|from|to|and|at|on|و?من|الي|و)$/;
const CLOSED = /^(fermee?|closed|مغلقه?)$/;

/** The times and words of a cell, without punctuation and "from", "to", "and". */
function tokensOf(text: string): string[] {
  const tokens = text.match(TIME_OR_WORD) ?? [];
  return tokens.filter(token => !LINK_WORD.test(foldText(token)));
}

/** Midnight ends the day. */
function readEndTime(text: string): ClockTime | undefined {
  const time = readClockTime(text);
  return time === '00:00' ? '24:00' : time;
}

export const startTimeCell = cell(
  (text, refuse) => readClockTime(text) ?? refuse('invalid_time'),
);

export const endTimeCell = cell(
  (text, refuse) => readEndTime(text) ?? refuse('invalid_time'),
);

/** A name only: people count from Monday and programs from Sunday. */
export const weekdayCell = cell(
  (text, refuse) => weekdayNamed(text) ?? refuse('invalid_weekday'),
);

/** `8h-12h, 14:00 à 22:00`, or `fermé`. */
export const hoursCell = cell((text, refuse) => {
  const ranges: {open: ClockTime; close: ClockTime}[] = [];
  if (CLOSED.test(foldText(text))) {
    return ranges;
  }
  const tokens = tokensOf(text);
  do {
    const open = readClockTime(tokens.shift() ?? '');
    const close = readEndTime(tokens.shift() ?? '');
    if (!open || !close || ranges.length === MOST_RANGES_A_DAY) {
      return refuse('invalid_hours');
    }
    if (close <= open) {
      return refuse('ends_before_start');
    }
    ranges.push({open, close});
  } while (tokens.length > 0);
  return ranges;
});

interface NamedSlot {
  weekday: number;
  start: ClockTime;
  end?: ClockTime;
}

/** `lundi 17h30, mercredi 18h`, `lun. et mer. 17h30` or `lundi 17h30-18h30`. */
export const slotsCell = cell((text, refuse) => {
  const tokens = tokensOf(text);
  const takeWhile = (pattern: RegExp) => {
    const stop = tokens.findIndex(token => !pattern.test(token));
    return tokens.splice(0, stop < 0 ? tokens.length : stop);
  };
  const slots: NamedSlot[] = [];
  do {
    const words = takeWhile(/^\D/);
    const weekdays = words.flatMap(word => weekdayNamed(word) ?? []);
    const [from = '', to, ...more] = takeWhile(/^\d/);
    const start = readClockTime(from);
    const end = to && readEndTime(to);
    const namesDays = words.length > 0 && weekdays.length === words.length;
    if (!namesDays || !start || (to && !end) || more.length > 0) {
      return refuse('invalid_slots');
    }
    slots.push(...weekdays.map(weekday => ({weekday, start, end})));
  } while (tokens.length > 0);
  return slots;
});
