import {Refusal} from '@douz/domain/failures/refusal';
import {neverAnswer} from '../../app/support/network';
import type {Tour} from '../chapter';

const LISTS = /\/(subscriptions|facilities|invoices)$/;
const SCREENS = ['home', 'facilities', 'cards', 'registrations', 'invoices'];

/** A server that is slow, then broken, before anything has been saved. */
export async function troubles({
  app,
  parent,
  watchdog,
  show,
  showLoading,
}: Tour) {
  await app.phone.set({locationPermission: 'granted'});
  await neverAnswer(app, LISTS);
  await app.restart();
  await app.signInAs(parent);
  for (const screen of SCREENS) {
    await app.phone.openLink(screen);
    await showLoading(`${screen}-loading`);
  }

  watchdog.expectRefusal(500, '/');
  await app.page.route(LISTS, route =>
    route.fulfill({status: 500, json: new Refusal('server_error').body}),
  );
  await app.restart();
  for (const screen of SCREENS) {
    await app.phone.openLink(screen);
    await show(`${screen}-failed`, 'errors.server_error');
  }

  watchdog.expectRefusal(401, '/');
  await parent.endOtherSessions();
  await app.phone.leaveAppFor(1);
  await show('signed-out', 'auth.welcome.expired');
}
