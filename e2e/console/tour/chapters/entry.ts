import {PASSWORD_PAGE} from '@douz/domain/contracts/staff';
import {newcomer} from '../../../app/support/people';
import {PHONE, type Tour} from '../chapter';

export async function entry({desk, watchdog, show}: Tour) {
  const {email, password} = newcomer();
  await desk.open();
  await show('sign-in', 'auth.signIn.title');

  watchdog.expectRefusal(401, '/staff/login');
  await desk.signIn({email, password});
  await show('refused', 'errors.wrong_credentials');

  await desk.link('auth.forgotten.title').click();
  await show('forgotten', 'auth.forgotten.description');
  await desk.field('fields.email').fill(email);
  await desk.tap('auth.forgotten.action');
  await show('link-sent', 'auth.forgotten.sent', {email});

  watchdog.expectRefusal(422, '/staff/password/link');
  await desk.page.goto(`/console${PASSWORD_PAGE}#${'a'.repeat(43)}`);
  await show('link-expired', 'auth.set.expired');
}

export async function frame({desk, openAs, watchdog, show, showDialog}: Tour) {
  const {page} = desk;
  await openAs('admin', 'counter');
  await show('choose-facility', 'frame.chooseFacility.message');
  await desk.tap('frame.workingAt');
  await show('facilities', 'frame.allFacilities');
  await desk.pick('frame.allFacilities');

  await desk.tap('frame.account');
  await show('account', 'auth.signOut');
  await desk.pick('auth.change.title');
  await desk.field('fields.newPassword').fill('short');
  await desk.tap('common.save');
  await show('password', 'fields.problems.short_password');
  await desk.tap('common.cancel');
  await show('discard', 'common.discard.title');
  await desk.tap('common.discard.confirm');

  await desk.open('nowhere');
  await show('missing', 'frame.missing.message');

  watchdog.expectRefusal(503, '/staff/team');
  await page.route('/staff/team', route => route.fulfill({status: 503}));
  await desk.goTo('staff');
  await show('not-loaded', 'common.notLoaded');

  await page.setViewportSize(PHONE);
  await desk.tap('frame.menu');
  await showDialog('phone-menu');
}
