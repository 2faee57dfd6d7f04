import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  contactSchema,
  fullNameSchema,
  oneTimeCodeSchema,
  paymentCodeSchema,
  phoneSchema,
  referenceSchema,
} from '../src/contracts/typed';
import {calendarDateSchema, dirhamsSchema} from '../src/contracts/values';
import {drawPaymentCode, groupDigits, isPaymentCode} from '../src/text/codes';
import {readablePhone} from '../src/text/phone';
import {foldText, matcherFor} from '../src/text/search';

test.each([
  '06 12 34 56 78',
  '+212612345678',
  '00212612345678',
  '٠٦١٢٣٤٥٦٧٨',
  '06.12.34.56.78',
  '(+212) 612-345678',
  '+212 (0)6 12 34 56 78',
  '\u202a+212 612 345 678\u202c',
])('%s is one number', typed => {
  expect(phoneSchema.parse(typed)).toBe('+212612345678');
  expect(contactSchema.parse(typed)).toBe('+212612345678');
});

test.each([
  [contactSchema, '  Amina@Example.COM ', 'amina@example.com'],
  [contactSchema, '0612345678@example.com', '0612345678@example.com'],
  [referenceSchema, ' reg-ab12cd34 ', 'REG-AB12CD34'],
  [referenceSchema, 'ab12 cd34', 'REG-AB12CD34'],
  [referenceSchema, 'REG–REG2CD34', 'REG-REG2CD34'],
  [oneTimeCodeSchema, '١٢٣ ٤٥٦', '123456'],
  [fullNameSchema, '  Ai\u0308cha \n Benali ', 'Aïcha Benali'],
  [fullNameSchema, 'ⵜⴰⵎⴰⵣⵉⵖⵜ 🙂', 'ⵜⴰⵎⴰⵣⵉⵖⵜ 🙂'],
])('case %#: what people type is tidied', (schema, typed, stored) => {
  expect(schema.parse(typed)).toBe(stored);
});

test.each([
  [phoneSchema, '06 12 34', 'invalid_phone'],
  [contactSchema, 'amina@', 'invalid_contact'],
  [referenceSchema, 'REG-123', 'invalid_reference'],
  [fullNameSchema, '   ', 'required'],
  [fullNameSchema, 'A\u0000B', 'invalid'],
  [fullNameSchema, 'A\ud800B', 'invalid'],
  [fullNameSchema, 'x'.repeat(101), 'too_long'],
  [calendarDateSchema, '2027-02-30', 'invalid_date'],
  [calendarDateSchema, '0001-01-01', 'invalid_date'],
  [dirhamsSchema, 1.005, 'invalid_amount'],
])('case %#: bad input names its problem', (schema, typed, problem) => {
  expect(schema.safeParse(typed).error.issues[0].message).toBe(problem);
});

test('numbers are shown as people write them', () => {
  expect(readablePhone('+212612345678')).toBe('06 12 34 56 78');
  expect(readablePhone('+33612345678')).toBe('+33 6 12 34 56 78');
});

test('a payment code reads back as shown, and one wrong digit is always caught', () => {
  const digits = fc.array(fc.nat(9), {minLength: 9, maxLength: 9});
  const property = fc.property(
    digits,
    fc.nat(9),
    fc.integer({min: 1, max: 9}),
    (drawn, place, shift) => {
      const source = drawn.values();
      const code = drawPaymentCode(() => source.next().value);
      expect(paymentCodeSchema.parse(groupDigits(code))).toBe(code);
      const mistyped = [...code].with(
        place,
        String((Number(code[place]) + shift) % 10),
      );
      expect(isPaymentCode(mistyped.join(''))).toBe(false);
    },
  );
  fc.assert(property, {seed: 5, numRuns: 300});
});

describe('search', () => {
  test.each([
    ['fes', 'Fès'],
    ['SALE piscine', 'Piscine de Salé'],
    ['beni-mellal', 'Béni Mellal'],
    ['اكادير', 'أگادير'],
    ['فاطمه', 'فَاطِمَة'],
    ['مصطفي', 'مصطـفى'],
  ])('%s finds %s', (typed, name) => {
    expect(matcherFor(typed)(foldText(name))).toBe(true);
  });

  test('needs every word', () => {
    expect(matcherFor('piscine rabat')(foldText('Piscine de Salé'))).toBe(
      false,
    );
  });
});
