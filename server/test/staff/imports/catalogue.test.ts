import {expect, test} from 'vitest';
import {addStaff} from '../../support/callers';
import {ok} from '../../support/client';
import {startWorld} from '../../support/world';
import {
  emptyOffice,
  headerOf,
  importAs,
  offerOf,
  problemsOf,
  rowsOf,
  sample,
  sampleWorkbook,
  stockedOffice,
  storedCatalogue,
  talliesOf,
} from './support';

const world = startWorld();

test('a workbook becomes a catalogue that members can browse', async () => {
  const office = await emptyOffice(world);
  const run = await office.catalogue(sampleWorkbook({Notes: [['À relire']]}));

  expect(run).toMatchObject({
    status: 'applied',
    report: {ignoredSheets: ['Notes']},
  });
  expect(talliesOf(run)).toEqual({
    facilities: [2, 0, 0],
    activities: [2, 0, 0],
    plans: [3, 0, 0],
    slots: [3, 0, 0],
  });
  const offer = await offerOf(world);
  expect(offer).toMatchObject({
    names: {fr: 'Piscine Saïss', ar: 'مسبح سايس'},
    address: {fr: '12, avenue des Sports'},
    phone: '+212535621478',
    lat: 34.0181,
    lng: -5.0078,
  });
  expect(offer.openingHours.slice(4)).toEqual([
    {weekday: 5, open: '08:00', close: '12:00'},
    {weekday: 5, open: '15:00', close: '22:00'},
    {weekday: 6, open: '09:00', close: '20:00'},
  ]);
  const [monthly, annual] = offer.plans;
  expect(monthly.priceBands).toEqual([
    {minAge: 0, maxAge: 17, price: 99.5},
    {minAge: 18, maxAge: 120, price: 200},
  ]);
  expect(annual.slots.map(slot => slot.weekday)).toEqual([1, 3, 6]);
  expect(monthly.slots.map(slot => slot.id)).toEqual(
    annual.slots.slice(0, 2).map(slot => slot.id),
  );
});

test('three CSV files give the same as the workbook', async () => {
  await stockedOffice(world);
  const expected = await storedCatalogue(world);
  const office = await emptyOffice(world);
  for (const table of ['facilities', 'plans', 'slots']) {
    await office.catalogue(sample(table));
  }
  expect(await storedCatalogue(world)).toEqual(expected);
  expect(expected.plans.map(plan => plan.icon)).toEqual([
    'swimming',
    'fitness',
    'swimming',
  ]);
});

test('a preview shows the rows as understood and saves nothing', async () => {
  const office = await emptyOffice(world);
  const run = await office.catalogue(sampleWorkbook(), 'preview');

  expect(run.status).toBe('previewed');
  expect(talliesOf(run).slots).toEqual([3, 0, 0]);
  expect(run.report.previews[2].rows[0]).toEqual({
    row: 2,
    cells: ['Piscine Saïss', 'Natation', 'Monday', '17:30', '18:30', '20', ''],
  });
  expect(await storedCatalogue(world)).toEqual({
    facilities: [],
    plans: [],
    slots: [],
  });
});

test('importing twice adds nothing, even at the same moment', async () => {
  const office = await emptyOffice(world);
  const runs = await Promise.all(
    [1, 2, 3].map(() => office.catalogue(sampleWorkbook())),
  );
  const saved = ({report}) =>
    report.tallies.reduce((sum, {added, changed}) => sum + added + changed, 0);

  expect(runs.map(saved).sort()).toEqual([0, 0, 10]);
  expect((await storedCatalogue(world)).slots).toHaveLength(3);
});

test('a later file changes prices, and leaves what was archived archived', async () => {
  const office = await stockedOffice(world);
  await office.members(sample('members'));
  const {id, plans} = await offerOf(world);
  await ok(
    office.admin.delete(
      `/staff/catalogue/facilities/${id}/plans/${plans[1].id}`,
    ),
  );

  const run = await office.catalogue(sample('plans').replace('99.50', '120'));

  expect(talliesOf(run).plans).toEqual([0, 1, 2]);
  expect((await offerOf(world)).plans).toMatchObject([
    {id: plans[0].id, priceBands: [{price: 120}, {price: 200}]},
  ]);
});

test('a class listed once for each plan is one slot', async () => {
  const office = await stockedOffice(world);
  const row = (seats, plan) =>
    `Piscine Saïss,Natation,mardi,18h,19h,${seats},${plan}\n`;

  const disagreeing = await office.catalogue(
    headerOf('slots') + row(20, 'Mensuel') + row(30, 'Annuel'),
  );
  await office.catalogue(
    headerOf('slots') + row(20, 'Mensuel') + row(20, 'Annuel'),
  );

  expect(disagreeing.report.problems).toEqual([
    {
      code: 'differs_from_row',
      row: 3,
      column: 'Places',
      value: '30',
      figure: 2,
    },
  ]);
  const {slots} = await storedCatalogue(world);
  expect(slots.filter(slot => slot.weekday === 2)).toMatchObject([
    {capacity: 20, plans: 2},
  ]);
});

