import {expect, test} from 'vitest';
import {changeFrom, likelyPayments} from '../src/rules/cash';

test('change is exact to the centime', () => {
  expect(changeFrom(300, 254.87)).toBe(45.13);
  expect(changeFrom(189.53, 189.53)).toBe(0);
  expect(changeFrom(189.5, 189.53)).toBe(-0.03);
});

test('likely payments are the total and its roundings up to banknotes', () => {
  expect(likelyPayments(245.5)).toEqual([245.5, 250, 260, 300, 400]);
  expect(likelyPayments(200)).toEqual([200]);
});
