import {describe, expect, test} from 'vitest';
import {paymentCodeIn, tokenIn} from '../src/utils/scanner/layouts';
import {layouts, scanned} from './keyboards';

const PAYMENT_CODE = '1234567897';
const TOKEN = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';

test('the keyboards garble a code as real ones do', () => {
  const typed = scanned('123AQZW', 'us', 'azerty').map(({key}) => key);
  expect(typed.join('')).toBe('&é"QAWZ');
});

describe.each(['us', 'azerty'])('a scanner set to %s', scanner => {
  test.each(Object.keys(layouts))(
    'is read on a computer set to %s',
    computer => {
      expect(paymentCodeIn(scanned(PAYMENT_CODE, scanner, computer))).toBe(
        PAYMENT_CODE,
      );
      for (const token of [TOKEN, 'AQZW27']) {
        expect(tokenIn(scanned(token, scanner, computer))).toBe(token);
        expect(tokenIn(scanned(token.toLowerCase(), scanner, computer))).toBe(
          token,
        );
      }
    },
  );
});

test('a scanner that names no keys, or uses the keypad, is read by its characters', () => {
  const typed = (text, prefix?) =>
    [...text].map(key => ({
      key,
      code: prefix ? prefix + key : '',
      shiftKey: false,
    }));
  expect(tokenIn(typed(TOKEN))).toBe(TOKEN);
  expect(paymentCodeIn(typed(PAYMENT_CODE, 'Numpad'))).toBe(PAYMENT_CODE);
  expect(paymentCodeIn(typed('١٢٣ ٤٥٦ ٧٨٩٧'))).toBe(PAYMENT_CODE);
});

test('a wrong check digit, an amount and a card are no payment codes', () => {
  for (const text of ['1234567890', '200', TOKEN, '']) {
    expect(paymentCodeIn(scanned(text, 'us', 'azerty'))).toBeUndefined();
  }
});
