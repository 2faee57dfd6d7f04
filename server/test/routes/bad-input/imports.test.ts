import fc from 'fast-check';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {expect, test, vi} from 'vitest';
import {
  csvOf,
  rowsOf,
  sample,
  stockedOffice,
  workbookOf,
} from '../../staff/imports/support';
import {expectBooksToBalance} from '../../support/books';
import {ok} from '../../support/client';
import {startWorld} from '../../support/world';
import {badValuesFor, shown} from './values';

const world = startWorld();
vi.setConfig({testTimeout: 180_000});

const TABLES = ['facilities', 'plans', 'slots', 'members'];

const badCellsFor = (valid, seed) => [
  ...badValuesFor(valid, seed)
    .filter(value => typeof value !== 'object')
    .map(String),
  `${valid}, `.repeat(100),
];

/** Each file is saved, or turned down with a reason. Nothing throws. */
async function expectVerdicts(table, files) {
  const office = await stockedOffice(world);
  const load = table === 'members' ? office.members : office.catalogue;
  const faults = [];
  const statuses = new Set();
  for (const [name, file] of files) {
    const {status, report} = await load(file).catch(error => ({
      status: String(error.cause ?? error),
    }));
    statuses.add(status);
    if (status !== (report?.problems.length ? 'rejected' : 'applied')) {
      faults.push(`${name}: ${status}`);
    }
  }
  expect(faults).toEqual([]);
  expect(statuses).toEqual(new Set(['applied', 'rejected']));
  for (const {id} of await ok(world.anyone.get('/facilities'))) {
    await ok(world.anyone.get(`/facilities/${id}`));
  }
  await expectBooksToBalance(world);
}

/** Copies with a few bytes replaced, taken out or put in. */
function damaged(bytes, numRuns) {
  const edit = fc.tuple(
    fc.nat(bytes.length),
    fc.constantFrom(0, 1, 4, 40, Infinity),
    fc.oneof(
      fc.uint8Array({maxLength: 4}),
      fc.constantFrom('"', ',', ';', '\t', '\r', '\n', '\0', '\ufeff'),
    ),
  );
  return fc
    .sample(edit, {seed: 6, numRuns, unbiased: true})
    .map(([at, cut, added]) => [
      `${shown(added)} for ${cut} bytes at ${at}`,
      Buffer.concat([
        bytes.subarray(0, at),
        Buffer.from(added),
        bytes.subarray(at + cut),
      ]),
    ]);
}

test.each(TABLES)('bad values in each column of the %s', table => {
  const [titles, row] = rowsOf(table);
  const files = titles.flatMap((title, column) =>
    badCellsFor(row[column], column).map(value => [
      `${title} ${shown(value)}`,
      csvOf([titles, row.with(column, value)]),
    ]),
  );
  return expectVerdicts(table, files);
});

test('bad values as a column’s title', () => {
  const [titles, row] = rowsOf('members');
  const files = badCellsFor(titles[0], 0).map(value => [
    shown(value),
    csvOf([
      [...titles, value],
      [...row, 'x'],
    ]),
  ]);
  return expectVerdicts('members', files);
});

test.each(TABLES)('a damaged CSV file of %s', table =>
  expectVerdicts(table, damaged(Buffer.from(sample(table)), 60)),
);

test('a damaged workbook', async () =>
  expectVerdicts(
    'members',
    damaged(await workbookOf({Feuil1: rowsOf('members')}), 100),
  ));

test('bad values in a workbook’s XML', async () => {
  const [titles, row] = rowsOf('members');
  const parts = unzipSync(
    await workbookOf({Feuil1: [titles, row.with(8, 99.5)]}),
  );
  const values = [
    '',
    '-1',
    '1e308',
    '__proto__',
    '&#0;',
    '&#xD800;',
    '_xD800_',
    '<',
    'XFD1048576',
    'A1:XFD1048576',
    '2147483648',
  ];
  const files = Object.entries(parts).flatMap(([path, part]) => {
    const xml = strFromU8(part);
    // The last of each attribute's values, and of each element's texts.
    const places = [
      ...xml.matchAll(/(?<=(\w+=)")[^"]*|(?<=(<\w+)[^<>]*>)[^<]+/g),
    ];
    return [
      ...new Map(places.map(place => [place[1] ?? place[2], place])).values(),
    ].flatMap(({0: valid, index}) =>
      values.map(value => [
        `${path} ${valid} as ${value}`,
        zipSync({
          ...parts,
          [path]: strToU8(
            xml.slice(0, index) + value + xml.slice(index + valid.length),
          ),
        }),
      ]),
    );
  });
  const isOfSheet = ([name]) => name.startsWith('xl/worksheets/sheet1.xml');
  const others = fc.constantFrom(...files.filter(file => !isOfSheet(file)));
  await expectVerdicts('members', [
    ...files.filter(isOfSheet),
    ...fc.sample(others, {seed: 6, numRuns: 100, unbiased: true}),
  ]);
});
