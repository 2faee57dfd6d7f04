import {drawReference} from '@douz/domain/text/codes';
import {Pool} from 'pg';
import {expect, test, vi} from 'vitest';
import {addGate, addMember, addStaff} from '../../support/callers';
import {ok, refused} from '../../support/client';
import {placeOrder, tokenOf} from '../../support/purchases';
import {startWorld} from '../../support/world';
import {
  headerOf,
  importAs,
  offerOf,
  problemsOf,
  sample,
  stockedOffice,
  storedMembers,
  talliesOf,
} from './support';

vi.mock('@douz/domain/text/codes', {spy: true});

const world = startWorld();

/** The annual plan's Saturday slot has two seats. */
const onSaturday = (name, start = '2027-01-01') =>
  `${name},1990-05-05,Piscine Saïss,Natation,Annuel,${start},lundi 17h30 samedi 9h\n`;
const fileOf = (...rows) => headerOf('members') + rows.join('');
const seatsTaken = async () =>
  (await offerOf(world)).plans[1].slots.map(slot => slot.booked);

async function orderSaturday() {
  const member = await addMember(world);
  const {id, slots} = (await offerOf(world)).plans[1];
  return placeOrder(member, {
    planId: id,
    slotIds: [slots[0].id, slots[2].id],
    beneficiaryIds: [member.self.id],
  });
}

test('members are stored as the file says, and take their seats', async () => {
  const office = await stockedOffice(world);
  const run = await office.members(sample('members'));

  expect(await storedMembers(world)).toEqual([
    {
      full_name: 'Inès El Fassi',
      birth_date: '2015-04-03',
      phone: '+212612345678',
      start_date: '2027-02-15',
      end_date: '2027-03-14',
      price: 9950,
      slots: ['1 17:30', '3 17:30'],
    },
    {
      full_name: 'يوسف بناني',
      birth_date: '1984-11-27',
      phone: '+212698765432',
      start_date: '2026-09-01',
      end_date: '2027-06-30',
      price: 125050,
      slots: ['1 17:30', '6 09:00'],
    },
    {
      full_name: 'Hélène Berrada',
      birth_date: '1958-01-09',
      phone: null,
      start_date: '2027-01-04',
      end_date: '2027-04-03',
      price: 45000,
      slots: [],
    },
  ]);
  expect(await seatsTaken()).toEqual([2, 1, 1]);
  expect(
    await world.query(
      'select action, facts from audit_entries where subject_id = $1',
      [run.id],
    ),
  ).toEqual([{action: 'members_imported', facts: {label: 'list', count: 3}}]);
  expect(JSON.stringify(run)).not.toContain('Fassi');
});

test('a downloaded reference links in the app and opens the gate', async () => {
  const office = await stockedOffice(world);
  const {id} = await office.members(
    sample('members').replace('Hélène', '=1+1'),
  );
  const {body} = await office.admin.get(`/staff/imports/${id}/references`);
  const [header, first, , last] = body
    .trim()
    .split('\r\n')
    .map(line => line.split(';'));

  expect(header.slice(0, 2)).toEqual(['Référence', 'Nom complet']);
  expect(first).toEqual([
    expect.stringMatching(/^REG-[A-Z0-9]{8}$/),
    'Inès El Fassi',
    '06 12 34 56 78',
    'Piscine Saïss',
    'Natation',
    'Mensuel',
    '14/03/2027',
  ]);
  expect(last[1]).toBe("'=1+1 Berrada");

  const member = await addMember(world);
  const linked = await ok(
    member.post('/registrations/link', {
      reference: first[0],
      birthDate: '2015-04-03',
    }),
  );
  expect(linked).toMatchObject({source: 'counter_linked', status: 'active'});
  world.setTime('2027-03-01T17:20:00Z');
  const gate = await addGate(world, linked.facility.id);
  expect(await gate.scan(await tokenOf(member))).toMatchObject({
    result: 'granted',
  });
});

test('seats are counted across the portions of a long list', async () => {
  const office = await stockedOffice(world);
  await world.query('update slots set capacity = 5001');
  const rows = Array.from({length: 5002}, (_, n) => onSaturday(`Ali ${n}`));
  expect(problemsOf(await office.members(fileOf(...rows), 'preview'))).toEqual([
    '5003 Créneaux slot_full',
  ]);
});

test('a reference that is taken is drawn again', async () => {
  const office = await stockedOffice(world);
  for (const name of ['Ali', 'Sara']) {
    drawReference.mockReturnValueOnce('REG-22222222');
    await office.members(fileOf(onSaturday(name)));
  }
  expect(
    await world.query('select reference from subscriptions order by 1'),
  ).toEqual([
    {reference: 'REG-22222222'},
    {reference: expect.stringMatching(/^REG-/)},
  ]);
});

test('importing twice adds nothing, even at the same moment', async () => {
  const office = await stockedOffice(world);
  const runs = await Promise.all(
    [1, 2, 3].map(() => office.members(sample('members'))),
  );

  expect(runs.map(run => talliesOf(run).members).sort()).toEqual([
    [0, 0, 3],
    [0, 0, 3],
    [3, 0, 0],
  ]);
  expect(await seatsTaken()).toEqual([2, 1, 1]);
  const lists = await Promise.all(
    runs.map(({id}) => ok(office.admin.get(`/staff/imports/${id}/references`))),
  );
  expect(new Set(lists).size).toBe(1);
});

