import {expect, test} from 'vitest';
import {writeDate, writeWeekday} from '../src/format/dates';
import {formatsIn} from '../src/format/formats';
import {inLanguage, preferredLanguage} from '../src/format/language';
import {writeAmount} from '../src/format/numbers';

test('Arabic has the Moroccan months, and the digits 0 to 9', () => {
  const months =
    'يناير فبراير مارس أبريل ماي يونيو يوليوز غشت شتنبر أكتوبر نونبر دجنبر';
  months.split(' ').forEach((month, index) => {
    expect(
      writeDate(`2027-${String(index + 1).padStart(2, '0')}-15`, 'ar'),
    ).toBe(`15 ${month} 2027`);
  });
});

test.each([
  ['fr', '1.234,50\u00a0MAD', 'dimanche'],
  ['ar', '1.234,50\u00a0د.م.', 'الأحد'],
  ['en', '1,234.50\u00a0MAD', 'Sunday'],
])('amounts and weekdays in %s', (language, amount, sunday) => {
  expect(writeAmount(1234.5, language)).toBe(amount);
  expect(writeWeekday(0, language)).toBe(sunday);
});

test('French stands in for a language that is missing', () => {
  expect(preferredLanguage(['es-ES', 'ar_MA', 'en'])).toBe('ar');
  expect(preferredLanguage(['es-ES'])).toBe('fr');
  expect(inLanguage({fr: 'Natation'}, 'en')).toBe('Natation');
});

test.each([
  ['en', ['Adam'], 'Adam'],
  ['en', ['Adam', 'Yasmine'], 'Adam and Yasmine'],
  ['fr', ['Adam', 'Lina', 'Yasmine'], 'Adam, Lina et Yasmine'],
  ['ar', ['آدم', 'لينا', 'ياسمين'], 'آدم ولينا وياسمين'],
  ['ar', ['آدم', 'Lina'], 'آدم و\u00a0Lina'],
])('in %s, the names %j are "%s"', (language, names, written) => {
  expect(formatsIn(language).names(names)).toBe(written);
});
