import {expect, test} from 'vitest';
import {addMember} from '../../support/callers';
import {addPlan, booked} from '../../support/catalogue';
import {ok, refused} from '../../support/client';
import {basketOf, placeOrder} from '../../support/purchases';
import {startWorld} from '../../support/world';
import {actionsOf, managedFacility, subscriberOf} from './support';

const world = startWorld();
const band = (minAge, maxAge, price = 100) => ({minAge, maxAge, price});

test('a second plan of the same class shares its seats', async () => {
  const {manager, path, plan, planDraft} = await managedFacility(world, {
    capacity: 1,
  });
  const {id} = await ok(
    manager.post(`${path}/plans`, {
      ...planDraft,
      names: {fr: 'Annuel'},
      durationMonths: 12,
    }),
  );
  await subscriberOf(world, {...plan, id});
  const member = await addMember(world);

  expect(await booked(world, plan)).toBe(1);
  expect(await placeOrder(member, basketOf(member, plan))).toMatchObject(
    refused(409, 'slots_full'),
  );
});

test.each([
  [
    {priceBands: [band(0, 17), band(17, 120)]},
    422,
    'bands_overlap',
    'priceBands.1.minAge',
  ],
  [{priceBands: [band(18, 17)]}, 400, 'invalid_input', 'priceBands.0.maxAge'],
  [
    {priceBands: [band(0, 17, 9.999)]},
    400,
    'invalid_input',
    'priceBands.0.price',
  ],
  [{priceBands: []}, 400, 'invalid_input', 'priceBands'],
  [{durationMonths: 6}, 400, 'invalid_input', 'durationMonths'],
  [{names: {fr: 'MENSUEL'}}, 422, 'name_taken', 'names.fr'],
])('a plan with %j is refused', async (values, status, code, field) => {
  const {manager, path, planDraft, read} = await managedFacility(world);
  const draft = {...planDraft, names: {fr: 'Été'}, ...values};

  expect(await manager.post(`${path}/plans`, draft)).toMatchObject(
    refused(status, code, {field}),
  );
  expect((await read()).plans).toHaveLength(1);
});

test('a plan cannot offer another facility’s slots', async () => {
  const {manager, path, plan, planDraft} = await managedFacility(world);
  const {slotIds} = await addPlan(world);
  expect(
    await manager.put(`${path}/plans/${plan.id}`, {...planDraft, slotIds}),
  ).toMatchObject(refused(422, 'activity_mismatch'));
});

test('a plan’s terms are free until its first order, and its prices always', async () => {
  const {manager, path, plan, planDraft} = await managedFacility(world);
  const change = values =>
    manager.put(`${path}/plans/${plan.id}`, {...planDraft, ...values});
  await ok(change({durationMonths: 3}));
  await ok(change({}));
  const member = await addMember(world);
  const order = await ok(
    placeOrder(member, {...basketOf(member, plan), method: 'counter'}),
  );

  expect(await change({durationMonths: 3})).toMatchObject(
    refused(422, 'plan_sold', {field: 'durationMonths'}),
  );
  expect(await change({slotsPerWeek: 1})).toMatchObject(
    refused(422, 'plan_sold', {field: 'slotsPerWeek'}),
  );
  await ok(change({priceBands: [band(0, 120, 999)]}));
  expect((await ok(member.get(`/orders/${order.id}`))).total).toBe(200);
  const next = await addMember(world);
  expect(
    (await ok(next.post('/orders/quote', basketOf(next, plan)))).total,
  ).toBe(999);
});

test('an unsold plan is deleted, and its slots stay', async () => {
  const {manager, path, plan, read} = await managedFacility(world);
  expect(await ok(manager.delete(`${path}/plans/${plan.id}`))).toEqual({
    outcome: 'deleted',
  });
  const {plans, slots} = await read();
  expect([plans.length, slots.length, slots[0].planIds]).toEqual([0, 6, []]);
});

test('a sold plan is archived, and can be put back on sale', async () => {
  const {manager, path, plan, read} = await managedFacility(world);
  const subscriber = await subscriberOf(world, plan);
  const next = await addMember(world);

  expect(await ok(manager.delete(`${path}/plans/${plan.id}`))).toEqual({
    outcome: 'archived',
  });
  expect((await read()).plans).toMatchObject([{archived: true, sold: true}]);
  expect(await ok(subscriber.get('/subscriptions'))).toMatchObject([
    {status: 'active'},
  ]);
  expect(await placeOrder(next, basketOf(next, plan))).toMatchObject(
    refused(422, 'plan_unavailable'),
  );
  await ok(manager.post(`${path}/plans/${plan.id}/restore`));
  await ok(placeOrder(next, basketOf(next, plan)));
  expect(await actionsOf(world, manager)).toEqual([
    'plan_archived',
    'plan_restored',
  ]);
});
