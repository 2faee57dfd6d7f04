import {describe, expect, test} from 'vitest';
import {readClockTime} from '../src/text/clock-time';
import {readAmount, readDecimal} from '../src/text/decimal';

describe('an amount', () => {
  test.each([
    '1234.5',
    '1234,50',
    ' 1 234,50 ',
    '1\u202f234,5',
    '1.234,50',
    '1,234.50',
    '١٢٣٤٫٥',
    '\u200f1234،5',
  ])('%s is 1234.5', typed => {
    expect(readAmount(typed)).toBe(1234.5);
  });

  test.each([
    ['0,125', 0.125],
    ['1 500', 1500],
    ['1.500.000', 1_500_000],
    ['12,', 12],
  ])('%s is %d', (typed, value) => {
    expect(readAmount(typed)).toBe(value);
  });

  test.each(['1.500', '1,500', '', 'abc', '1,2,3', '12 34', '1e3', '0x10'])(
    '"%s" is refused',
    typed => {
      expect(readAmount(typed)).toBeUndefined();
    },
  );
});

test.each([
  ['33.573', 33.573],
  ['-6,8498', -6.8498],
  ['−7.589', -7.589],
])('the coordinate %s is %d', (typed, value) => {
  expect(readDecimal(typed)).toBe(value);
});

describe('a time', () => {
  test.each([
    ['17:30', '17:30'],
    ['17 h 30', '17:30'],
    ['17H30', '17:30'],
    ['1730', '17:30'],
    ['17:30:00', '17:30'],
    ['5:30 PM', '17:30'],
    ['١٧:٣٠', '17:30'],
    ['930', '09:30'],
    ['9h', '09:00'],
    ['12 am', '00:00'],
    ['24:00', '24:00'],
  ])('%s is %s', (typed, time) => {
    expect(readClockTime(typed)).toBe(time);
  });

  test.each([
    '',
    '25:00',
    '24:30',
    '9:5',
    '17:60',
    '17:30:15',
    '15 am',
    'noon',
  ])('"%s" is refused', typed => {
    expect(readClockTime(typed)).toBeUndefined();
  });
});
