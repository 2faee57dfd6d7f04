import {expect, test} from 'vitest';
import {ok, refused} from '../../support/client';
import {mailsTo} from '../../support/inbox';
import {startWorld} from '../../support/world';
import {
  accept,
  addManager,
  hire,
  invite,
  isSignedIn,
  lastSecretSentTo,
  PASSWORD,
  signedIn,
  signIn,
} from './colleagues';

const world = startWorld();
const addCashier = async () => hire(world, await addManager(world));
const forget = ({email}) =>
  world.anyone.post('/staff/password/forgotten', {email});

test('an e-mail address signs in whatever its case and outer spaces', async () => {
  const cashier = await addCashier();
  const again = await signedIn(
    world,
    signIn(world, {email: ` ${cashier.email.toUpperCase()} `}),
  );

  expect(await ok(again.get('/staff/me'))).toEqual({
    id: cashier.id,
    fullName: 'Samira Kettani',
    email: cashier.email,
    role: 'cashier',
    facilityId: cashier.facilityId,
    language: 'fr',
    status: 'active',
  });
  expect(await ok(again.get('/staff/workplaces'))).toMatchObject([
    {id: cashier.facilityId, archived: false},
  ]);
});

test('a wrong password, a stranger and an unaccepted invitation get one answer', async () => {
  const invited = await ok(invite(await addManager(world)));
  const wrong = await signIn(world, await addCashier(), 'not the password');

  expect(wrong).toMatchObject(refused(401, 'wrong_credentials'));
  expect((await signIn(world, {email: 'nobody@example.com'})).body).toEqual(
    wrong.body,
  );
  expect((await signIn(world, invited)).body).toEqual(wrong.body);
});

test('ten wrong passwords stop the right one for a quarter of an hour', async () => {
  const cashier = await addCashier();
  for (let guess = 0; guess < 10; guess++) {
    expect((await signIn(world, cashier, `guess ${guess}`)).status).toBe(401);
  }
  expect(await signIn(world, cashier)).toMatchObject(
    refused(429, 'rate_limited', {retryAfterSeconds: 900}),
  );

  world.setTime('2027-03-01T10:15:00Z');
  expect((await signIn(world, cashier)).status).toBe(200);
});

test('signing out ends that session alone, and twelve idle hours end any', async () => {
  const atDesk = await addCashier();
  const onPhone = await signedIn(world, signIn(world, atDesk));

  await ok(atDesk.delete('/staff/session'));
  expect(await isSignedIn(atDesk)).toBe(false);
  expect(await isSignedIn(onPhone)).toBe(true);

  world.setTime('2027-03-01T22:00:00Z');
  expect(await isSignedIn(onPhone)).toBe(false);
});

test('a new password needs the old one, and ends the other sessions', async () => {
  const atDesk = await addCashier();
  const onPhone = await signedIn(world, signIn(world, atDesk));
  const change = currentPassword =>
    atDesk.post('/staff/me/password', {
      currentPassword,
      password: 'a newer password',
    });

  expect(await change('a guess')).toMatchObject(refused(403, 'wrong_password'));
  await ok(change(PASSWORD));

  expect(await isSignedIn(atDesk)).toBe(true);
  expect(await isSignedIn(onPhone)).toBe(false);
  expect((await signIn(world, atDesk)).status).toBe(401);
  expect((await signIn(world, atDesk, 'a newer password')).status).toBe(200);
});

test('staff change their own language, and not their own role', async () => {
  const cashier = await addCashier();

  expect(await ok(cashier.patch('/staff/me', {language: 'ar'}))).toMatchObject({
    language: 'ar',
  });
  expect(
    await cashier.patch('/staff/me', {language: 'en', role: 'admin'}),
  ).toMatchObject(refused(400, 'invalid_input', {field: 'role'}));
});

test('a forgotten password works until the link is used', async () => {
  const cashier = await addCashier();
  await ok(forget(cashier));
  const secret = await lastSecretSentTo(world, cashier.email);
  expect((await signIn(world, cashier)).status).toBe(200);

  await ok(accept(world, secret, 'a newer password'));

  expect(await isSignedIn(cashier)).toBe(false);
  expect((await signIn(world, cashier)).status).toBe(401);
});

test('the link for a forgotten password lasts an hour', async () => {
  const cashier = await addCashier();
  await ok(forget(cashier));
  const secret = await lastSecretSentTo(world, cashier.email);

  world.setTime('2027-03-01T11:00:00Z');
  expect(await accept(world, secret)).toMatchObject(
    refused(422, 'link_expired'),
  );
});

test('asking for a link shows nothing of a stranger, and is limited', async () => {
  const stranger = {email: 'stranger@example.com'};
  const answers = await Promise.all(
    Array.from({length: 5}, () => forget(stranger)),
  );

  expect(answers.map(({status}) => status)).toEqual(Array(5).fill(204));
  expect(await forget(stranger)).toMatchObject(refused(429, 'rate_limited'));
  expect(await mailsTo(world, stranger.email)).toEqual([]);
});