test('one bad row saves nothing, and is named by sheet, row and column', async () => {
  const office = await emptyOffice(world);
  const late = [
    'Piscine Saïss',
    'Natation',
    'Vendredi',
    '11h30',
    '12h30',
    '20',
  ];
  const run = await office.catalogue(
    sampleWorkbook({Créneaux: [...rowsOf('slots'), [], late]}),
  );

  expect(run.status).toBe('rejected');
  expect(run.report.problems).toEqual([
    {
      code: 'slot_outside_hours',
      sheet: 'Créneaux',
      row: 6,
      column: 'Heure de début',
      value: '11h30',
    },
  ]);
  expect((await storedCatalogue(world)).facilities).toEqual([]);
});

test.each([
  ['plans', '1,2,18,120', '1,2,17,120', '3 Âge minimum bands_overlap'],
  ['plans', /Mensuel,1/g, 'Mensuel,3', '2 Durée (mois) plan_sold'],
  ['plans', 'libre,3', 'libre,6', '6 Durée (mois) invalid_duration'],
  ['plans', '1850.75', '1.850', '5 Prix (MAD) ambiguous_number'],
  ['plans', '99.50', '99,50', '2 extra_cells'],
  ['plans', 'Complexe Océan', 'Stade', '6 Centre unknown_facility'],
  [
    'slots',
    'Lundi,17:30,18:30,20',
    'Lundi,17:30,18:30,1',
    '2 Places capacity_below_booked',
  ],
  [
    'slots',
    'Lundi,17:30,18:30',
    'Lundi,17:30,19:00',
    '2 Heure de fin slot_sold',
  ],
  ['slots', ',2,Annuel', ',0,Annuel', '4 Places out_of_range'],
  ['slots', 'Annuel', 'Estival', '4 Formules unknown_plan'],
  ['facilities', '09:00-20:00', '10:00-20:00', '2 Samedi hours_exclude_slots'],
  ['facilities', '15:00-22:00', '11:00-22:00', '2 Vendredi hours_overlap'],
  ['facilities', 'مسبح سايس', '???? ????', '2 Centre (arabe) garbled_text'],
])('%s with %s as %s is refused', async (table, from, to, problem) => {
  const office = await stockedOffice(world);
  await office.members(sample('members'));
  const before = await storedCatalogue(world);

  const run = await office.catalogue(sample(table).replace(from, to));

  expect(problemsOf(run)).toEqual([problem]);
  expect(await storedCatalogue(world)).toEqual(before);
});

test('facilities of one name are told apart by their city', async () => {
  const office = await stockedOffice(world);
  await office.catalogue(
    sample('facilities').replace('Rabat', 'Agadir').replace('الرباط', 'أكادير'),
  );
  const row = 'Complexe Océan,Tennis,Libre,1,0,0,120,300';
  const header = headerOf('plans').replace('Activité (arabe)', 'Ville');

  expect(problemsOf(await office.catalogue(header + row))).toEqual([
    '2 Centre ambiguous_facility',
  ]);
  expect(
    talliesOf(await office.catalogue(`${header}${row},agadir`)).plans,
  ).toEqual([1, 0, 0]);
});

test('a facility cannot be given more than 2,000 slots', async () => {
  const office = await stockedOffice(world);
  const rows = ['lundi', 'mardi', 'jeudi'].flatMap(day =>
    Array.from({length: 700}, (_, minute) => {
      const start = new Date((8 * 60 + minute) * 60_000).toJSON().slice(11, 16);
      return `Piscine Saïss,Natation,${day},${start},22:00,20\n`;
    }),
  );
  expect(
    problemsOf(await office.catalogue(headerOf('slots') + rows.join(''))),
  ).toEqual(['too_many_items']);
});

test('a manager imports for their own facility, and adds no facility or activity', async () => {
  await stockedOffice(world);
  const manager = await addStaff(world, 'manager', (await offerOf(world)).id);
  const run = file => importAs(world, manager, 'catalogue', file);

  expect(
    talliesOf(await run(sample('slots').replace(',2,', ',8,'))).slots,
  ).toEqual([0, 1, 2]);
  expect(problemsOf(await run(sample('facilities')))).toEqual([
    '3 Centre not_your_facility',
  ]);
  expect(
    problemsOf(await run(sample('plans').replace('Natation', 'Plongée'))),
  ).toEqual(['2 Activité unknown_activity', '6 Centre not_your_facility']);
});
