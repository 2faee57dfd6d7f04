import {randomUUID} from 'node:crypto';
import {fillLink} from '../../app/support/account';
import {onSiteMember} from '../../app/support/people';
import type {Tour} from '../chapter';

export async function emptyStates({app, show, parent}: Tour) {
  await app.page.route(/\/(facilities|promotions)$/, route =>
    route.fulfill({json: []}),
  );
  await app.phone.set({locationPermission: 'granted'});
  await app.signInAs(parent);
  await show('home', 'home.empty.title');
  await app.tap('home.promotions');
  await show('promotions', 'promotions.none.title');
  await app.tap('common.close');

  for (const [name, path, landmark] of [
    ['facilities', 'facilities', 'facilities.none.title'],
    ['cards', 'cards', 'cards.empty.title'],
    ['registrations', 'registrations', 'registrations.empty.title'],
    ['invoices', 'invoices', 'invoices.empty.title'],
    ['week', 'week', 'week.empty.title'],
    ['beneficiaries', 'profile/family', 'profile.family.alone.title'],
    ['card', `cards/${randomUUID()}`, 'cards.gone.title'],
    [
      'registration',
      `registrations/${randomUUID()}`,
      'registrations.missing.title',
    ],
    ['invoice', `invoices/${randomUUID()}`, 'invoices.missing.title'],
  ]) {
    await app.phone.openLink(path);
    await show(name, landmark);
  }
}

export async function linking({app, show, parent, watchdog}: Tour) {
  await app.signInAs(parent);
  await app.tap('link.title');
  await show('form', 'link.intro');

  const guess = {...onSiteMember(), birthDate: '1950-01-01'};
  watchdog.expectRefusal(404, '/registrations/link');
  await fillLink(app, {...guess, reference: 'REG-ZZZZ9999'});
  await show('not-found', 'errors.reference_not_found');

  watchdog.expectRefusal(422, '/registrations/link');
  await fillLink(app, guess);
  await show('mismatch', 'link.mismatch', {count: 4});

  watchdog.expectRefusal(423, '/registrations/link');
  for (const count of [4, 3, 2, 1]) {
    await app.see('link.mismatch', {count});
    await app.tap('link.submit');
  }
  await show('locked', 'errors.wait', {count: 15});
}
