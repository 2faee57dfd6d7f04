import {expect, test} from 'vitest';
import {recordAudit} from '../../../src/staff/audit/record-audit';
import {addStaff} from '../../support/callers';
import {ok, refused} from '../../support/client';
import {startWorld} from '../../support/world';
import {addManager, invite} from '../team/colleagues';

const world = startWorld();

const read = (reader, query = {}) =>
  ok(reader.get(`/staff/audit?${new URLSearchParams(query)}`));
const labelsIn = ({entries}) => entries.map(({label}) => label);

function record(by, label, values = {}) {
  const {facilityId} = by;
  return world.db.transaction(tx =>
    recordAudit(tx, {
      by,
      at: world.clock.now(),
      action: 'staff_changed',
      facilityId,
      label,
      ...values,
    }),
  );
}

test('each change to staff is logged with who and when, and a refused one is not', async () => {
  const manager = await addManager(world);
  const person = await ok(invite(manager));
  await invite(manager, {email: person.email});
  world.setTime('2027-03-01T11:30:00Z');
  await ok(manager.put(`/staff/team/${person.id}`, {...person, role: 'guard'}));
  for (const action of ['reset', 'disable', 'enable']) {
    await ok(manager.post(`/staff/team/${person.id}/${action}`));
  }

  const {entries} = await read(manager);
  expect(entries.map(({action}) => action)).toEqual([
    'staff_enabled',
    'staff_disabled',
    'staff_reset',
    'staff_changed',
    'staff_invited',
  ]);
  expect(entries[3]).toMatchObject({
    at: '2027-03-01T11:30:00.000Z',
    author: {id: manager.id, fullName: manager.fullName},
    subjectId: person.id,
    label: 'Samira Kettani',
    role: 'guard',
    facilityNames: {fr: 'Piscine Al Amal'},
  });
});

test("a manager reads their own facility's entries only", async () => {
  const [manager, other] = [await addManager(world), await addManager(world)];
  const admin = await addStaff(world, 'admin');
  await record(manager, 'here');
  await record(other, 'there');
  await record(admin, 'everywhere');

  expect(labelsIn(await read(manager))).toEqual(['here']);
  expect(
    await manager.get(`/staff/audit?facilityId=${other.facilityId}`),
  ).toMatchObject(refused(404, 'not_found'));
  expect(labelsIn(await read(admin)).slice(0, 3)).toEqual([
    'everywhere',
    'there',
    'here',
  ]);
  expect(labelsIn(await read(admin, {facilityId: other.facilityId}))).toEqual([
    'there',
  ]);
});

test("entries are filtered by topic, author and days on Morocco's clock", async () => {
  const manager = await addManager(world);
  const cashier = await addStaff(world, 'cashier', manager.facilityId);
  // Morocco was an hour ahead of UTC then.
  await record(manager, 'late', {at: Date.parse('2026-06-01T22:59:59Z')});
  await record(manager, 'early', {at: Date.parse('2026-06-01T23:00:00Z')});
  await record(cashier, 'refund', {action: 'payment_returned'});

  expect(labelsIn(await read(manager, {topic: 'money'}))).toEqual(['refund']);
  expect(labelsIn(await read(manager, {staffId: manager.id}))).toEqual([
    'early',
    'late',
  ]);
  expect(labelsIn(await read(manager, {endDate: '2026-06-01'}))).toEqual([
    'late',
  ]);
  expect(
    labelsIn(
      await read(manager, {startDate: '2026-06-02', endDate: '2026-06-02'}),
    ),
  ).toEqual(['early']);
});

test('pages neither skip nor repeat while entries are added', async () => {
  const manager = await addManager(world);
  const labels = Array.from({length: 30}, (_, index) => `entry ${index}`);
  for (const label of labels) {
    await record(manager, label);
  }

  const first = await read(manager);
  await record(manager, 'meanwhile');
  const second = await read(manager, {before: first.next});

  expect([first, second].flatMap(labelsIn)).toEqual(labels.reverse());
  expect(second.next).toBeNull();
});

test('the database refuses to alter or remove an entry', async () => {
  await record(await addManager(world), 'kept');

  await expect(
    world.query(`update audit_entries set facts = '{}'`),
  ).rejects.toThrow('never change');
  await expect(world.query('delete from audit_entries')).rejects.toThrow(
    'never change',
  );
});
