import {expect} from '@playwright/test';
import {words} from '../harness/finder';
import {fillLink} from './support/account';
import {onSiteMember} from './support/people';
import {test} from './support/test';

test.beforeEach(async ({app, parent}) => {
  await app.signInAs(parent);
  await app.tap('link.title');
});

test('an unknown reference and another account’s each have their message', async ({
  app,
  neighbour,
  watchdog,
}) => {
  const registration = onSiteMember();
  await neighbour.http.post('/registrations/link', registration);

  watchdog.expectRefusal(404, '/registrations/link');
  await fillLink(app, {...registration, reference: 'REG-ZZZZ9999'});
  await app.see(words('Reference not found'));

  watchdog.expectRefusal(409, '/registrations/link');
  await fillLink(app, registration);
  await app.see(words('Already linked'));
});

test('five wrong birth dates lock the form for 15 minutes', async ({
  app,
  watchdog,
}) => {
  const registration = onSiteMember();
  watchdog.expectRefusal(422, '/registrations/link');
  watchdog.expectRefusal(423, '/registrations/link');

  await fillLink(app, {...registration, birthDate: '1950-01-01'});
  for (const count of [4, 3, 2, 1]) {
    await app.see('link.mismatch', {count});
    await app.tap('link.submit');
  }
  await app.see(words('Too many attempts. Try again in 15 minutes.'));

  await app.restart();
  await app.tap('link.title');
  await app.phone.leaveAppFor(12);
  await expect(app.button('link.submit')).toBeDisabled();

  await app.phone.leaveAppFor(3);
  await fillLink(app, registration);
  await app.see('subscription.source.counter_linked');
});
