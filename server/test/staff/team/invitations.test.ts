import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {addStaff} from '../../support/callers';
import {ok, refused} from '../../support/client';
import {mailsTo} from '../../support/inbox';
import {startWorld} from '../../support/world';
import {
  accept,
  addManager,
  invite,
  lastSecretSentTo,
  secretIn,
} from './colleagues';

const world = startWorld();
const readLink = secret => world.anyone.post('/staff/password/link', {secret});

async function invitation() {
  const manager = await addManager(world);
  const person = await ok(invite(manager));
  return {manager, person, secret: await lastSecretSentTo(world, person.email)};
}

test("an invitation is mailed in the colleague's language", async () => {
  const {email, status} = await ok(
    invite(await addManager(world), {
      fullName: 'سميرة الكتاني',
      language: 'ar',
    }),
  );
  const [mail] = await mailsTo(world, email);

  expect(status).toBe('invited');
  expect(mail.text).toContain('مرحبًا سميرة الكتاني');
  expect(mail.text).toContain(`${world.url}/console/set-password#`);
  expect(await ok(readLink(secretIn(mail.text)))).toEqual({
    fullName: 'سميرة الكتاني',
    email,
    language: 'ar',
  });
});

test('a link works once, even when opened twice at the same time', async () => {
  const {secret} = await invitation();
  const answers = await Promise.all([
    accept(world, secret),
    accept(world, secret, 'another password'),
  ]);

  expect(answers.map(({status}) => status).sort()).toEqual([200, 422]);
});

test('a short password is refused, and the link still works', async () => {
  const {secret} = await invitation();

  expect(await accept(world, secret, 'short')).toMatchObject(
    refused(400, 'invalid_input', {field: 'password'}),
  );
  expect((await accept(world, secret)).status).toBe(200);
});

test('an invitation lasts three days', async () => {
  const {secret} = await invitation();

  world.setTime('2027-03-04T09:59:59Z');
  expect((await readLink(secret)).status).toBe(200);
  world.setTime('2027-03-04T10:00:00Z');
  expect(await accept(world, secret)).toMatchObject(
    refused(422, 'link_expired'),
  );
});

test('disabling withdraws an invitation, and enabling sends another', async () => {
  const {manager, person, secret} = await invitation();
  await ok(manager.post(`/staff/team/${person.id}/disable`));
  await ok(manager.post(`/staff/team/${person.id}/enable`));

  expect(await accept(world, secret)).toMatchObject(
    refused(422, 'link_expired'),
  );
  expect(
    (await accept(world, await lastSecretSentTo(world, person.email))).status,
  ).toBe(200);
});

test('an address is used once, whatever its case', async () => {
  const {manager, person} = await invitation();

  expect(
    await invite(manager, {email: person.email.toUpperCase()}),
  ).toMatchObject(refused(422, 'staff_email_taken', {field: 'email'}));
  expect(await mailsTo(world, person.email)).toHaveLength(1);
});

test('everyone but an administrator is bound to a real facility', async () => {
  const admin = await addStaff(world, 'admin');
  const {facilityId} = await addManager(world);

  expect(await invite(admin)).toMatchObject(
    refused(400, 'invalid_input', {field: 'facilityId'}),
  );
  expect(await invite(admin, {facilityId: randomUUID()})).toMatchObject(
    refused(404, 'not_found'),
  );
  expect(await ok(invite(admin, {role: 'admin', facilityId}))).toMatchObject({
    facilityId: null,
  });
});
