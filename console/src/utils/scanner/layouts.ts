// A USB scanner presses keys by their place on the layout that it is set to. A
// computer on another layout turns them into other characters: 123 becomes &é".
import {isPaymentCode} from '@douz/domain/text/codes';
import {compactCode} from '@douz/domain/text/digits';

export type Keystroke = Pick<KeyboardEvent, 'code' | 'key' | 'shiftKey'>;

/** Stands for any character that none of our codes holds. */
const OTHER = '?';

const AZERTY_LETTERS: Record<string, string> = {
  KeyQ: 'A',
  KeyA: 'Q',
  KeyW: 'Z',
  KeyZ: 'W',
  Semicolon: 'M',
  KeyM: OTHER,
};

const letterAt = (code: string) => /^Key(.)$/.exec(code)?.[1];

/** The digit that a key of the top row carries, on any layout. */
export const digitAt = (code: string) => /^Digit(.)$/.exec(code)?.[1];

const onUsLayout = ({code, shiftKey}: Keystroke) =>
  letterAt(code) ?? (shiftKey ? undefined : digitAt(code)) ?? OTHER;

const onAzerty = ({code, shiftKey}: Keystroke) =>
  AZERTY_LETTERS[code] ??
  letterAt(code) ??
  (shiftKey ? digitAt(code) : undefined) ??
  OTHER;

const asTyped = ({key}: Keystroke) => key;

/** Places come first: with Caps Lock, AZERTY types a code that only looks right. */
function readingsOf(strokes: readonly Keystroke[]): string[] {
  const unspaced = strokes.filter(({key}) => key !== ' ');
  return [onUsLayout, onAzerty, asTyped].map(read =>
    compactCode(unspaced.map(read).join('')),
  );
}

export function paymentCodeIn(
  strokes: readonly Keystroke[],
): string | undefined {
  return readingsOf(strokes).find(isPaymentCode);
}

/** What is no card is still given a token, so that the gate refuses it like any other. */
export function tokenIn(strokes: readonly Keystroke[]): string {
  return readingsOf(strokes).find(text => /^[A-Z2-7]+$/.test(text)) ?? OTHER;
}
