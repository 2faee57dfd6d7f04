import {expect} from '@playwright/test';
import {words} from '../harness/finder';
import {son} from './support/people';
import {test} from './support/test';
import {payByCard} from './support/wizard';

test('Home’s banner renews a family in one order, each at the rate of their age', async ({
  app,
  parent,
}) => {
  await parent.add({...son, birthDate: '2009-03-01'});
  const before = await parent.subscribe('2027-02-15');
  expect(before.map(({price}) => price).sort()).toEqual([100, 200]);
  await app.signInAs(parent);

  await app.see(words('Swimming ends in 4 days'));
  await app.tap('subscription.renew');
  await expect(app.checkbox(words(parent.fullName))).toBeChecked();
  await expect(app.checkbox(words(son.fullName))).toBeChecked();
  await app.tap('common.continue');
  await payByCard(app, 400);

  await app.seeFact('payment.success.startDate', '15 Mar 2027');
  await app.back();
  await expect(app.button(words('Starts on 15 Mar'))).toHaveCount(2);
  await expect(app.button('subscription.renew')).toBeHidden();
});

test('Renew is disabled until 15 days before the end', async ({
  app,
  parent,
}) => {
  await parent.subscribe('2027-02-27');
  await app.signInAs(parent);

  await app.tap(words('16 days remaining'));

  await app.see('renewal.opensOn', {date: '11 March 2027'});
  await expect(app.button('subscription.renew')).toBeDisabled();
});

for (const [start, date] of Object.entries({
  today: '10 Mar 2027',
  followOn: '1 Mar 2027',
})) {
  test(`a late renewal says which days are gone, and can start on ${date}`, async ({
    app,
    parent,
  }) => {
    await parent.subscribe('2027-02-01');
    await app.signInAs(parent);
    await app.tap('subscription.status.expired');
    await app.tap('subscription.renew');

    await app.see('renewal.daysGone', {count: 9});
    await expect(app.radio('renewal.start.today')).toBeChecked();
    await app.radio(`renewal.start.${start}`).click();
    await app.tap('common.continue');
    await payByCard(app, 200);

    await app.seeFact('payment.success.startDate', date);
  });
}
