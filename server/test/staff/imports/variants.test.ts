// The samples, as offices really save them.
import {strFromU8, strToU8} from 'fflate';
import {beforeAll, expect, test} from 'vitest';
import {startWorld} from '../../support/world';
import {
  csvOf,
  emptyOffice,
  headerOf,
  problemsOf,
  rowsOf,
  sample,
  sampleWorkbook,
  stockedOffice,
  storedCatalogue,
  storedMembers,
  workbookOf,
  workbookWithSheet,
} from './support';

const world = startWorld();
const stored = async () => [
  await storedCatalogue(world),
  await storedMembers(world),
];

let clean;
beforeAll(async () => {
  await (await stockedOffice(world)).members(sample('members'));
  clean = await stored();
});

const eachCell = change => rows => rows.map(row => row.map(change));
const inFrench = eachCell(cell =>
  cell
    .replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3/$2/$1')
    .replace(/^(-?\d+)\.(\d+)$/, '$1,$2')
    .replace(/0?(\d+):(\d\d)/g, '$1h$2')
    .replace(/^0(\d{9})$/, '$1'),
);

test.each(
  Object.entries({
    'French Excel': rows =>
      csvOf(inFrench(rows), {
        delimiter: ';',
        bom: true,
        record_delimiter: 'windows',
      }),
    tabs: rows => csvOf(rows, {delimiter: '\t'}),
    'every cell quoted': rows =>
      csvOf(rows, {quoted: true, quoted_empty: true}),
    'a sep= line': rows => `sep=;\n${csvOf(rows, {delimiter: ';'})}`,
    'a title, with commas': rows =>
      `Fès, Rabat, saison 2027\n\n${csvOf(rows, {delimiter: ';'})}`,
    'empty rows': rows =>
      csvOf(rows.flatMap(row => [row, row.map(() => ''), []])),
    'headers in capitals': ([header, ...rows]) =>
      csvOf([
        header.map(title => title.toUpperCase().replace(/É/g, 'E')),
        ...rows,
      ]),
    'padded cells': rows => csvOf(eachCell(cell => ` ${cell}\u00a0`)(rows)),
    'reversed columns': rows => csvOf(rows.map(row => row.toReversed())),
    'a column of notes': rows => csvOf(rows.map(row => ['Remarque', ...row])),
    'the header again': rows => csvOf(rows.toSpliced(2, 0, rows[0])),
    'a total row': rows => `${csvOf(rows)}TOTAL,3\n`,
    'decomposed accents': rows => csvOf(rows).normalize('NFD'),
  }),
)('%s gives the same result', async (_name, save) => {
  const office = await emptyOffice(world);
  for (const table of ['facilities', 'plans', 'slots']) {
    expect(problemsOf(await office.catalogue(save(rowsOf(table))))).toEqual([]);
  }
  expect(problemsOf(await office.members(save(rowsOf('members'))))).toEqual([]);
  expect(await stored()).toEqual(clean);
});

test('Excel’s own date, time and number cells give the same result', async () => {
  const typed = name =>
    eachCell(cell => {
      if (/^\d{4}-/.test(cell)) {
        return {value: new Date(cell), format: 'dd/mm/yy'};
      }
      if (/^\d\d:\d\d$/.test(cell)) {
        const [hours, minutes] = cell.split(':').map(Number);
        return {value: (hours + minutes / 60) / 24, format: 'hh:mm'};
      }
      return /^-?[\d.]+$/.test(cell) ? Number(cell) : cell;
    })([['Saison 2027'], [], ...rowsOf(name)]);
  const office = await emptyOffice(world);
  await office.catalogue(
    workbookOf({A: typed('slots'), B: typed('plans'), C: typed('facilities')}),
  );
  await office.members(workbookOf({Feuil1: typed('members')}));
  expect(await stored()).toEqual(clean);
});

test.each([
  'الاسم الكامل;تاريخ الازدياد;الهاتف;المركز;النشاط;الباقة;المواعيد;تاريخ البداية\nInès El Fassi;٠٣/٠٤/٢٠١٥;٠٦١٢٣٤٥٦٧٨;مسبح سايس;السباحة;شهري;الاثنين والأربعاء 17:30;15 فبراير 2027',
  'full_name,Birth Date,phone,facility,activity,plan,slots,startDate\nInès El Fassi,3 Apr 2015,+212612345678,PISCINE SAISS,natation,mensuel,Mon & Wed 5:30 pm,15/2/2027',
  'Nom;Prénom;Né(e) le;GSM;Centre;Discipline;Abonnement;Séances;Début\nEl Fassi;Inès;3/4/2015;612345678;Piscine Saiss;Natation;Mensuel;lun. et mer. 17h30;15-02-2027',
])('other headers and languages: %#', async file => {
  const office = await stockedOffice(world);
  expect(problemsOf(await office.members(file))).toEqual([]);
  expect(await storedMembers(world)).toEqual(clean[1].slice(0, 1));
});

test.each([
  ['not_utf8', Buffer.from(headerOf('members'), 'latin1')],
  ['not_utf8', Buffer.from(`\ufeff${sample('members')}`, 'utf16le')],
  ['old_excel', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['unreadable_file', sampleWorkbook().then(bytes => bytes.subarray(0, 900))],
  ['no_header', ''],
  ['no_header', csvOf(rowsOf('members').slice(1))],
  ['no_rows', headerOf('members')],
  ['wrong_kind', sample('plans')],
  ['4 broken_quotes', sample('members').replace('Hélène', '"Hélène')],
  [
    '1 Date of birth missing_column',
    sample('members').replace('Date de naissance', 'Âge'),
  ],
  [
    '1 Date de début repeated_column',
    sample('members').replace('Date de fin', 'Date de début'),
  ],
])('a file is refused as %s', async (problem, file) => {
  const office = await emptyOffice(world);
  expect(problemsOf(await office.members(file))).toEqual([problem]);
});

test('a formula’s error is never taken for an empty cell or a name', async () => {
  const office = await stockedOffice(world);
  const workbook = workbookWithSheet(xml =>
    strToU8(
      strFromU8(xml).replace(
        /<c r="H3".*?<\/c>/,
        '<c r="H3" t="e"><v>#REF!</v></c>',
      ),
    ),
  );
  const csv = sample('members').replace('Inès El Fassi', '#NOM?');

  expect(problemsOf(await office.members(workbook))).toEqual([
    '3 Date de fin formula_error',
  ]);
  expect(problemsOf(await office.members(csv))).toEqual([
    '2 Nom complet formula_error',
  ]);
});
