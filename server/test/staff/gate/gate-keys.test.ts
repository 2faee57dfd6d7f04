import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {addStaff} from '../../support/callers';
import {clientOf, ok, refused} from '../../support/client';
import {addSubscriber, auditOf, openFacility} from '../../support/desk';
import {tokenOf} from '../../support/purchases';
import {startWorld} from '../../support/world';

const world = startWorld();

test('a key is shown once, opens by both protocols, and stops when revoked', async () => {
  const {plan, manager} = await openFacility(world, {slotsPerWeek: 0});
  const {key, vguangUrl, ...gate} = await ok(
    manager.post('/staff/gates', {name: ' Entrée  nord '}),
  );
  const newCard = async () => tokenOf(await addSubscriber(world, plan));
  const scan = async () =>
    clientOf(world.url, key).post('/gate/scans', {
      scanId: randomUUID(),
      token: await newCard(),
    });
  const read = async () =>
    ok(
      world.anyone.post(
        vguangUrl,
        `vgdecoderesult=${await newCard()}&&devicenumber=1`,
        {'content-type': 'text/html'},
      ),
    );

  expect(await ok(manager.get('/staff/gates'))).toEqual([gate]);
  expect(
    JSON.stringify(await world.query('select * from gates, audit_entries')),
  ).not.toContain(key);
  expect(await ok(scan())).toEqual({result: 'granted'});
  expect(await read()).toBe('code=0000');

  await Promise.all(
    [1, 2].map(() => ok(manager.post(`/staff/gates/${gate.id}/revoke`))),
  );
  expect((await scan()).status).toBe(401);
  expect(await read()).toBe('code=9999');
  await ok(manager.post('/staff/gates', {name: 'Sud'}));
  expect(await ok(manager.get('/staff/gates'))).toMatchObject([
    {name: 'Sud', revokedAt: null},
    {name: 'Entrée nord', revokedAt: '2027-03-01T10:00:00.000Z'},
  ]);
  expect(await auditOf(manager, 'gate')).toMatchObject([
    {action: 'gate_added', label: 'Entrée nord'},
    {action: 'gate_revoked', label: 'Entrée nord'},
    {action: 'gate_added', label: 'Sud'},
  ]);
});

test("a manager's keys stay within the facility, which must exist", async () => {
  const [here, {manager}] = [
    await openFacility(world),
    await openFacility(world),
  ];
  const admin = await addStaff(world, 'admin');
  const request = {name: 'Entrée', facilityId: here.facilityId};
  const {id} = await ok(admin.post('/staff/gates', request));
  for (const answer of [
    await manager.post('/staff/gates', request),
    await manager.get(`/staff/gates?facilityId=${here.facilityId}`),
    await manager.post(`/staff/gates/${id}/revoke`),
    await admin.post('/staff/gates', {...request, facilityId: randomUUID()}),
  ]) {
    expect(answer).toMatchObject(refused(404, 'not_found'));
  }
});
