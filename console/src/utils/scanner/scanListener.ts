import {SECOND} from '@douz/domain/rules/time';
import type {Keystroke} from './layouts';

/** Given the keys that came before Enter or Tab, tells whether they were a scan. */
export type ScanTaker = (strokes: Keystroke[], inField: boolean) => boolean;

const LONGEST_PAUSE = 2 * SECOND;
// Some scanners end with two Enters, and the second must not confirm anything.
const SECOND_ENDING_WITHIN = 100;
const MODIFIERS = ['Shift', 'CapsLock', 'AltGraph'];
const ENDINGS = ['Enter', 'Tab'];

function isCharacter({key, code, ctrlKey, metaKey}: KeyboardEvent): boolean {
  // Arabic's لا has no one character, so some systems call its key "Unidentified".
  const isNamed = /^[A-Z]\w+$/.test(key) && !/^Key/.test(code);
  return !isNamed && !ctrlKey && !metaKey;
}

function swallow(event: KeyboardEvent): void {
  event.preventDefault();
  event.stopPropagation();
}

/** Gathers keys wherever the focus is, and keeps a scan from pressing what has it. */
export function scanListener(take: ScanTaker) {
  let strokes: Keystroke[] = [];
  let last = {timeStamp: 0, inField: false};
  let takenAt = -Infinity;

  return (event: KeyboardEvent, inField: boolean): void => {
    const {key, code, shiftKey, timeStamp} = event;
    if (MODIFIERS.includes(key)) {
      return;
    }
    const followsOn =
      timeStamp - last.timeStamp < LONGEST_PAUSE && inField === last.inField;
    const before = followsOn ? strokes : [];
    const pressesButton = key === ' ' && before.length === 0;
    last = {timeStamp, inField};
    strokes = [];

    if (ENDINGS.includes(key)) {
      takenAt = take(before, inField) ? timeStamp : takenAt;
      if (timeStamp - takenAt < SECOND_ENDING_WITHIN) {
        swallow(event);
      }
    } else if (isCharacter(event) && !pressesButton) {
      strokes = [...before, {key, code, shiftKey}];
      // AZERTY's 4 is an apostrophe, which opens Firefox's quick find.
      if (!inField) {
        swallow(event);
      }
    }
  };
}
