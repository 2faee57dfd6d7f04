import {PROMO_CODE} from '@douz/dev/sample/network';
import {expect} from '@playwright/test';
import {words} from '../harness/finder';
import {
  complex,
  discountedPool,
  lastSeat,
  slotWithOneSeat,
} from './support/offers';
import {son} from './support/people';
import {test} from './support/test';
import * as wizard from './support/wizard';

test.beforeEach(({app, parent}) => app.signInAs(parent));

test('a 409 for the last seat returns to the slots, with the full one marked', async ({
  app,
  parent,
  neighbour,
  watchdog,
}) => {
  await wizard.reachSummary(app, [parent], lastSeat);
  const order = await wizard.chooseMethod(app, 'counter', 220);
  await neighbour.order('counter', lastSeat);

  watchdog.expectRefusal(409, '/orders');
  await order.click();

  await app.see('errors.slots_full');
  await expect(wizard.slotRow(app, slotWithOneSeat)).toContainText('Full');
  await expect(wizard.slotRow(app, slotWithOneSeat)).toBeDisabled();
  await expect(app.button('common.continue')).toBeDisabled();

  await wizard.slotRow(app, complex.slotAt(6, '11:00')).click();
  await app.tap('common.continue');
  await expect(app.checkbox(words(parent.fullName))).toBeChecked();
});

test('an order whose answer is lost times out, and Retry gives the same order', async ({
  app,
  page,
  parent,
}) => {
  await wizard.reachSummary(app, [parent]);
  const order = await wizard.chooseMethod(app, 'counter', 200);
  // The server hears every request, and the phone no answer until Retry is pressed.
  const retry = app.button(words('Retry'));
  let isHeard = false;
  await page.route('**', async route => {
    const response = await route.fetch();
    if (await retry.and(page.locator('[aria-busy=true]')).isVisible()) {
      isHeard = true;
    }
    if (isHeard) {
      await route.fulfill({response});
    }
  });

  await order.click();
  await app.see('errors.timeout');
  await app.see(words('Offline'));
  await expect(order).toBeDisabled();
  const [placed] = await parent.openOrders();

  await retry.click();
  await order.click();

  expect(await wizard.shownCode(app)).toBe(placed.paymentCode);
  expect(await parent.openOrders()).toHaveLength(1);
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('a double tap sends one order', async ({app, page, parent}) => {
  await wizard.reachSummary(app, [parent]);
  const order = await wizard.chooseMethod(app, 'counter', 200);
  const posted = [];
  page.on('request', request => {
    if (request.method() === 'POST') {
      posted.push(new URL(request.url()).pathname);
    }
  });

  // Both land before the app can draw the button as busy.
  await order.evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await app.see('payment.unpaid');
  expect(posted).toEqual(['/orders']);
});

test('a draft survives the app being ended', async ({app, parent}) => {
  await wizard.reachSummary(app, [parent]);
  await wizard.expectTotal(app, 200);

  await app.restart();

  await app.tap('wizard.draft.resume');
  await app.see(words('Wednesday 15:00–16:00 Saturday 10:00–11:00'));
  await app.see(words(parent.fullName));
  await wizard.payByCard(app, 200);
});

test('a promotion opens its facility preselected, and is paid at its price', async ({
  app,
  parent,
}) => {
  await app.tap('home.promotions');
  await app.tap(words('Everyone in the pool'));
  await app.see(words('Al Marjane Pool'));
  await app.see('promotions.selected');

  await wizard.choosePlan(app, discountedPool);
  await wizard.chooseSlots(app, discountedPool);
  await wizard.choosePeople(app, [parent]);
  await wizard.payByCard(app, 180);
  expect(await parent.subscriptions()).toMatchObject([{price: 180}]);
});

test('a promo code is taken in any case, and a wrong one is refused', async ({
  app,
  parent,
  watchdog,
}) => {
  await wizard.reachSummary(app, [parent], complex);

  watchdog.expectRefusal(422, '/orders/quote');
  await app.field('wizard.promo.label').fill('GUESSED');
  await app.tap('wizard.promo.apply');
  await app.see('errors.promo_code_invalid');
  await wizard.expectTotal(app, 220);

  await app.field('wizard.promo.label').fill(` ${PROMO_CODE.toLowerCase()} `);
  await app.tap('wizard.promo.apply');
  await wizard.expectTotal(app, 165);
  await wizard.payByCard(app, 165);
});

test('a child with no rate at the plan cannot be chosen', async ({
  app,
  parent,
}) => {
  await parent.add({...son, birthDate: '2024-06-01'});
  await app.restart();
  await wizard.openFacility(app, complex);
  await wizard.choosePlan(app, complex);
  await wizard.chooseSlots(app, complex);

  await expect(
    app.checkbox(words(son.fullName, 'No rate for this age at this plan')),
  ).toBeDisabled();
});
