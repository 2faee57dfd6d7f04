import {unlinkedRegistration} from '@douz/dev/sample/logins';
import {expect} from '@playwright/test';
import {son} from '../app/support/people';
import {words} from '../harness/finder';
import {addPhoto, openMember, subscribe} from './support/families';
import {printed} from './support/paper';
import {test} from './support/test';

test('a member is found by name in either script, by phone and by reference', async ({
  desk,
  page,
  openAs,
}) => {
  await openAs('admin', 'members');
  const names = page.getByRole('rowheader');

  await desk.search('alaoui yasm');
  await expect(names).toHaveText([/Yasmine Alaoui/]);
  await desk.search('نور الهدى الادريسي');
  await expect(names).toHaveText([/نور الهدى الإدريسي/]);
  await desk.search(unlinkedRegistration.reference.toLowerCase());
  await expect(names).toHaveText([/Fatima Bennani/]);
  await desk.search('06 00 00 01 01');
  await expect(names).toHaveCount(5);
  await desk.search('Zzyzx');
  await desk.see('members.search.none');
});

test('a correction shows in the search and reaches the family', async ({
  desk,
  page,
  openAs,
  parent,
}) => {
  await parent.add(son);
  await subscribe(parent);
  await openAs('cashier', 'members');
  await openMember(desk, parent.phone, son.fullName);

  await desk.tap('members.correction.title');
  await desk.field('fields.fullName').fill('Rayane Tazi');
  await desk.typeDate('fields.birthDate', '2016-09-12');
  await desk.tap('common.save');
  await expect(desk.heading(words('Rayane Tazi'))).toBeVisible();

  await addPhoto(desk);
  await expect(page.getByRole('main').locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );

  await page.goBack();
  await expect(desk.row('Rayane Tazi')).toBeVisible();
  expect(await parent.family()).toContainEqual(
    expect.objectContaining({
      fullName: 'Rayane Tazi',
      birthDate: '2016-09-12',
      photoUrl: expect.any(String),
    }),
  );
});

test('a manager cancels with a refund, and prints the credit note', async ({
  desk,
  openAs,
  parent,
  watchdog,
}) => {
  const {reference} = await subscribe(parent);
  await openAs('manager', 'members');
  await openMember(desk, reference, parent.fullName);
  await desk.tap('members.actionsFor', {reference});
  await desk.pick('members.cancel');

  const refund = desk.field('money.refund.amount');
  watchdog.expectRefusal(422, '/staff/subscriptions');
  await refund.fill('221');
  await desk.tap('money.refund.confirm');
  await expect(refund).toHaveAccessibleDescription(
    desk.t('errors.refund_too_large'),
  );

  await refund.fill('150,50');
  await desk.tap('money.refund.confirm');
  await desk.see('money.refund.useProcessor');
  expect(await printed(desk, () => desk.tap('money.refund.print'))).toMatch(
    /150[.,]50/,
  );
  await desk.tap('common.done');

  await desk.see('members.standing.cancelled');
  const {data: invoices} = await parent.http.get('/invoices');
  expect(invoices).toContainEqual(
    expect.objectContaining({kind: 'credit_note', amount: 150.5}),
  );
});
