import {expect, test} from 'vitest';
import {clientOf, ok, refused} from '../support/client';
import {
  jobsDone,
  lastCodeSentTo,
  mailsTo,
  retryJobs,
  runSchedule,
} from '../support/inbox';
import {tablesHolding} from '../support/tables';
import {startWorld} from '../support/world';
import {
  answerTo,
  applicant,
  askCode,
  logIn,
  mistyped,
  newEmail,
  signUp,
} from './holders';

const world = startWorld({LOG_LEVEL: 'error'});

const request = identifier => world.anyone.post('/auth/otp', {identifier});
const verify = answer => world.anyone.post('/auth/otp/verify', answer);
const resend = ({challengeId}) =>
  world.anyone.post('/auth/otp/resend', {challengeId});
const wrongCode = refused(422, 'wrong_code', {field: 'code'});

test('a code signs in once, even when sent twice at the same time', async () => {
  const answer = await askCode(world, (await signUp(world)).email);
  const answers = await Promise.all([verify(answer), verify(answer)]);
  expect(answers.map(({status}) => status).sort()).toEqual([200, 422]);
  expect(await verify(answer)).toMatchObject(wrongCode);
});

test('a code may be typed with spaces or in Arabic digits', async () => {
  const answer = await askCode(world, (await signUp(world)).email);
  const code = ` ${[...answer.code].map(digit => '٠١٢٣٤٥٦٧٨٩'[digit]).join(' ')} `;
  expect((await verify({...answer, code})).status).toBe(200);
});

test.each([
  ['10:04:59', 200],
  ['10:05:00', 422],
])(
  'a code sent at 10:00:00 and given at %s answers %i',
  async (time, status) => {
    const answer = await askCode(world, (await signUp(world)).email);
    world.setTime(`2027-03-01T${time}Z`);
    expect((await verify(answer)).status).toBe(status);
  },
);

test.each([
  [4, 200],
  [5, 422],
])(
  'after %i wrong tries at once, the right code answers %i',
  async (length, status) => {
    const answer = await askCode(world, (await signUp(world)).email);
    await Promise.all(Array.from({length}, () => verify(mistyped(answer))));
    expect((await verify(answer)).status).toBe(status);
  },
);

test('an unknown contact gets the same answers as a known one, and no message', async () => {
  const known = await askCode(world, (await signUp(world)).email);
  const email = newEmail();
  const unknown = await ok(request(email));

  expect(Object.keys(unknown)).toEqual(['challengeId']);
  expect((await verify({...unknown, code: '000000'})).body).toEqual(
    (await verify(mistyped(known))).body,
  );
  expect((await resend(unknown)).status).toBe(200);
  expect(await mailsTo(world, email)).toEqual([]);
});

test('an unconfirmed phone gets no code', async () => {
  const {phone} = await signUp(world);
  await ok(request(phone));
  expect(await mailsTo(world, phone)).toEqual([]);
});

test('resending replaces the code, and rescues a sign-up whose code has expired', async () => {
  const details = applicant();
  const first = await answerTo(
    world,
    world.anyone.post('/auth/signup', details),
    details.email,
  );
  const second = await answerTo(world, resend(first), details.email);
  expect(await verify(first)).toMatchObject(wrongCode);

  world.setTime('2027-03-01T10:20:00Z');
  const third = await answerTo(world, resend(second), details.email);
  expect((await ok(verify(third))).account.email).toBe(details.email);
});

test('an abandoned sign-up is forgotten after an hour', async () => {
  const details = applicant();
  const answer = await answerTo(
    world,
    world.anyone.post('/auth/signup', details),
    details.email,
  );
  world.setTime('2027-03-01T11:05:00Z');
  expect(await resend(answer)).toMatchObject(wrongCode);
  await runSchedule(world);
  expect(await tablesHolding(world, details.email)).toEqual([]);
});

test('a contact gets five codes in a quarter of an hour, and twenty in a day', async () => {
  const email = newEmail();
  for (const minute of ['00', '15', '30', '45']) {
    world.setTime(`2027-03-01T10:${minute}:00Z`);
    await Promise.all(Array.from({length: 5}, () => ok(request(email))));
    const sixth = await request(email.toUpperCase());
    expect(sixth).toMatchObject(refused(429, 'rate_limited'));
    expect(sixth.headers.get('retry-after')).toBe('900');
  }
  world.setTime('2027-03-01T23:00:00Z');
  expect(await request(email)).toMatchObject(
    refused(429, 'rate_limited', {retryAfterSeconds: 3600}),
  );
  expect((await request(newEmail())).status).toBe(200);
});

test('a code outlasts a mail outage, and is never readable in the database', async () => {
  const {email} = await signUp(world);
  world.inbox.setDown(true);
  const challenge = await ok(request(email));
  await jobsDone(world);
  expect(
    await world.query('select payload from graphile_worker._private_jobs'),
  ).toEqual([{payload: challenge}]);

  world.inbox.setDown(false);
  await retryJobs(world);
  const code = await lastCodeSentTo(world, email);
  const [row] = await world.query('select * from challenges where id = $1', [
    challenge.challengeId,
  ]);
  expect(row.code_hash).toMatch(/^[\w-]{43}$/);
  expect(Object.values(row)).not.toContain(code);
  expect((await verify({...challenge, code})).status).toBe(200);
});

test('a code that expired during a mail outage is not sent', async () => {
  const details = applicant();
  world.inbox.setDown(true);
  await ok(world.anyone.post('/auth/signup', details));
  await jobsDone(world);
  world.setTime('2027-03-01T10:05:00Z');
  world.inbox.setDown(false);
  await retryJobs(world);
  expect(await mailsTo(world, details.email)).toEqual([]);
});

test('a code resets the password and ends every other session', async () => {
  const holder = await signUp(world);
  const answer = await askCode(world, holder.email);
  const reset = given =>
    world.anyone.post('/auth/password-reset', {
      password: 'a brand new password',
      ...given,
    });

  expect(await reset(mistyped(answer))).toMatchObject(wrongCode);
  expect(await reset({...answer, password: 'short'})).toMatchObject(
    refused(400, 'invalid_input', {field: 'password'}),
  );
  const {token} = await ok(reset(answer));

  expect((await clientOf(world.url, token).get('/account')).status).toBe(200);
  expect((await holder.get('/account')).status).toBe(401);
  expect((await logIn(world, holder.email, holder.password)).status).toBe(401);
  expect(
    (await logIn(world, holder.email, 'a brand new password')).status,
  ).toBe(200);
  expect(await reset(answer)).toMatchObject(wrongCode);
});
