import {describe, expect, test} from 'vitest';
import {ok, refused} from '../support/client';
import {mailsTo} from '../support/inbox';
import {startWorld} from '../support/world';
import {
  answerTo,
  askCode,
  confirmContact,
  logIn,
  newEmail,
  newPhone,
  signUp,
} from './holders';

describe('with Kannel', () => {
  const world = startWorld();

  test('the e-mail changes only with the password and a code sent to the new address', async () => {
    const holder = await signUp(world);
    const email = newEmail();
    const sentToOld = await askCode(world, holder.email);

    expect(await holder.patch('/account', {email})).toMatchObject(
      refused(400, 'invalid_input', {field: 'email'}),
    );
    expect(
      await holder.post('/account/contact', {
        identifier: email,
        password: 'a guess',
      }),
    ).toMatchObject(refused(403, 'wrong_password'));
    expect(await ok(confirmContact(world, holder, email))).toMatchObject({
      email,
    });

    expect((await logIn(world, email, holder.password)).status).toBe(200);
    expect((await logIn(world, holder.email, holder.password)).status).toBe(
      401,
    );
    expect(
      (await world.anyone.post('/auth/otp/verify', sentToOld)).status,
    ).toBe(422);
  });

  test.each([
    ['en', 'Never share it.'],
    ['fr', 'Ne le partagez pas.'],
    ['ar', 'لا تشاركه مع أحد.'],
  ])(
    'a confirmed phone signs in by an SMS that arrives whole, in %s',
    async (language, ending) => {
      const holder = await signUp(world, {language});
      expect(
        await ok(confirmContact(world, holder, holder.phone)),
      ).toMatchObject({phoneConfirmed: true});

      const answer = await askCode(world, holder.phone);
      const {account} = await ok(world.anyone.post('/auth/otp/verify', answer));
      expect(account.id).toBe(holder.id);
      const {channel, text} = (await mailsTo(world, holder.phone)).at(-1);
      expect([channel, text.slice(-ending.length)]).toEqual(['sms', ending]);
    },
  );

  test('a phone stays confirmed until it is changed', async () => {
    const holder = await signUp(world);
    await ok(confirmContact(world, holder, holder.phone));
    const change = {phone: holder.phone, theme: 'dark', language: 'ar'};
    expect(await ok(holder.patch('/account', change))).toMatchObject({
      ...change,
      phoneConfirmed: true,
    });
    expect(await ok(holder.patch('/account', {}))).toMatchObject({
      ...change,
      phoneConfirmed: true,
    });
    expect(
      await ok(holder.patch('/account', {phone: newPhone()})),
    ).toMatchObject({phoneConfirmed: false});
  });

  test('only a confirmed contact is reserved, and only its reader is told so', async () => {
    const [first, second] = [await signUp(world), await signUp(world)];
    await ok(confirmContact(world, second, first.phone));
    for (const contact of [first.phone, second.email]) {
      expect(await confirmContact(world, first, contact)).toMatchObject(
        refused(422, 'contact_taken'),
      );
    }
  });

  test('a code for a new contact serves nothing else and nobody else', async () => {
    const [holder, other] = [await signUp(world), await signUp(world)];
    const request = holder.post('/account/contact', {
      identifier: other.email,
      password: holder.password,
    });
    const answer = await answerTo(world, request, other.email);
    for (const path of [
      '/account/contact/verify',
      '/auth/otp/verify',
      '/auth/password-reset',
    ]) {
      expect(
        await other.post(path, {...answer, password: 'a brand new password'}),
      ).toMatchObject(refused(422, 'wrong_code'));
    }
  });

  test('an account can have ten codes a day sent to new contacts, resent ones included', async () => {
    const holder = await signUp(world);
    const request = () =>
      holder.post('/account/contact', {
        identifier: newPhone(),
        password: holder.password,
      });
    for (let time = 0; time < 5; time += 1) {
      await ok(holder.post('/auth/otp/resend', await ok(request())));
    }
    expect(await request()).toMatchObject(refused(429, 'rate_limited'));
  });
});

describe('without Kannel', () => {
  const world = startWorld({
    KANNEL_URL: '',
    KANNEL_USERNAME: '',
    KANNEL_PASSWORD: '',
    KANNEL_FROM: '',
  });

  test('codes by SMS are reported as unavailable', async () => {
    expect((await ok(world.anyone.get('/network'))).channels).toEqual([
      'email',
    ]);
    expect(
      await world.anyone.post('/auth/otp', {identifier: newPhone()}),
    ).toMatchObject(refused(422, 'channel_unavailable', {field: 'identifier'}));
  });
});
