import {expect, test} from 'vitest';
import {addMember, addPerson} from '../support/callers';
import {addPlan, booked} from '../support/catalogue';
import {ok, refused} from '../support/client';
import {basketOf, buy, placeOrder} from '../support/purchases';
import {startWorld} from '../support/world';

const world = startWorld();

test('a retry with the same key gets the same order, even while the first is running', async () => {
  const member = await addMember(world);
  const plan = await addPlan(world);
  const request = {...basketOf(member, plan), expectedTotal: 200};
  const orders = await Promise.all(
    [1, 2, 3, 4].map(() => ok(placeOrder(member, request, 'key'))),
  );
  expect(new Set(orders.map(order => order.id)).size).toBe(1);
  expect(await booked(world, plan)).toBe(1);
  expect(
    await placeOrder(member, {...request, method: 'counter'}, 'key'),
  ).toMatchObject(refused(422, 'idempotency_key_reused'));

  const neighbour = await addMember(world);
  expect(
    (await ok(placeOrder(neighbour, basketOf(neighbour, plan), 'key')))
      .accountId,
  ).toBe(neighbour.id);
});

test('an account has three unpaid orders at most, and can cancel any', async () => {
  const member = await addMember(world);
  const plan = await addPlan(world);
  const another = async () =>
    placeOrder(
      member,
      basketOf(member, plan, [await addPerson(world, member)]),
    );
  const answers = await Promise.all([1, 2, 3, 4, 5].map(another));
  expect(
    answers.filter(({body}) => body.code === 'too_many_unpaid_orders'),
  ).toHaveLength(2);

  const [{id}] = await ok(member.get('/orders'));
  const cancelled = await ok(member.post(`/orders/${id}/cancel`));
  expect(cancelled).toMatchObject({
    status: 'failed',
    failureReason: 'cancelled',
  });
  expect(await ok(member.post(`/orders/${id}/cancel`))).toEqual(cancelled);
  expect(await booked(world, plan)).toBe(2);
  expect((await another()).status).toBe(200);
});

test('a paid order cannot be cancelled', async () => {
  const member = await addMember(world);
  const {id} = await buy(world, member, basketOf(member, await addPlan(world)));
  expect(await member.post(`/orders/${id}/cancel`)).toMatchObject(
    refused(422, 'order_already_paid'),
  );
});

test.each([
  [{method: 'cheque'}, 'method'],
  [{expectedTotal: '200'}, 'expectedTotal'],
  [{expectedTotal: -1}, 'expectedTotal'],
  [{planId: undefined}, 'planId'],
  [{planId: "' or 1=1"}, 'planId'],
  [{beneficiaryIds: []}, 'beneficiaryIds'],
  [{processor: 'paypal'}, 'processor'],
])('%j is refused by name and changes nothing', async (change, field) => {
  const member = await addMember(world);
  const basket = basketOf(member, await addPlan(world));
  expect(await placeOrder(member, {...basket, ...change})).toMatchObject(
    refused(400, 'invalid_input', {field}),
  );
  expect(await ok(member.get('/subscriptions'))).toEqual([]);
});

test('an order needs an idempotency key', async () => {
  const member = await addMember(world);
  const request = {
    ...basketOf(member, await addPlan(world)),
    method: 'card',
    expectedTotal: 200,
  };
  expect(await member.post('/orders', request)).toMatchObject(
    refused(400, 'invalid_input', {field: 'Idempotency-Key'}),
  );
});

test("one account cannot read or use another's people, orders, tokens or PDFs", async () => {
  const owner = await addMember(world);
  const plan = await addPlan(world);
  const order = await buy(world, owner, basketOf(owner, plan));
  const stranger = await addMember(world);
  world.setTime('2027-03-25T10:00:00Z');

  const attempts = await Promise.all([
    placeOrder(stranger, basketOf(owner, plan)),
    placeOrder(stranger, {renewSubscriptionIds: order.subscriptionIds}),
    stranger.get(`/orders/${order.id}`),
    stranger.post(`/orders/${order.id}/cancel`),
    stranger.get(`/subscriptions/${order.subscriptionIds[0]}`),
    stranger.get(`/invoices/${order.receiptId}/pdf`),
  ]);
  expect(attempts).toMatchObject(attempts.map(() => refused(404, 'not_found')));
  expect(await ok(stranger.get('/subscriptions'))).toEqual([]);
  expect(await ok(stranger.get('/invoices'))).toEqual([]);
  expect((await ok(stranger.get('/access-tokens'))).passes).toEqual([]);
});
