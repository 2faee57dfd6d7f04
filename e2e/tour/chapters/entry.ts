import {fillSignIn, fillSignUp} from '../../app/support/account';
import {newcomer} from '../../app/support/people';
import type {Tour} from '../chapter';

export async function signUp({app, show}: Tour) {
  await show('welcome', 'auth.welcome.title');
  await app.tap('auth.createAccount');
  await show('form', 'auth.signUp.lead');

  for (const page of ['terms', 'privacy']) {
    await app.tap(`legal.${page}.title`);
    await show(page, `legal.${page}.lead`);
    await app.back();
  }

  await app.field('fields.email').fill('nadia@');
  await app.tap('common.continue');
  await show('mistakes', 'fields.problems.invalid_email');
  await app.back();
  await show('discard', 'common.leave.message');
  await app.tap('common.leave.stay');

  await fillSignUp(app, newcomer());
  await show('code', 'auth.code.title');
  await app.phone.leaveAppFor(2);
  await app.field('fields.code').fill('123');
  await app.tap('auth.code.confirm');
  await show('code-too-short', 'fields.problems.invalid_code');
}

export async function signIn({app, show, parent, watchdog}: Tour) {
  await app.tap('auth.signIn.title');
  await show('form', 'auth.signIn.lead');

  watchdog.expectRefusal(401, '/auth/login');
  await fillSignIn(app, {...parent, password: 'not the password'});
  await show('refused', 'errors.wrong_credentials');

  await app.tap('auth.signIn.byCode');
  await show('by-code', 'auth.ask.signIn.lead');
  await app.back();

  await app.tap('auth.signIn.forgot');
  await show('forgotten', 'auth.ask.reset.lead');
  await app.tap('auth.ask.send');
  await show('new-password', 'auth.reset.submit');
}
