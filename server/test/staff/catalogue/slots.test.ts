import {expect, test} from 'vitest';
import {addMember} from '../../support/callers';
import {ok, refused} from '../../support/client';
import {basketOf, placeOrder} from '../../support/purchases';
import {startWorld} from '../../support/world';
import {actionsOf, managedFacility, subscriberOf} from './support';

const world = startWorld();

test.each([
  [{start: '21:30', end: '22:30'}, 422, 'slot_outside_hours'],
  [{start: '17:00', end: '19:00'}, 422, 'slot_exists'],
  [{start: '09:00', end: '10:00'}, 422, 'slot_exists'],
  [{start: '11:00', end: '11:00'}, 400, 'invalid_input'],
])('slots are added all or none: %j', async (times, status, code) => {
  const {manager, path, slotDraft, read} = await managedFacility(world);
  const slots = [
    {...slotDraft, start: '09:00', end: '10:00'},
    {...slotDraft, ...times},
  ];

  expect(await manager.post(`${path}/slots`, {slots})).toMatchObject(
    refused(status, code),
  );
  expect((await read()).slots).toHaveLength(6);
  expect(await actionsOf(world, manager)).toEqual([]);
});

test('a slot can move until it is sold, and never shrinks below its seats taken', async () => {
  const {manager, path, plan, slotDraft, read} = await managedFacility(world);
  const change = values =>
    manager.put(`${path}/slots/${slotDraft.id}`, {
      ...slotDraft,
      start: '16:00',
      ...values,
    });
  await ok(change({}));
  await subscriberOf(world, plan);
  await subscriberOf(world, plan);

  expect(await change({weekday: 0})).toMatchObject(
    refused(422, 'slot_sold', {field: 'weekday'}),
  );
  expect(await change({capacity: 1})).toMatchObject(
    refused(422, 'capacity_below_booked', {field: 'capacity'}),
  );
  await ok(change({capacity: 2}));
  expect((await read()).slots[0]).toMatchObject({
    start: '16:00',
    capacity: 2,
    booked: 2,
    sold: true,
    planIds: [plan.id],
  });
});

test('shrinking a slot during a rush of orders never leaves it oversold', async () => {
  for (let round = 0; round < 5; round += 1) {
    const {manager, path, plan, slotDraft, read} = await managedFacility(world);
    const members = await Promise.all([1, 2, 3, 4].map(() => addMember(world)));
    const calls = members.map(
      member => () =>
        placeOrder(member, {...basketOf(member, plan), expectedTotal: 200}),
    );
    calls.splice(round, 0, () =>
      manager.put(`${path}/slots/${slotDraft.id}`, {...slotDraft, capacity: 2}),
    );
    const answers = await Promise.all(calls.map(call => call()));

    const {booked, capacity} = (await read()).slots[0];
    expect([booked, capacity]).toEqual(
      answers[round].status === 204 ? [2, 2] : [4, 20],
    );
  }
});

test('a sold slot is archived: off sale, and still running for those who hold it', async () => {
  const {manager, path, plan, slotDraft, read} = await managedFacility(world);
  const subscriber = await subscriberOf(world, plan);
  const next = await addMember(world);
  const openingHours = (await read()).openingHours.filter(
    ({weekday}) => weekday !== 1,
  );

  expect(await ok(manager.delete(`${path}/slots/${slotDraft.id}`))).toEqual({
    outcome: 'archived',
  });
  expect(await ok(manager.delete(`${path}/slots/${plan.slots[5].id}`))).toEqual(
    {outcome: 'deleted'},
  );
  expect(await ok(subscriber.get('/subscriptions'))).toMatchObject([
    {nextSession: '2027-03-01T17:00:00.000Z'},
  ]);
  expect(await placeOrder(next, basketOf(next, plan))).toMatchObject(
    refused(422, 'unknown_slot'),
  );
  expect(await manager.put(`${path}/hours`, {openingHours})).toMatchObject(
    refused(422, 'hours_exclude_slots'),
  );

  await world.query(
    `update subscriptions set status = 'cancelled' where plan_id = $1`,
    [plan.id],
  );
  await ok(manager.put(`${path}/hours`, {openingHours}));
  expect(
    await manager.post(`${path}/slots/${slotDraft.id}/restore`),
  ).toMatchObject(refused(422, 'slot_outside_hours'));
  expect(await actionsOf(world, manager)).toEqual([
    'slot_archived',
    'slot_deleted',
    'hours_changed',
  ]);
});

test('a slot stays sold once its only order is cancelled', async () => {
  const {plan, read} = await managedFacility(world);
  const member = await addMember(world);
  const {id} = await ok(placeOrder(member, basketOf(member, plan)));
  await ok(member.post(`/orders/${id}/cancel`));

  const {slots} = await read();
  expect(slots.filter(({sold}) => sold).map(slot => slot.id)).toEqual(
    plan.slotIds,
  );
});
