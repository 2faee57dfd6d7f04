import {HOUR} from '@douz/domain/rules/time';
import {expect} from '@playwright/test';
import {words} from '../../harness/finder';
import {scanScreen} from '../../harness/qr';
import {openCard} from '../support/gate';
import {
  discountedPool,
  lastSeat,
  pool,
  slotWithOneSeat,
} from '../support/offers';
import {son} from '../support/people';
import {test} from '../support/test';
import * as wizard from '../support/wizard';

test.beforeEach(({app, parent}) => app.signInAs(parent));

test('4. Plan with bands 0–17 = 100 MAD and 18–120 = 200 MAD → register one child aged 10 and one adult → Summary totals 300 MAD; with a 10% promo it totals 270 MAD', async ({
  app,
  parent,
}) => {
  await wizard.openFacility(app, pool);
  await expect(app.button(words('Monthly plan'))).toHaveAccessibleName(
    words('Ages 0–17 100 MAD Ages 18 and over 200 MAD'),
  );
  await wizard.choosePlan(app, pool);
  await wizard.chooseSlots(app, pool);
  await wizard.addPerson(app, son);
  await wizard.choosePeople(app, [parent]);
  await app.seeFact('wizard.summary.total', '300 MAD');
  await app.see(words('10 years old'));

  await wizard.reachSummary(app, [parent, son], discountedPool);
  await app.see(words('10% off'));
  await app.seeFact('wizard.summary.total', '270 MAD');
});

test('5. Plan requiring 2 slots → choose 1 → Continue is disabled', async ({
  app,
}) => {
  const [first, second] = pool.slots;
  await wizard.openFacility(app, pool);
  await wizard.choosePlan(app, pool);
  await app.see(words('Choose 2 weekly slots'));

  await wizard.slotRow(app, first).click();
  await app.see(words('1 of 2 chosen'));
  await expect(app.button(words('Continue'))).toBeDisabled();

  await wizard.slotRow(app, second).click();
  await expect(app.button(words('Continue'))).toBeEnabled();
});

test('6. Card payment completes on the stand-in processor → return to the app → subscription is active, a card appears for that beneficiary, and a receipt is listed', async ({
  app,
  parent,
}) => {
  await wizard.reachSummary(app, [parent]);
  await wizard.payByCard(app, 200);
  await app.back();

  await openCard(app, parent);
  await app.back();

  await app.goTo('Registrations');
  await expect(app.button(words(parent.fullName, 'Active'))).toBeVisible();

  await app.tap('invoices.title');
  await expect(app.button(words('Receipt'))).toBeVisible();
  await app.see(words('200 MAD'));
});

test('7. Choose counter payment → the code and a 72 h expiry are shown; advance the stand-in clock 73 h → the order is expired and the slots are released', async ({
  app,
  page,
  parent,
  neighbour,
}) => {
  await wizard.reachSummary(app, [parent], lastSeat);
  await wizard.placeOrder(app, 'counter', 220);

  await app.see(words('Expires in 72 h'));
  const [order] = await parent.openOrders();
  expect(await wizard.shownCode(app)).toBe(order.paymentCode);
  expect(await scanScreen(page)).toBe(order.paymentCode);
  await expect(neighbour.order('counter', lastSeat)).rejects.toMatchObject({
    status: 409,
  });

  await app.phone.letPass(73 * HOUR);

  await app.see(words('Order expired'));
  const {data: after} = await parent.http.get(`/orders/${order.id}`);
  expect(after.status).toBe('expired');
  await wizard.openFacility(app, lastSeat);
  await wizard.choosePlan(app, lastSeat);
  await expect(wizard.slotRow(app, slotWithOneSeat)).toContainText(
    '1 seat left',
  );
  await expect(wizard.slotRow(app, slotWithOneSeat)).toBeEnabled();
});
