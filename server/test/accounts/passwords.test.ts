import {DAY} from '@douz/domain/rules/time';
import {expect, test} from 'vitest';
import {clientOf, ok, refused} from '../support/client';
import {runSchedule} from '../support/inbox';
import {tablesHolding} from '../support/tables';
import {startWorld} from '../support/world';
import {askCode, logIn, newEmail, newPhone, signUp} from './holders';

const world = startWorld();

async function secondPhoneOf(holder) {
  const {token} = await ok(logIn(world, holder.email, holder.password));
  return clientOf(world.url, token);
}

test('a password signs in with either contact, however it is written', async () => {
  const holder = await signUp(world, {
    email: 'amina@example.com',
    phone: '0612345678',
  });
  for (const identifier of [
    ' Amina@Example.COM ',
    '06 12 34 56 78',
    '+212612345678',
    '00212612345678',
    '٠٦١٢٣٤٥٦٧٨',
  ]) {
    const {account} = await ok(logIn(world, identifier, holder.password));
    expect(account.id).toBe(holder.id);
  }
});

test('an accented password works from any keyboard', async () => {
  const {email} = await signUp(world, {password: 'été à Fès'.normalize('NFC')});
  expect((await logIn(world, email, 'été à Fès'.normalize('NFD'))).status).toBe(
    200,
  );
});

test('a mistyped phone number blocks no one and lets no stranger in', async () => {
  const phone = newPhone();
  const careless = await signUp(world, {phone, password: 'the first password'});
  const owner = await signUp(world, {phone, password: 'the second password'});
  for (const {id, password} of [careless, owner]) {
    expect((await ok(logIn(world, phone, password))).account.id).toBe(id);
  }
});

test('a wrong password and an unknown contact get the same answer', async () => {
  const holder = await signUp(world);
  for (const identifier of [
    holder.email,
    holder.phone,
    newEmail(),
    newPhone(),
  ]) {
    const {status, body} = await logIn(world, identifier, 'not the password');
    expect({status, body}).toEqual({
      status: 401,
      body: {
        code: 'wrong_credentials',
        message: 'The sign-in details are not right.',
      },
    });
  }
});

test('ten wrong passwords close password sign-in for a while, and a code still works', async () => {
  const {email, password} = await signUp(world);
  const guesses = await Promise.all(
    Array.from({length: 14}, () => logIn(world, email, 'a guess')),
  );
  expect(guesses.filter(({status}) => status === 401)).toHaveLength(10);
  expect(await logIn(world, email, password)).toMatchObject(
    refused(429, 'rate_limited', {retryAfterSeconds: 900}),
  );
  expect(
    (await world.anyone.post('/auth/otp/verify', await askCode(world, email)))
      .status,
  ).toBe(200);

  world.setTime('2027-03-01T10:15:00Z');
  expect((await logIn(world, email, password)).status).toBe(200);
});

test('right passwords are not counted', async () => {
  const {email, password} = await signUp(world);
  for (let time = 0; time < 12; time += 1) {
    expect((await logIn(world, email, password)).status).toBe(200);
  }
});

test('a session lasts 180 days from its last use', async () => {
  const holder = await signUp(world);
  for (const [days, status] of [
    [179, 200],
    [179, 200],
    [180, 401],
  ]) {
    world.clock.advance(days * DAY);
    expect((await holder.get('/account')).status).toBe(status);
  }
  await runSchedule(world);
  expect(await tablesHolding(world, holder.id)).toEqual([
    'accounts',
    'beneficiaries',
  ]);
});

test('signing out ends that session alone', async () => {
  const holder = await signUp(world);
  const other = await secondPhoneOf(holder);
  expect((await holder.delete('/session')).status).toBe(204);
  expect(await holder.get('/account')).toMatchObject(
    refused(401, 'unauthenticated'),
  );
  expect((await other.get('/account')).status).toBe(200);
});

test('a wrong password at re-authentication is 403, and is limited too', async () => {
  const holder = await signUp(world);
  const check = password => holder.post('/account/password/check', {password});
  expect((await check(holder.password)).status).toBe(204);
  for (let time = 0; time < 10; time += 1) {
    expect(await check('a guess')).toMatchObject(
      refused(403, 'wrong_password', {field: 'password'}),
    );
  }
  expect((await check(holder.password)).status).toBe(429);
});

test('changing the password needs the old one, and ends the other sessions', async () => {
  const holder = await signUp(world);
  const other = await secondPhoneOf(holder);
  const change = currentPassword =>
    holder.post('/account/password', {
      currentPassword,
      password: 'a brand new password',
    });

  expect(await change('a guess')).toMatchObject(
    refused(403, 'wrong_password', {field: 'currentPassword'}),
  );
  expect((await change(holder.password)).status).toBe(204);

  expect((await holder.get('/account')).status).toBe(200);
  expect((await other.get('/account')).status).toBe(401);
  expect((await logIn(world, holder.email, holder.password)).status).toBe(401);
  expect(
    (await logIn(world, holder.email, 'a brand new password')).status,
  ).toBe(200);
});
