import {subscriptionRecordSchema} from '@douz/domain/contracts/subscriptions';
import {expect, test} from 'vitest';
import {addGate, addMember, addPerson} from '../support/callers';
import {addPlan, booked} from '../support/catalogue';
import {ok, refused} from '../support/client';
import {basketOf, buy, placeOrder, settle, tokenOf} from '../support/purchases';
import {startWorld} from '../support/world';

const world = startWorld();

/** A parent and a child who turns 18 on 20 March, filling the class for March. */
async function subscribed() {
  const member = await addMember(world);
  const child = await addPerson(world, member, {birthDate: '2009-03-20'});
  const plan = await addPlan(world, {capacity: 2});
  const {subscriptionIds} = await buy(
    world,
    member,
    basketOf(member, plan, [member.self, child]),
  );
  const renewOn = (day, more = {}) => {
    world.setTime(`2027-${day}T10:00:00Z`);
    return placeOrder(member, {renewSubscriptionIds: subscriptionIds, ...more});
  };
  const cards = async () =>
    (await ok(member.get('/access-tokens?count=1'))).passes.map(
      pass => pass.subscriptionId,
    );
  return {member, plan, subscriptionIds, renewOn, cards};
}

test('a family renews a full class, at the new ages, from the day after the end', async () => {
  const {plan, subscriptionIds, renewOn, cards} = await subscribed();
  const order = await ok(renewOn('03-16'));
  await settle(world, order);
  const line = {
    startDate: '2027-04-01',
    endDate: '2027-04-30',
    price: 200,
    slotIds: plan.slotIds,
  };
  expect(order.lines).toMatchObject([line, line]);
  expect(await booked(world, plan)).toBe(2);
  expect(await cards()).toEqual(subscriptionIds);
  world.setTime('2027-04-01T00:00:00Z');
  expect(await booked(world, plan)).toBe(2);
  expect(await cards()).toEqual(order.subscriptionIds);
});

test.each([
  ['03-15', 'renewal_closed'],
  ['05-01', 'renewal_closed'],
])('on %s it is refused with %s', async (day, code) => {
  const {renewOn} = await subscribed();
  expect(await renewOn(day)).toMatchObject(refused(422, code));
});

test('two requests at once make one successor', async () => {
  const {renewOn} = await subscribed();
  const answers = await Promise.all(
    [1, 2].map(() => renewOn('03-20', {expectedTotal: 400})),
  );
  expect(answers.map(({body}) => body.code ?? body.status).sort()).toEqual([
    'already_renewed',
    'pending',
  ]);
});

test('one that fails or lapses leaves the card and the seat, and can be tried again', async () => {
  const {member, plan, subscriptionIds, renewOn, cards} = await subscribed();
  await member.post(`/orders/${(await ok(renewOn('03-20'))).id}/cancel`);
  await ok(renewOn('03-21'));
  expect((await renewOn('03-22')).status).toBe(200);
  expect([await booked(world, plan), await cards()]).toEqual([
    2,
    subscriptionIds,
  ]);
});

test('a late one keeps its dates, and needs a free seat', async () => {
  const {member, plan, renewOn} = await subscribed();
  const late = await ok(renewOn('04-10'));
  expect(late.lines[0].startDate).toBe('2027-04-01');
  await member.post(`/orders/${late.id}/cancel`);
  const newcomer = await addMember(world);
  await buy(world, newcomer, basketOf(newcomer, plan));
  expect(await renewOn('04-10')).toMatchObject(refused(409, 'slots_full'));
});

test('a period that is wholly over is neither sold nor collected', async () => {
  world.setTime('2027-01-01T10:00:00Z');
  const {renewOn} = await subscribed();
  const order = await ok(renewOn('02-28', {method: 'counter'}));
  expect(order.codeExpiresAt).toBe('2027-03-01T00:00:00.000Z');
  expect(await renewOn('03-02')).toMatchObject(refused(422, 'period_over'));
  expect(await settle(world, order)).toBe(false);
});

test("the month's sessions, the visits and the payments follow the whole chain", async () => {
  world.setTime('2027-02-10T10:00:00Z');
  const {member, plan, renewOn} = await subscribed();
  const gate = await addGate(world, plan.facilityId);
  const renewal = await ok(renewOn('02-22'));
  await settle(world, renewal);
  for (const day of ['02-23', '03-08', '03-10', '03-15']) {
    world.setTime(`2027-${day}T17:00:00Z`);
    await gate.scan(await tokenOf(member));
  }
  const record = await ok(
    member.get(`/subscriptions/${renewal.subscriptionIds[0]}`),
  );
  expect(subscriptionRecordSchema.parse(record)).toEqual(record);
  expect(record).toMatchObject({
    sessionsThisMonth: 2,
    daysRemaining: 25,
    nextSession: '2027-03-16T17:00:00.000Z',
    visits: [
      {result: 'granted'},
      {result: 'denied', reason: 'outside_slot'},
      {result: 'granted'},
      {result: 'granted'},
    ],
    payments: [{kind: 'receipt'}, {kind: 'receipt'}],
  });
});
