import {readClock} from '@douz/dev/backstage/time';
import {unlinkedRegistration} from '@douz/dev/sample/logins';
import {MINUTE, SECOND} from '@douz/domain/rules/time';
import {expect} from '@playwright/test';
import {words} from '../../harness/finder';
import {fillLink, fillSignIn, signInWithLock} from '../support/account';
import {openCard, passGate, SESSION} from '../support/gate';
import {test} from '../support/test';
import {payByCard} from '../support/wizard';

test('8. Valid on-site reference with the matching birth date → Link → the registration appears under Registrations with source counter_linked', async ({
  app,
  parent,
}) => {
  const {reference, fullName} = unlinkedRegistration;
  await app.signInAs(parent);

  await app.tap('link.title');
  await fillLink(app, unlinkedRegistration);
  await app.seeFact('registrations.source', 'Linked from the counter');
  await app.back();

  await app.goTo('Registrations');
  await expect(
    app.button(words(fullName, 'Linked from the counter')),
  ).toBeVisible();
  expect(await parent.subscriptions()).toMatchObject([
    {reference, source: 'counter_linked'},
  ]);
});

test('9. Active card cached, airplane mode on → open the card → the QR still displays for up to 10 minutes, then the refresh message appears', async ({
  app,
  parent,
  backstage,
}) => {
  await parent.subscribe();
  await app.phone.waitUntil(SESSION);
  await app.signInAs(parent);
  await app.phone.hasSaved('keychain.passes', 'subscriptions');

  await app.phone.set({airplaneMode: true});
  const {now: cutOff} = await readClock(backstage);
  await openCard(app, parent);
  await app.see(words('Offline'));

  await app.phone.waitUntil(SESSION + 9 * MINUTE + 15 * SECOND);
  await app.see('cards.offlineFor', {count: 1});
  expect(await passGate(app, backstage)).toEqual({result: 'granted'});

  await app.phone.waitUntil(cutOff + 10 * MINUTE);
  await app.see(words('Connect to refresh your card'));
  await expect(app.accessCode(parent)).toBeHidden();

  await app.phone.set({airplaneMode: false});
  await expect(app.accessCode(parent)).toBeVisible();
});

test('10. Subscription ending in 10 days → open it → Renew is enabled; after payment the new startDate = old endDate + 1 day', async ({
  app,
  parent,
}) => {
  const [old] = await parent.subscribe('2027-02-21');
  await app.signInAs(parent);

  await app.tap(words('10 days remaining'));
  await app.seeFact('registrations.end', '20 March 2027');
  await expect(app.button(words('Renew'))).toBeEnabled();
  await app.tap(words('Renew'));
  await payByCard(app, 200);

  await app.tap('payment.success.registrations');
  await app.tap(words('Starts on 21 Mar'));
  await app.seeFact('registrations.start', '21 March 2027');
  expect(await parent.subscriptions()).toContainEqual(
    expect.objectContaining({
      renewedFromId: old.id,
      status: 'active',
      startDate: '2027-03-21',
    }),
  );
});

test('11. Biometric unlock enabled → background the app for 6 minutes and reopen → the biometric prompt appears before Home', async ({
  app,
  parent,
}) => {
  await signInWithLock(app, parent);

  await app.phone.leaveAppFor(6);

  await expect(app.phone.prompt).toHaveAccessibleName('Biometric check');
  await expect(app.home).toBeHidden();
  await app.phone.answer('Right face');
  await expect(app.home).toBeVisible();
});

test('12. Account with no pending orders → delete the account → the user is signed out and signing in again fails', async ({
  app,
  parent,
  watchdog,
}) => {
  await app.signInAs(parent);

  await app.goTo('Profile');
  await app.tap('profile.deletion.title');
  await app.tap('common.continue');
  await app.field(words('Type DELETE to confirm')).fill('DELETE');
  await app.tap('common.continue');
  await app.field('fields.password').fill(parent.password);
  await app.tap('profile.deletion.confirm');
  await app.see('auth.welcome.deleted');

  watchdog.expectRefusal(401, '/auth/login');
  await app.tap('auth.signIn.title');
  await fillSignIn(app, parent);
  await app.see('errors.wrong_credentials');
  expect(await app.phone.storage()).not.toContain(parent.fullName);
});
