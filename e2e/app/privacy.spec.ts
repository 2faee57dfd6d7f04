import {familyHolder} from '@douz/dev/sample/logins';
import {expect} from '@playwright/test';
import {scanScreen} from '../harness/qr';
import {fillSignIn, signInWithLock} from './support/account';
import {openCard} from './support/gate';
import {test} from './support/test';

test('the lock hides an open card after 5 minutes away, and not before', async ({
  app,
  page,
  parent,
}) => {
  await parent.subscribe();
  await signInWithLock(app, parent);
  await app.phone.leaveAppFor(4);
  await openCard(app, parent);

  await app.phone.leaveAppFor(5);
  await app.phone.answer('Cancel');

  await app.see('lock.title');
  await expect(scanScreen(page)).rejects.toThrow('No QR code');
  expect(await page.locator('body').innerText()).not.toContain(parent.fullName);
  expect(await page.locator('body').ariaSnapshot()).not.toContain(
    parent.fullName,
  );

  await app.tap('lock.unlock');
  await app.phone.answer('Right face');
  await expect(app.accessCode(parent)).toBeVisible();
});

test('a link that launches the app waits behind the lock', async ({
  app,
  page,
  parent,
}) => {
  const [{beneficiaryId}] = await parent.subscribe();
  await signInWithLock(app, parent);

  await page.goto(`/?link=douz://cards/${beneficiaryId}`);

  await app.see('lock.title');
  await app.phone.answer('Wrong face');
  await app.see('lock.failed');
  expect(await page.content()).not.toContain(parent.fullName);

  await app.tap('lock.unlock');
  await app.phone.answer('Right face');
  await expect(app.accessCode(parent)).toBeVisible();
});

test('after three failures only the password unlocks, offline too', async ({
  app,
  parent,
}) => {
  await signInWithLock(app, parent);
  await app.phone.hasSaved('keychain.verifier');
  await app.phone.set({airplaneMode: true});
  await app.restart();

  await app.phone.answer('Wrong face');
  await app.tap('lock.unlock');
  await app.phone.answer('Wrong face');
  await app.restart();
  await app.phone.answer('Wrong face');
  await app.see('lock.password.afterFailures');

  await app.field('fields.password').fill('not the password');
  await app.tap('lock.unlock');
  await app.see('errors.wrong_password');
  await app.field('fields.password').fill(parent.password);
  await app.tap('lock.unlock');
  await expect(app.home).toBeVisible();
});

test('a phone with no biometrics has no switch for them', async ({
  app,
  page,
}) => {
  await app.signInAs(familyHolder);
  await app.goTo('Profile');
  await app.see('profile.settings');
  await expect(page.getByRole('switch')).toBeHidden();
});

test('a link to another family’s registration shows nothing, signed out or in', async ({
  app,
  page,
  parent,
  neighbour,
}) => {
  const [{id, reference}] = await neighbour.subscribe();

  await page.goto(`/?link=douz://registrations/${id}`);
  await app.tap('auth.signIn.title');
  await fillSignIn(app, parent);

  await app.see('registrations.missing.title');
  expect(await page.content()).not.toContain(reference);
});

test('a 401 signs out, and leaves nothing of the family on the phone', async ({
  app,
  parent,
  watchdog,
}) => {
  await parent.subscribe();
  await app.signInAs(parent);
  await openCard(app, parent);
  expect(await app.phone.storage()).toContain(parent.fullName);

  watchdog.expectRefusal(401, '/');
  await parent.endOtherSessions();
  await app.phone.leaveAppFor(1);

  await app.see('auth.welcome.expired');
  await expect.poll(app.phone.storage).not.toContain(parent.fullName);
  await expect.poll(app.phone.storage).not.toContain('keychain');
});
