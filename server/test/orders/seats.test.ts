import {expect, test} from 'vitest';
import {addMember, addPerson} from '../support/callers';
import {addPlan, booked} from '../support/catalogue';
import {ok, refused} from '../support/client';
import {basketOf, buy, placeOrder, settle} from '../support/purchases';
import {startWorld} from '../support/world';

const world = startWorld();

async function orderForChildren(plan, count, more = {}) {
  const member = await addMember(world);
  const children = await Promise.all(
    Array.from({length: count}, () => addPerson(world, member)),
  );
  return placeOrder(member, {...basketOf(member, plan, children), ...more});
}

test('three children do not fit at 19 of 20, and the slot stays at 19', async () => {
  const plan = await addPlan(world);
  await ok(orderForChildren(plan, 19));
  expect(await orderForChildren(plan, 3)).toMatchObject(
    refused(409, 'slots_full', {
      fullSlotIds: plan.slotIds,
      seatsLeft: {[plan.slotIds[0]]: 1},
    }),
  );
  expect(await booked(world, plan)).toBe(19);
});

test('a class sold by the month and by the year has one capacity', async () => {
  const monthly = await addPlan(world, {capacity: 2});
  const annual = await addPlan(world, {
    sharedSlots: monthly.slots,
    durationMonths: 12,
  });
  await ok(orderForChildren(monthly, 2));
  expect(await booked(world, annual)).toBe(2);
  expect(await orderForChildren(annual, 1)).toMatchObject(
    refused(409, 'slots_full'),
  );
});

test.each([
  ['card', '2027-03-01T10:30:00Z'],
  ['counter', '2027-03-04T10:00:00Z'],
])(
  'an unpaid %s order holds its seat until %s, with no job',
  async (method, deadline) => {
    const member = await addMember(world);
    const plan = await addPlan(world, {capacity: 1});
    const order = await ok(
      placeOrder(member, {...basketOf(member, plan), method}),
    );
    world.clock.freeze(Date.parse(deadline) - 1);
    expect(await booked(world, plan)).toBe(1);
    world.setTime(deadline);
    expect(await booked(world, plan)).toBe(0);
    expect((await ok(member.get(`/orders/${order.id}`))).status).toBe(
      'expired',
    );
    expect(await ok(member.get('/subscriptions'))).toMatchObject([
      {status: 'cancelled'},
    ]);
    expect((await orderForChildren(plan, 1)).status).toBe(200);
  },
);

test('a seat comes back when its subscription ends unrenewed', async () => {
  const member = await addMember(world);
  const plan = await addPlan(world);
  await buy(world, member, basketOf(member, plan));
  world.setTime('2027-03-31T23:59:59Z');
  expect(await booked(world, plan)).toBe(1);
  world.setTime('2027-04-01T00:00:00Z');
  expect(await booked(world, plan)).toBe(0);
});

test('a server whose clock is behind does not collect for a seat that was sold again', async () => {
  const plan = await addPlan(world, {capacity: 1});
  const late = await ok(orderForChildren(plan, 1));
  world.setTime('2027-03-01T10:30:00Z');
  await ok(orderForChildren(plan, 1));
  world.setTime('2027-03-01T10:29:59Z');
  expect(await settle(world, late)).toBe(false);
});

test('a person holds neither a plan twice nor two slots at once', async () => {
  const member = await addMember(world);
  const plan = await addPlan(world);
  await ok(placeOrder(member, basketOf(member, plan)));
  const otherDays = plan.slots.slice(2, 4).map(slot => slot.id);
  expect(
    await placeOrder(member, {...basketOf(member, plan), slotIds: otherDays}),
  ).toMatchObject(refused(422, 'already_subscribed'));

  const mondayAt = (start, end) =>
    addPlan(world, {slotsPerWeek: 1, times: [{weekday: 1, start, end}]});
  expect(
    await placeOrder(
      member,
      basketOf(member, await mondayAt('17:30', '18:30')),
    ),
  ).toMatchObject(refused(422, 'slots_overlap'));
  expect(
    (
      await placeOrder(
        member,
        basketOf(member, await mondayAt('18:00', '19:00')),
      )
    ).status,
  ).toBe(200);
});

test("exactly the plan's number of its own slots is chosen", async () => {
  const plan = await addPlan(world);
  const other = await addPlan(world);
  const [first] = plan.slotIds;
  const choosing = slotIds => orderForChildren(plan, 1, {slotIds});
  expect(await choosing([first])).toMatchObject(
    refused(422, 'wrong_slot_count'),
  );
  expect(await choosing([first, other.slotIds[1]])).toMatchObject(
    refused(422, 'unknown_slot'),
  );
  expect(await choosing([first, first.toUpperCase()])).toMatchObject(
    refused(400, 'invalid_input', {field: 'slotIds'}),
  );
  expect(await booked(world, plan)).toBe(0);
});
