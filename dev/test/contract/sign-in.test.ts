import {challengeSchema, signedInSchema} from '@douz/domain/contracts/auth';
import {expect, test} from 'vitest';
import {awaitCode} from '../../src/backstage/codes';
import {read, refusal} from '../support/answers';
import {onEachBackend} from '../support/backends';
import {newDetails, newFamily} from '../support/families';

onEachBackend(backend => {
  const logIn = (identifier, password) =>
    backend.http.post('/auth/login', {identifier, password});
  const verify = answer => backend.http.post('/auth/otp/verify', answer);
  const askCode = identifier =>
    awaitCode(backend, identifier, () =>
      backend.http.post('/auth/otp', {identifier}),
    );

  test('a password signs in with either contact, however it is typed', async () => {
    const {email, phone, password} = (await newFamily(backend)).details;

    for (const typed of [
      ` ${email.toUpperCase()} `,
      phone.replace('+212', '0'),
    ]) {
      const {account} = await read(signedInSchema, logIn(typed, password));
      expect(account).toMatchObject({email, phone, phoneConfirmed: false});
    }
    expect(await refusal(logIn(email, 'another'))).toMatchObject({
      status: 401,
      code: 'wrong_credentials',
    });
  });

  test('sign-up names a bad field, and refuses a minor', async () => {
    const signUp = change =>
      refusal(backend.http.post('/auth/signup', {...newDetails(), ...change}));

    expect(await signUp({email: 'nobody'})).toMatchObject({
      status: 400,
      fields: [{field: 'email', problem: 'invalid_email'}],
    });
    expect(await signUp({birthDate: '2009-03-02'})).toMatchObject({
      status: 422,
      code: 'under_age',
    });
  });

  test('a code signs in once, within five minutes', async () => {
    const {email} = (await newFamily(backend)).details;
    const answer = await askCode(email);
    expect((await verify(answer)).data.account.email).toBe(email);
    expect(await refusal(verify(answer))).toMatchObject({
      status: 422,
      code: 'wrong_code',
      field: 'code',
    });

    const late = await askCode(email);
    await backend.goTo('2027-03-01T10:06:00Z');
    expect(await refusal(verify(late))).toMatchObject({code: 'wrong_code'});
  });

  test('a code sent again replaces the first', async () => {
    const details = newDetails();
    const send = (path, body) =>
      awaitCode(backend, details.email, () => backend.http.post(path, body));
    const first = await send('/auth/signup', details);
    const second = await send('/auth/otp/resend', {
      challengeId: first.challengeId,
    });

    expect(await refusal(verify(first))).toMatchObject({code: 'wrong_code'});
    expect((await verify(second)).data.account.email).toBe(details.email);
  });

  test('an unknown contact gets the usual answer and no code', async () => {
    const {email} = newDetails();
    await read(
      challengeSchema,
      backend.http.post('/auth/otp', {identifier: email}),
    );

    expect((await backend.inbox()).filter(({to}) => to === email)).toEqual([]);
  });

  test('a reset changes the password and ends the other sessions', async () => {
    const {http, details} = await newFamily(backend);
    const password = 'a brand new secret';
    await backend.http.post('/auth/password-reset', {
      ...(await askCode(details.email)),
      password,
    });

    expect((await logIn(details.email, password)).status).toBe(200);
    expect(await refusal(http.get('/account'))).toMatchObject({status: 401});
  });

  test('signing out ends the session', async () => {
    const {http} = await newFamily(backend);

    expect((await http.delete('/session')).status).toBe(204);
    expect(await refusal(http.get('/subscriptions'))).toMatchObject({
      status: 401,
      code: 'unauthenticated',
    });
  });
});
