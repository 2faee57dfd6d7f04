import {MINUTE} from '@douz/domain/rules/time';
import {expect} from '@playwright/test';
import {words} from '../harness/finder';
import {pool} from './support/offers';
import {approveAtBank} from './support/parent';
import {test} from './support/test';
import * as wizard from './support/wizard';

test.beforeEach(async ({app, parent}) => {
  await app.signInAs(parent);
  await wizard.reachSummary(app, [parent]);
});

test('a counter code is copied, shared and found again, and turns to Success when the cash is taken', async ({
  app,
  backstage,
}) => {
  await wizard.placeOrder(app, 'counter', 200);
  const code = await wizard.shownCode(app);

  await app.tap('payment.copy');
  expect(await app.phone.state()).toMatchObject({clipboard: code});
  await app.tap('payment.share');
  await expect(app.phone.prompt).toContainText(code);
  await app.phone.answer('Send');
  await app.back();
  await app.tap('payment.awaiting.counter');
  await app.see('payment.unpaid');

  await backstage.takeCash(pool.facility.id, code);
  await app.see('payment.success.title');
  await app.back();
  await app.see('home.subscriptions');
  await expect(app.button('payment.awaiting.counter')).toBeHidden();
});

test('a pending order blocks deletion until it is cancelled', async ({
  app,
  parent,
}) => {
  await wizard.placeOrder(app, 'counter', 200);
  await app.see('payment.unpaid');
  await app.back();
  await app.goTo('Profile');
  await app.tap('profile.deletion.title');

  await app.tap('profile.deletion.blocked.open');
  await app.tap('payment.cancel.action');
  await app.tap('payment.cancel.confirm');
  await app.see('payment.failure.cancelled.title');

  await app.back();
  await app.see('profile.deletion.nothingLost');
  expect(await parent.openOrders()).toEqual([]);
});

test('a Fatourati reference is paid on a bank’s site', async ({
  app,
  context,
}) => {
  await wizard.placeOrder(app, 'fatourati', 200);
  const reference = await wizard.shownCode(app);

  await app.tap(words('Banque Exemple'));
  const bank = await context.newPage();
  await bank.goto((await app.phone.state()).openedLinks[0]);
  await expect(bank.getByText(reference)).toBeVisible();
  await bank.getByRole('button', {name: 'Pay'}).click();

  await app.see('payment.success.title');
});

test('after a decline, "Pay at the counter" orders the same again', async ({
  app,
  parent,
}) => {
  await wizard.placeOrder(app, 'cmi', 200);
  await wizard.cmiButton(app, 'decline').click();
  await app.see('payment.failure.declined.message');

  await app.tap(words('Pay at the counter'));

  const paymentCode = await wizard.shownCode(app);
  const slotIds = expect.arrayContaining(pool.slots.map(({id}) => id));
  expect(await parent.openOrders()).toMatchObject([
    {paymentCode, total: 200, lines: [{fullName: parent.fullName, slotIds}]},
  ]);
});

test('with no word from the bank for 2 minutes, the order stays "Payment pending"', async ({
  app,
  page,
  parent,
}) => {
  await page.clock.install();
  await wizard.placeOrder(app, 'cmi', 200);
  await wizard.returnUnconfirmed(app);

  await page.clock.fastForward(MINUTE);
  await page.waitForResponse('/orders/*');
  await app.see('payment.confirming.title');
  await page.clock.fastForward(MINUTE);
  await app.see(words('Payment pending'));
  const [order] = await parent.openOrders();
  expect(order.status).toBe('pending');

  await app.tap('payment.pending.check');
  await approveAtBank(order);
  await app.see('payment.success.title');
});

test('a payment survives the app being ended while the payer reads the bank’s SMS', async ({
  app,
  parent,
}) => {
  await wizard.placeOrder(app, 'cmi', 200);
  await expect(wizard.cmiButton(app, 'approve')).toBeVisible();

  await app.restart();

  await app.tap('payment.pending.resume');
  await wizard.cmiButton(app, 'approve').click();
  await app.see('payment.success.title');
  expect(await parent.subscriptions()).toMatchObject([{status: 'active'}]);
});
