import {expect, test} from 'vitest';
import {addStaff} from '../../support/callers';
import {addFacility} from '../../support/catalogue';
import {ok, refused} from '../../support/client';
import {startWorld} from '../../support/world';
import {
  accept,
  addManager,
  hire,
  invite,
  isSignedIn,
  lastSecretSentTo,
  signIn,
} from './colleagues';

const world = startWorld();

async function workplace() {
  const manager = await addManager(world);
  const cashier = await hire(world, manager);
  const path = `/staff/team/${cashier.id}`;
  const change = (values, by = manager) =>
    by.put(path, {...cashier.details, ...values});
  return {manager, cashier, path, change};
}

test('disabling ends sessions at once, and enabling does not revive them', async () => {
  const {manager, cashier, path} = await workplace();

  expect(await ok(manager.post(`${path}/disable`))).toMatchObject({
    status: 'disabled',
  });
  expect(await isSignedIn(cashier)).toBe(false);
  expect(await signIn(world, cashier)).toMatchObject(
    refused(401, 'wrong_credentials'),
  );
  expect(await manager.post(`${path}/reset`)).toMatchObject(
    refused(422, 'staff_is_disabled'),
  );

  await ok(manager.post(`${path}/enable`));
  expect(await isSignedIn(cashier)).toBe(false);
  expect((await signIn(world, cashier)).status).toBe(200);
});

test('a reset takes the password away and mails a link', async () => {
  const {manager, cashier, path} = await workplace();
  await ok(manager.post(`${path}/reset`));

  expect(await isSignedIn(cashier)).toBe(false);
  expect((await signIn(world, cashier)).status).toBe(401);
  expect(
    (await accept(world, await lastSecretSentTo(world, cashier.email))).status,
  ).toBe(200);
});

test('a new name keeps the session, and a new role ends it', async () => {
  const {cashier, change} = await workplace();

  await ok(change({fullName: 'Samira El Kettani'}));
  expect(await isSignedIn(cashier)).toBe(true);

  await ok(change({role: 'guard'}));
  expect(await isSignedIn(cashier)).toBe(false);
  expect((await ok(signIn(world, cashier))).staff.role).toBe('guard');
});

test('only an administrator moves someone to another facility', async () => {
  const {cashier, change} = await workplace();
  const facilityId = (await addFacility(world)).id;

  expect(await change({facilityId})).toMatchObject(refused(404, 'not_found'));
  expect(
    await ok(change({facilityId}, await addStaff(world, 'admin'))),
  ).toMatchObject({facilityId});
  expect(await isSignedIn(cashier)).toBe(false);
});

test('correcting an address shuts out whoever accepted at the wrong one', async () => {
  const {cashier: stranger, change} = await workplace();
  const email = 'right@example.com';

  expect(await ok(change({email}))).toMatchObject({status: 'invited'});
  expect(await isSignedIn(stranger)).toBe(false);
  expect((await signIn(world, {email})).status).toBe(401);
  expect(
    (await accept(world, await lastSecretSentTo(world, email))).status,
  ).toBe(200);
});

test('a manager gives no role above cashier and guard', async () => {
  const {manager, change} = await workplace();

  for (const role of ['manager', 'admin']) {
    expect(await invite(manager, {role})).toMatchObject(
      refused(403, 'forbidden'),
    );
    expect(await change({role})).toMatchObject(refused(403, 'forbidden'));
  }
});

test.each(['reset', 'disable', 'enable'])(
  "a manager cannot %s a peer, an administrator or another facility's staff",
  async action => {
    const manager = await addManager(world);
    const others = [
      await addStaff(world, 'manager', manager.facilityId),
      await addStaff(world, 'admin'),
      await addStaff(world, 'guard', (await addFacility(world)).id),
    ];
    const answers = await Promise.all(
      others.map(({id}) => manager.post(`/staff/team/${id}/${action}`)),
    );

    expect(answers.map(({status}) => status)).toEqual([403, 403, 404]);
    expect(await Promise.all(others.map(isSignedIn))).toEqual([
      true,
      true,
      true,
    ]);
  },
);

test("a manager lists their own facility's staff, and a cashier nobody", async () => {
  const {manager, cashier} = await workplace();
  await addManager(world);

  const listed = await ok(manager.get('/staff/team'));
  expect(listed.map(({id}) => id).sort()).toEqual(
    [manager.id, cashier.id].sort(),
  );
  expect(await cashier.get('/staff/team')).toMatchObject(
    refused(403, 'forbidden'),
  );
});
