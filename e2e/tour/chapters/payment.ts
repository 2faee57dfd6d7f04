import {
  cmiNotice,
  openHostedPage,
  sendCallback,
} from '@douz/dev/processors/cmi-notices';
import {HOUR, MINUTE} from '@douz/domain/rules/time';
import {expect} from '@playwright/test';
import * as wizard from '../../app/support/wizard';
import type {Tour} from '../chapter';

export async function cardPayment({app, show, parent}: Tour) {
  await app.signInAs(parent);
  await wizard.reachSummary(app, [parent]);
  await wizard.placeOrder(app, 'cmi', 200);
  await expect(wizard.cmiButton(app, 'approve')).toBeVisible();
  await show('page', 'payment.page.title');
  await app.back();
  await show('leave', 'payment.page.leave.message');
  await app.tap('payment.page.leave.confirm');
  await show('unfinished', 'payment.pending.unfinished');

  await app.tap('payment.pending.resume');
  await app.phone.set({airplaneMode: true});
  await show('page-offline', 'payment.page.failed.title');
  await app.phone.set({airplaneMode: false});
  await app.tap('common.retry');

  await wizard.cmiButton(app, 'decline').click();
  await show('declined', 'payment.failure.declined.message');

  await app.page.clock.install();
  await app.tap('payment.failure.tryAgain');
  await wizard.returnUnconfirmed(app);
  await show('confirming', 'payment.confirming.message');
  await app.page.clock.fastForward(2 * MINUTE);
  await show('pending', 'payment.pending.unconfirmed');

  const [order] = await parent.openOrders();
  const request = await openHostedPage(order.hostedPageUrl);
  await sendCallback(cmiNotice(request, 'approve'));
  await app.phone.leaveAppFor(1);
  await show('success', 'payment.success.title');

  await sendCallback(cmiNotice(request, 'approve'));
  await app.phone.leaveAppFor(1);
  await show('paid-twice', 'payment.refund.twice');
}

export async function codePayment({app, show, parent}: Tour) {
  await app.signInAs(parent);
  await wizard.reachSummary(app, [parent]);
  await wizard.placeOrder(app, 'fatourati', 200);
  await show('fatourati', 'payment.fatourati.instruction');

  await app.tap('payment.cancel.action');
  await show('cancel', 'payment.cancel.message');
  await app.tap('payment.cancel.confirm');
  await show('cancelled', 'payment.failure.cancelled.message');

  await app.tap('payment.failure.instead.counter');
  await show('counter', 'payment.counter.title');
  await app.back();
  await show('on-home', 'payment.awaiting.counter');
  await app.goTo('Registrations');
  await show('in-registrations', 'subscription.status.pending_payment');
  await app.tap('subscription.status.pending_payment');
  await show('registration', 'registrations.finishPaying');
  await app.back();

  await app.goTo('Profile');
  await app.tap('profile.deletion.title');
  await show('blocks-deletion', 'profile.deletion.blocked.message');

  await app.phone.set({airplaneMode: true});
  await app.restart();
  await app.tap('payment.awaiting.counter');
  await app.phone.letPass(73 * HOUR);
  await show('overdue', 'payment.overdue.message');
  await app.phone.set({airplaneMode: false});
  await show('expired', 'payment.failure.expired.message');
}
