import {expect, test} from 'vitest';
import {ok, refused} from '../../support/client';
import {settle} from '../../support/purchases';
import {startWorld} from '../../support/world';
import {addShop} from './sales';

const world = startWorld();

async function paidTwice() {
  const shop = await addShop(world, 150);
  const {member, order} = await shop.sellByCard();
  await settle(world, order);
  const [stray] = await shop.read('stray-payments');
  return {shop, member, order, stray};
}

const markReturned = async (shop, {id}) =>
  (await shop.manager()).post(`/staff/stray-payments/${id}/returned`);

test('a second payment is listed with whom to call, and the first is not', async () => {
  const {shop, member, order} = await paidTwice();

  expect(await shop.read('stray-payments')).toMatchObject([
    {
      orderId: order.id,
      amount: 150,
      tender: 'cmi',
      payer: {fullName: member.fullName, phone: member.phone},
      returnedAt: null,
    },
  ]);
});

test('marking it returned is logged once, and the payer is no longer owed', async () => {
  const {shop, member, order, stray} = await paidTwice();

  await ok(markReturned(shop, stray));
  world.setTime('2027-03-01T11:00:00Z');
  await ok(markReturned(shop, stray));

  expect(await shop.read('stray-payments')).toMatchObject([
    {returnedAt: '2027-03-01T10:00:00.000Z'},
  ]);
  expect((await shop.read('audit')).entries).toMatchObject([
    {action: 'payment_returned', amount: 150},
  ]);
  expect(await ok(member.get(`/orders/${order.id}`))).toMatchObject({
    status: 'paid',
    refundDue: false,
  });
});

test('payments still to return come before those returned', async () => {
  const {shop, order, stray} = await paidTwice();
  await ok(markReturned(shop, stray));
  world.setTime('2027-03-01T11:00:00Z');
  await settle(world, order);

  expect(await shop.read('stray-payments')).toMatchObject([
    {returnedAt: null},
    {id: stray.id},
  ]);
});

test('the payment that paid an order cannot be marked', async () => {
  const {shop, order} = await paidTwice();
  const [applied] = await world.query(
    `select id from payments where order_id = $1 and state = 'applied'`,
    [order.id],
  );

  expect(await markReturned(shop, applied)).toMatchObject(
    refused(404, 'not_found'),
  );
});

test("another facility's manager neither sees nor marks it", async () => {
  const {stray} = await paidTwice();
  const other = await addShop(world, 150);

  expect(await other.read('stray-payments')).toEqual([]);
  expect(await markReturned(other, stray)).toMatchObject(
    refused(404, 'not_found'),
  );
});
