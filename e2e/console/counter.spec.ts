import {expect} from '@playwright/test';
import {son} from '../app/support/people';
import {words} from '../harness/finder';
import {familyCode} from './support/families';
import {previewPrint, printed} from './support/paper';
import {scan} from './support/scanner';
import {test} from './support/test';

test('a cashier takes a payment by keyboard alone', async ({
  desk,
  openAs,
  parent,
}) => {
  const {amount} = desk.format;
  const paymentCode = await familyCode(parent);
  await openAs('cashier');

  await expect(desk.field('counter.collect.code')).toBeFocused();
  await desk.type(`${paymentCode}\n`);
  await expect(desk.field('counter.cash.received')).toBeFocused();
  await desk.see(words(son.fullName));
  await desk.seeFact('counter.sale.total', amount(340));

  await desk.type('50\n');
  await expect(desk.field('counter.cash.received')).toHaveAccessibleDescription(
    desk.t('counter.cash.tooLittle'),
  );
  await desk.seeFact('counter.cash.missing', amount(290));
  expect(await parent.openOrders()).toHaveLength(1);

  await desk.type('0\n');
  await desk.see('counter.collect.taken.title');
  await desk.seeFact('counter.cash.change', amount(160));
  expect(await parent.subscriptions()).toMatchObject([
    {status: 'active'},
    {status: 'active'},
  ]);

  await expect(desk.button('counter.sale.printReceipt')).toBeFocused();
  const receipt = await printed(desk, () => desk.press('Enter'));
  expect(receipt).toContain(son.fullName);
  expect(receipt).toMatch(/340[.,]00/);
  await expect(desk.field('counter.collect.code')).toBeFocused();

  await desk.press('F4');
  await expect(desk.row(parent.fullName, '340').first()).toBeVisible();
});

test('a payment code scanned on AZERTY is found, and cannot be paid twice', async ({
  desk,
  openAs,
  parent,
}) => {
  const paymentCode = await familyCode(parent);
  await openAs('cashier');
  await desk.see('counter.collect.ready');

  await scan(desk, paymentCode, 'azerty');
  await desk.radio('counter.cash.exact').click();
  await desk.tap('counter.cash.confirm');
  await desk.see('counter.collect.taken.title');

  await scan(desk, paymentCode, 'azerty');
  await desk.see('counter.collect.alreadyPaid.title');
  await expect(desk.field('counter.cash.received')).toBeHidden();
});

test('someone registered on site by keyboard takes home a reference that the app links', async ({
  desk,
  page,
  openAs,
  parent,
}) => {
  await openAs('cashier');
  await desk.see('counter.collect.ready');
  await desk.press('F3');
  await expect(desk.field('fields.fullName')).toBeFocused();

  await page.keyboard.type('Ilyas Sefrioui');
  await desk.press('Tab');
  await page.keyboard.type('03042019');
  await desk.tabTo(desk.button('counter.register.plan'));
  await desk.type('gym');
  await desk.tabTo(desk.checkbox(words('Saturday')).first());
  await desk.press('Space');
  await desk.tabTo(desk.button('counter.sale.continue'));
  await desk.press('Enter');

  await expect(desk.field('counter.cash.received')).toBeFocused();
  await desk.type('100\n');
  await desk.see('counter.register.done');
  await desk.seeFact('counter.cash.change', desk.format.amount(25));
  await expect(desk.button('counter.sale.printReceipt')).toBeFocused();
  expect(await printed(desk, () => desk.press('Enter'))).toContain(
    'Ilyas Sefrioui',
  );

  await expect(desk.button('counter.slip.print')).toBeFocused();
  await previewPrint(desk, () => desk.press('Enter'));
  const slip = await page.locator('body').innerText();
  expect(slip).toContain(desk.t('counter.slip.howToLink'));
  expect(slip).not.toContain(desk.t('counter.cash.change'));

  const {data: linked} = await parent.http.post('/registrations/link', {
    reference: /REG-\w+/.exec(slip)?.[0],
    birthDate: '2019-04-03',
  });
  expect(linked).toMatchObject({
    beneficiaryName: 'Ilyas Sefrioui',
    status: 'active',
    price: 75,
    slots: [{weekday: 6, start: '09:00'}],
  });
});
