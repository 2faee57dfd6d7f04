import type {Backstage} from '@douz/dev/backstage/backstage';
import {codeIn} from '@douz/dev/backstage/codes';
import type {LinkRequest} from '@douz/domain/contracts/subscriptions';
import {found} from '@douz/domain/failures/refusal';
import {expect} from '@playwright/test';
import type {App, Login} from './app';
import type {Newcomer} from './people';

export async function fillSignUp(app: App, person: Newcomer) {
  await app.field('fields.fullName').fill(person.fullName);
  await app.field('fields.email').fill(person.email);
  await app.field('fields.phone').fill(person.phone);
  await app.pickBirthDate(person.birthDate);
  await app.field('fields.password').fill(person.password);
  await app.tap('common.continue');
}

export async function typeMailedCode(
  app: App,
  backstage: Backstage,
  email: string,
) {
  const mailedCode = async () =>
    codeIn((await backstage.inbox()).find(({to}) => to === email)?.text ?? '');
  await expect.poll(mailedCode).toBeDefined();
  await app.field('fields.code').pressSequentially(found(await mailedCode()));
}

export async function fillSignIn(app: App, {email, password}: Login) {
  await app.field('fields.identifier').fill(email);
  await app.field('fields.password').fill(password);
  await app.tap('auth.signIn.title');
}

export async function acceptLockOffer(app: App) {
  await app.tap('lock.offer.accept');
  await app.phone.answer('Right face');
  await expect(app.home).toBeVisible();
}

export async function signInWithLock(app: App, login: Login) {
  await app.phone.set({biometrics: 'faceId'});
  await app.tap('auth.signIn.title');
  await fillSignIn(app, login);
  await acceptLockOffer(app);
}

export async function fillLink(app: App, {reference, birthDate}: LinkRequest) {
  await app.field('registrations.reference').fill(reference);
  await app.pickBirthDate(birthDate);
  await app.tap('link.submit');
}
