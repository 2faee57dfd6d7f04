import {expect, test} from 'vitest';
import {initialsOf} from '../src/look/portrait';

test.each([
  ['salma el bennani', 'SB'],
  ['Élias', 'É'],
  ['سلمى بناني', 'س'],
  ['المهدي العلوي', 'م'],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
