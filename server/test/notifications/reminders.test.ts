import {expect, test} from 'vitest';
import {addMember, addPerson} from '../support/callers';
import {addPlan} from '../support/catalogue';
import {ok} from '../support/client';
import {mailsTo, retryJobs, runSchedule} from '../support/inbox';
import {basketOf, buy, placeOrder} from '../support/purchases';
import {startWorld} from '../support/world';

const world = startWorld({LOG_LEVEL: 'error'});

async function remindersBy(time, member) {
  world.setTime(time);
  await runSchedule(world);
  const mails = await mailsTo(world, member.email);
  return mails.filter(({subject}) => !subject.includes('receipt'));
}

async function counterOrder() {
  const member = await addMember(world);
  const basket = basketOf(member, await addPlan(world));
  return {
    member,
    order: await ok(placeOrder(member, {...basket, method: 'counter'})),
  };
}

test('a counter code is recalled once, a day before it expires', async () => {
  const {member, order} = await counterOrder();
  expect(await remindersBy('2027-03-03T09:59:59Z', member)).toEqual([]);

  const [{text}] = await remindersBy('2027-03-03T10:00:00Z', member);
  expect(text).toContain(order.paymentCode);
  expect(text).toContain('until Thursday 4 March, 10:00');
  expect(await remindersBy('2027-03-04T09:00:00Z', member)).toHaveLength(1);
});

test('a reminder that waited is dropped if its order has ended', async () => {
  const {member, order} = await counterOrder();
  world.inbox.setDown(true);
  await remindersBy('2027-03-03T12:00:00Z', member);
  await ok(member.post(`/orders/${order.id}/cancel`));
  await retryJobs(world);
  world.inbox.setDown(false);
  await retryJobs(world);
  expect(await mailsTo(world, member.email)).toEqual([]);
});

test('tidying stores an expiry, and changes no answer', async () => {
  const {member, order} = await counterOrder();
  world.setTime('2027-03-04T10:00:00Z');
  const before = await ok(member.get('/account/export'));

  expect(await remindersBy('2027-03-04T10:00:00Z', member)).toEqual([]);

  expect(
    await world.query('select status from orders where id = $1', [order.id]),
  ).toEqual([{status: 'expired'}]);
  expect(await ok(member.get('/account/export'))).toEqual(before);
});

test('with seven days left, a family gets one mail naming those not yet renewed', async () => {
  const member = await addMember(world);
  const children = await Promise.all(
    ['Adam', 'Lina', 'Rayan'].map(fullName =>
      addPerson(world, member, {fullName}),
    ),
  );
  const {subscriptionIds} = await buy(
    world,
    member,
    basketOf(member, await addPlan(world), children),
  );

  expect(await remindersBy('2027-03-23T23:59:59Z', member)).toEqual([]);
  await buy(world, member, {renewSubscriptionIds: [subscriptionIds[2]]});

  const [{text}] = await remindersBy('2027-03-24T00:00:00Z', member);
  expect(text).toContain(
    'Adam: Swimming · Al Amal Pool\nLast day: 31 March 2027',
  );
  expect(text).toContain('Lina');
  expect(text).not.toContain('Rayan');
  expect(await remindersBy('2027-03-31T12:00:00Z', member)).toHaveLength(1);
});

test.each([
  ['nothing', false],
  ['plan', true],
  ['slot', true],
])(
  'with %s archived, a reminder says that there is no renewal: %s',
  async (what, says) => {
    const plan = await addPlan(world);
    const member = await addMember(world);
    await buy(world, member, basketOf(member, plan));
    const id = {plan: plan.id, slot: plan.slotIds[1]}[what];
    if (id) {
      await world.query(
        `update ${what}s set archived_at = now() where id = $1`,
        [id],
      );
    }

    world.setTime('2027-03-24T10:00:00Z');
    await runSchedule(world);
    const {text} = (await mailsTo(world, member.email)).find(
      ({subject}) => subject === 'It is time to renew',
    );
    expect(text.includes('No longer offered')).toBe(says);
  },
);
