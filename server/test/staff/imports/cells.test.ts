import {expect, test} from 'vitest';
import {phoneCell} from '../../../src/staff/imports/cells/cell';
import {dateCell} from '../../../src/staff/imports/cells/dates';
import {
  degreesCell,
  durationCell,
  priceCell,
} from '../../../src/staff/imports/cells/numbers';
import {
  hoursCell,
  slotsCell,
  weekdayCell,
} from '../../../src/staff/imports/cells/times';

function read(cell, text) {
  const {data, error} = cell.safeParse(text);
  return error ? error.issues.map(issue => issue.message).join() : data;
}

test.each([
  '03/04/2015',
  '3/4/2015',
  '03-04-2015',
  '03.04.2015',
  '2015-04-03',
  '2015/4/3',
  '٠٣/٠٤/٢٠١٥',
  '3 avril 2015',
  '3 AVR. 2015',
  '03-Apr-2015',
  'April 3, 2015',
  '3 أبريل 2015',
  '03/04/2015 00:00',
  '2015-04-03T00:00:00.000Z',
])('%s is 3 April', text => {
  expect(read(dateCell, text)).toBe('2015-04-03');
});

test.each([
  ['03/04/15', 'short_year'],
  ['04/25/2015', 'month_first'],
  ['31/02/2015', 'invalid_date'],
  ['3 jui 2015', 'invalid_date'],
  ['1958', 'invalid_date'],
  ['42097', 'date_as_number'],
  ['2015-04-02T23:00:00Z', 'invalid_date'],
])('the date %s is refused as %s', (text, problem) => {
  expect(read(dateCell, text)).toBe(problem);
});

test.each([
  ['199,50', 199.5],
  ['1 200,50 DH', 1200.5],
  ['1.200,50', 1200.5],
  ['MAD 1,200.50', 1200.5],
  ['١٥٠ درهم', 150],
  ['1.200', 'ambiguous_number'],
  ['1,200', 'ambiguous_number'],
  ['-5', 'invalid_amount'],
  ['200 €', 'invalid_number'],
])('the price %s is %s', (text, value) => {
  expect(read(priceCell, text)).toBe(value);
});

test('degrees and months', () => {
  expect(read(degreesCell, '-6,849')).toBe(-6.849);
  expect(read(durationCell, '3 mois')).toBe(3);
});

test.each(['612345678', '212612345678', "'0612345678", '06.12.34.56.78'])(
  '%s is a mobile number',
  text => {
    expect(read(phoneCell, text)).toBe('+212612345678');
  },
);

test.each([
  ['MERCREDI', 3],
  ['mer.', 3],
  ['Wed', 3],
  ['الأربعاء', 3],
  ['الإثنين', 1],
  ['أحد', 0],
  ['3', 'invalid_weekday'],
])('the day %s is %s', (text, weekday) => {
  expect(read(weekdayCell, text)).toBe(weekday);
});

test.each([
  '8h-12h30, 15h-00h',
  '8h 12h30 15h 24h',
  'de 8 h à 12 h 30 et de 15H à 24H',
  '08:00–12:30 / 15:00–24:00',
  'من 8:00 إلى 12:30 و 15:00 إلى 00:00',
])('%s is two ranges', text => {
  expect(read(hoursCell, text)).toEqual([
    {open: '08:00', close: '12:30'},
    {open: '15:00', close: '24:00'},
  ]);
});

test.each([
  ['مغلق', []],
  ['8h', 'invalid_hours'],
  ['8h-22h sauf fériés', 'invalid_hours'],
  ['22h-2h', 'ends_before_start'],
])('the hours %s are %j', (text, outcome) => {
  expect(read(hoursCell, text)).toEqual(outcome);
});

test.each([
  'lundi 17h30, mercredi 17h30',
  'Lun/Mer 17H30',
  'lundi et mercredi de 17h30 à 18h30',
  'Monday 5:30 PM + Wednesday 5:30 PM',
  'الاثنين والأربعاء ١٧:٣٠',
])('%s is two slots', text => {
  expect(read(slotsCell, text)).toMatchObject([
    {weekday: 1, start: '17:30'},
    {weekday: 3, start: '17:30'},
  ]);
});

test.each(['lundi', '17h30', 'lundi matin 9h', 'lundi 25h'])(
  '%s names no slot',
  text => {
    expect(read(slotsCell, text)).toBe('invalid_slots');
  },
);