test('nor after the counter has corrected a name or cancelled someone', async () => {
  const office = await stockedOffice(world);
  await office.members(sample('members'));
  await world.query(
    `update beneficiaries set search_name = 'inas fassi' where birth_date = '2015-04-03'`,
  );
  await world.query(
    `update subscriptions set status = 'cancelled' where price = 125050`,
  );

  expect(talliesOf(await office.members(sample('members'))).members).toEqual([
    0, 0, 3,
  ]);
  expect(await seatsTaken()).toEqual([1, 1, 0]);
});

test('the rows past a slot’s capacity are named, and nobody is saved', async () => {
  const office = await stockedOffice(world);
  await ok(orderSaturday());
  const run = await office.members(
    fileOf(onSaturday('Ali'), onSaturday('Sara'), onSaturday('Omar')),
  );

  expect(problemsOf(run)).toEqual([
    '3 Créneaux slot_full',
    '4 Créneaux slot_full',
  ]);
  expect(await storedMembers(world)).toEqual([]);

  await office.members(fileOf(onSaturday('Ali')));
  expect(await orderSaturday()).toMatchObject(refused(409, 'slots_full'));
});

test('a seat sold while the import is writing is not sold twice', async () => {
  const office = await stockedOffice(world);
  // Holds the import back after its check, without holding up the order.
  await world.query(`
    create function wait_here() returns trigger language plpgsql as
    'begin perform pg_advisory_xact_lock(7); return new; end';
    create trigger wait_here before insert on beneficiaries
    for each row when (new.account_id is null) execute function wait_here()`);
  const barrier = await world.server.get(Pool).connect();
  await barrier.query('select pg_advisory_lock(7)');
  const importing = office.members(
    fileOf(onSaturday('Ali'), onSaturday('Sara')),
  );
  const waiting = () =>
    barrier.query('select from pg_locks where objid = 7 and not granted');
  await expect
    .poll(async () => (await waiting()).rowCount, {timeout: 30_000})
    .toBe(1);

  await ok(orderSaturday());
  barrier.release(true);

  expect(problemsOf(await importing)).toEqual(['3 Créneaux slot_full']);
  expect(await seatsTaken()).toEqual([1, 0, 1]);
});

test('periods that follow each other are one person in one seat; ended ones take none', async () => {
  const office = await stockedOffice(world);
  const run = await office.members(
    fileOf(
      onSaturday('ALI', '2028-01-01'),
      onSaturday('Ali'),
      onSaturday('Ali'),
      onSaturday('Sara', '2026-02-20'),
    ),
  );

  expect(talliesOf(run).members).toEqual([3, 0, 1]);
  expect(await seatsTaken()).toEqual([1, 0, 1]);
  expect(
    await world.query(
      'select count(distinct chain_id)::int as chains, count(renewed_from_id)::int as renewals from subscriptions',
    ),
  ).toEqual([{chains: 2, renewals: 1}]);
});

test.each([
  ['2015-04-03', '2027-03-02', '2 Date de naissance future_date'],
  ['1958-01-09', '2020-01-09', '4 Date de naissance no_rate'],
  [', mercredi 17:30', '', '2 Créneaux wrong_slot_count'],
  ['mercredi 17:30', 'samedi 09:00', '2 Créneaux unknown_slot'],
  ['mercredi 17:30', 'lundi 17:30', '2 Créneaux slots_overlap'],
  ['2027-06-30', '2026-06-30', '3 Date de fin ends_before_start'],
  ['2027-06-30', '2027-07-31', '3 Nom complet already_subscribed'],
  ['2027-02-15', '2027-02-20', '2 Nom complet already_subscribed'],
  ['Mensuel', 'Annuel', '2 Créneaux slots_overlap'],
  ['Accès libre', 'Premium', '4 Formule unknown_plan'],
  ['0612345678', '6.12E+08', '2 Téléphone invalid_phone'],
  ['Inès El Fassi', '', '2 Nom complet required'],
  ['Inès', 'In\u0000ès', '2 Nom complet invalid'],
])('%s written as %j is refused', async (from, to, problem) => {
  const office = await stockedOffice(world);
  await office.members(sample('members'));
  const run = await office.members(sample('members').replace(from, to));
  expect(problemsOf(run)).toEqual([problem]);
});

test('a manager imports and reads for their own facility alone', async () => {
  const office = await stockedOffice(world);
  const manager = await addStaff(world, 'manager', (await offerOf(world)).id);
  const attempt = await importAs(world, manager, 'members', sample('members'));
  const own = await importAs(
    world,
    manager,
    'members',
    fileOf(onSaturday('Ali')),
  );
  const {id} = await office.members(sample('members'));

  expect(problemsOf(attempt)).toEqual(['4 Centre not_your_facility']);
  expect(await ok(manager.get('/staff/imports'))).toEqual([own]);
  for (const path of [id, `${id}/references`, `${attempt.id}/references`]) {
    expect(await manager.get(`/staff/imports/${path}`)).toMatchObject(
      refused(404, 'not_found'),
    );
  }
});
