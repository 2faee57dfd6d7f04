import {idOf} from '@douz/dev/national/numbering';
import fc from 'fast-check';

const RETYPED = [null, true, 7, 'text', '', ' ', [], [null], {}];
const HUGE = ['a'.repeat(10_000), '9'.repeat(400), Array(3000).fill(0)];
const NEGATIVE = [-1, 0, 0.005, -(2 ** 31) - 1];
// Just past a smallint, an integer of centimes, an integer and a bigint.
const OUT_OF_RANGE = [
  2 ** 15,
  21_474_837,
  2 ** 31,
  2 ** 53 - 1,
  2 ** 63,
  1e308,
];
const PROTOTYPE_KEYS = [
  '__proto__',
  'constructor',
  JSON.parse('{"__proto__": {"polluted": true}}'),
  {toString: 1, length: 1e9},
];
const SYNTAX = [`'"\\%_;{$1},(<b>=`];

const OF_THE_SAME_SHAPE = [
  [
    /^\d{4}-\d\d-\d\d$/,
    [
      '0000-01-01',
      '1900-01-01',
      '2027-02-30',
      '2199-12-31',
      '9999-12-31',
      'infinity',
    ],
  ],
  [/^\d\d:\d\d$/, ['00:00', '24:00', '24:01', '99:99']],
  // Nothing's id, and something else's.
  [
    /^[\da-f-]{36}$/,
    [idOf('nothing', 0), idOf('facility', 0), idOf('present', 0).toUpperCase()],
  ],
  [/^[\d.]+$/, [10_000_000, 'NaN']],
];

/** What to send in place of a valid value. The same seed gives the same list. */
export function badValuesFor(valid, seed) {
  const text = typeof valid === 'string' ? valid.slice(0, 200) : 'text';
  return [
    ...RETYPED,
    ...HUGE,
    ...NEGATIVE,
    ...OUT_OF_RANGE,
    ...PROTOTYPE_KEYS,
    ...SYNTAX,
    `${text}\0`,
    `${text}\ud800`,
    [valid, valid].flat(),
    ...OF_THE_SAME_SHAPE.flatMap(([shape, values]) =>
      shape.test(String(valid)) ? values : [],
    ),
    ...fc.sample(fc.oneof(fc.string({unit: 'binary'}), fc.jsonValue()), {
      seed,
      numRuns: 2,
    }),
  ];
}

/** For a place that holds only text. */
export const asText = value =>
  typeof value === 'string' ? value : JSON.stringify(value);

export const shown = value => JSON.stringify(value)?.slice(0, 60) ?? 'dropped';
