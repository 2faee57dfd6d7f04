import fc from 'fast-check';
import {expect, test} from 'vitest';
import {bandFaults, gapsBetween} from '../src/rules/catalogue/offer';

const AGES = Array.from({length: 41}, (_, age) => age);

const someBands = fc.array(
  fc
    .tuple(fc.nat(30), fc.nat(10))
    .map(([minAge, span]) => ({minAge, maxAge: minAge + span, price: 100})),
  {minLength: 1, maxLength: 4},
);

const holding = (bands, age) =>
  bands.filter(({minAge, maxAge}) => minAge <= age && age <= maxAge).length;

test('bands are refused exactly when an age has two prices', () => {
  fc.assert(
    fc.property(someBands, bands => {
      expect(bandFaults(bands).length > 0).toBe(
        AGES.some(age => holding(bands, age) > 1),
      );
    }),
    {seed: 1},
  );
});

test('the gaps are the ages without a price between the youngest and the oldest', () => {
  fc.assert(
    fc.property(someBands, bands => {
      const priced = AGES.filter(age => holding(bands, age));
      const between = AGES.slice(priced[0], priced.at(-1));
      expect(AGES.filter(age => holding(gapsBetween(bands), age))).toEqual(
        between.filter(age => !priced.includes(age)),
      );
    }),
    {seed: 1},
  );
});
