import {HOUR} from '@douz/domain/rules/time';
import {expect} from '@playwright/test';
import {words} from '../harness/finder';
import {openCard, passGate, SESSION} from './support/gate';
import {neverAnswer} from './support/network';
import {pool} from './support/offers';
import {test} from './support/test';
import {openFacility} from './support/wizard';

test.beforeEach(async ({app, parent}) => {
  await parent.subscribe('2027-02-15');
  await app.phone.waitUntil(SESSION);
  await app.signInAs(parent);
  await app.phone.hasSaved(
    'keychain.passes',
    'subscriptions',
    'facilities',
    'invoices',
  );
});

test('a cold start with no network shows what was saved, and disables the rest', async ({
  app,
  parent,
  backstage,
}) => {
  await openFacility(app, pool);
  await expect(app.button('facilities.register')).toBeEnabled();
  await app.phone.set({airplaneMode: true, locationPermission: 'granted'});
  await app.restart();

  await app.see(words('Offline'));
  await app.see('renewal.offline');
  await expect(app.button('subscription.renew')).toBeDisabled();

  await openCard(app, parent);
  expect(await passGate(app, backstage)).toEqual({result: 'granted'});
  await app.back();

  await app.goTo('Facilities');
  await app.tap(words('Al Amal Pool'));
  await app.see(words('Monthly plan'));
  await app.see('wizard.offline');
  await expect(app.button('facilities.register')).toBeDisabled();
  await app.back();

  await app.goTo('Registrations');
  await app.tap('link.title');
  await app.see('link.offline');
  await expect(app.button('link.submit')).toBeDisabled();
  await app.back();

  await app.tap('invoices.title');
  await app.tap('invoices.kind.receipt');
  await app.seeFact('invoices.amount', '200 MAD');
  await app.see('invoices.offline');
});

test('a cold start waits on no request', async ({app, parent, backstage}) => {
  await neverAnswer(app, /./);
  await app.restart();

  await openCard(app, parent);
  expect(await passGate(app, backstage)).toEqual({result: 'granted'});
});

for (const [way, error] of Object.entries({fast: HOUR, slow: -HOUR})) {
  test(`a phone set an hour ${way} shows a code that the gate accepts, offline too`, async ({
    app,
    parent,
    backstage,
  }) => {
    // From the real date to the tests' day, and then an hour off.
    await app.phone.set({timeSkipped: SESSION - Date.now(), clockError: error});
    await Promise.all([
      app.page.waitForResponse('/access-tokens*'),
      app.restart(),
    ]);
    await openCard(app, parent);

    await app.phone.set({airplaneMode: true});
    await app.restart();

    await openCard(app, parent);
    expect(await passGate(app, backstage)).toEqual({result: 'granted'});
  });
}
