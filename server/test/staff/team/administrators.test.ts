import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {createAdministrator} from '../../../src/staff/team/create-administrator';
import {addFacility} from '../../support/catalogue';
import {ok, refused} from '../../support/client';
import {startWorld} from '../../support/world';
import {
  accept,
  hire,
  invite,
  isSignedIn,
  secretIn,
  signedIn,
  signIn,
} from './colleagues';

const world = startWorld();

beforeEach(() => world.query('update staff set disabled_at = created_at'));

const create = email =>
  createAdministrator(
    world.db,
    {fullName: 'Nadia Berrada', email},
    {now: world.clock.now(), publicUrl: world.url},
  );

async function firstAdmin(email = `${randomUUID()}@example.com`) {
  return signedIn(world, accept(world, secretIn(await create(email))));
}

test('the first administrator signs in by the link, and the log says how', async () => {
  const admin = await firstAdmin();
  const {entries} = await ok(admin.get('/staff/audit'));

  expect(admin.details).toMatchObject({role: 'admin', facilityId: null});
  expect(entries.slice(0, 2)).toMatchObject([
    {action: 'password_set', author: {id: admin.id}},
    {action: 'admin_created', author: null, label: 'Nadia Berrada'},
  ]);
});

test('a bad address is refused by name', async () => {
  await expect(create('nadia')).rejects.toThrow(
    'email: must be an e-mail address',
  );
});

test('making an administrator again lets a locked-out one back in', async () => {
  const admin = await firstAdmin();
  const link = await create(admin.email);

  expect(await isSignedIn(admin)).toBe(false);
  expect((await signIn(world, admin)).status).toBe(401);
  expect((await ok(accept(world, secretIn(link)))).staff.id).toBe(admin.id);
});

test('the last administrator stays until another has accepted', async () => {
  const admin = await firstAdmin();
  const path = `/staff/team/${admin.id}`;
  const demoted = {
    ...admin.details,
    role: 'manager',
    facilityId: (await addFacility(world)).id,
  };
  await ok(invite(admin, {role: 'admin'}));

  expect(await admin.post(`${path}/disable`)).toMatchObject(
    refused(422, 'last_admin'),
  );
  expect(await admin.put(path, demoted)).toMatchObject(
    refused(422, 'last_admin'),
  );

  await hire(world, admin, {role: 'admin'});
  expect(await ok(admin.put(path, demoted))).toMatchObject({role: 'manager'});
});

test('nobody takes away their own password', async () => {
  const admin = await firstAdmin();
  const path = `/staff/team/${admin.id}`;

  expect(await admin.post(`${path}/reset`)).toMatchObject(
    refused(422, 'own_account'),
  );
  expect(
    await admin.put(path, {...admin.details, email: 'typo@example.com'}),
  ).toMatchObject(refused(422, 'own_account'));
  expect(await isSignedIn(admin)).toBe(true);
});

test('of two administrators who disable each other at once, one stays', async () => {
  const first = await firstAdmin();
  const second = await hire(world, first, {role: 'admin'});

  await Promise.all([
    first.post(`/staff/team/${second.id}/disable`),
    second.post(`/staff/team/${first.id}/disable`),
  ]);

  expect((await Promise.all([first, second].map(isSignedIn))).sort()).toEqual([
    false,
    true,
  ]);
});
