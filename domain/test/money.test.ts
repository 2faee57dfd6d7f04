import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  discountLines,
  splitVat,
  sumOf,
  toCentimes,
  toDirhams,
} from '../src/rules/money';

const centimes = fc.integer({min: 0, max: 10_000_000});

test.each([
  [[19950], 5, [18953]],
  [[9995, 9995, 9995], 15, [8496, 8496, 8495]],
  [[10000, 20000], 10, [9000, 18000]],
  [[10000, 20000], 100, [0, 0]],
])('%j less %i percent is %j', (lines, percentOff, expected) => {
  expect(discountLines(lines, percentOff)).toEqual(expected);
});

test('discounted lines add up to the total rounded once, each within a centime of its share', () => {
  const property = fc.property(
    fc.array(centimes, {minLength: 1}),
    fc.integer({min: 0, max: 100}),
    (lines, percentOff) => {
      const discounted = discountLines(lines, percentOff);
      const exact = BigInt(sumOf(lines)) * BigInt(100 - percentOff);
      expect(BigInt(sumOf(discounted))).toBe((exact + 50n) / 100n);
      discounted.forEach((line, index) => {
        expect(
          Math.abs(line - (lines[index] * (100 - percentOff)) / 100),
        ).toBeLessThan(1);
      });
    },
  );
  fc.assert(property, {seed: 3, numRuns: 1000});
});

test('centimes survive the trip through MAD', () => {
  const property = fc.property(centimes, amount => {
    expect(toCentimes(JSON.parse(JSON.stringify(toDirhams(amount))))).toBe(
      amount,
    );
  });
  fc.assert(property, {seed: 4, numRuns: 1000});
});

test('270.00 at 20% VAT is 225.00 and 45.00', () => {
  expect(splitVat(27000, 20)).toEqual({net: 22500, vat: 4500});
});
