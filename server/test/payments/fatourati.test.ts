import {expect, test} from 'vitest';
import {signatureOf} from '../../src/payments/fatourati/signature';
import {addMember} from '../support/callers';
import {addPlan, booked} from '../support/catalogue';
import {ok, refused} from '../support/client';
import {basketOf, placeOrder} from '../support/purchases';
import {startWorld} from '../support/world';

const world = startWorld();

async function orderBill() {
  const member = await addMember(world);
  const plan = await addPlan(world);
  const order = await ok(
    placeOrder(member, {...basketOf(member, plan), processor: 'fatourati'}),
  );
  const {reference} = order.fatourati;
  return {
    member,
    plan,
    order,
    notify: (kind, transaction = 'T1', changes?) =>
      world.fatourati.notify(kind, reference, transaction, changes),
    status: async (ref = reference) =>
      (
        await ok(
          world.anyone.get(
            `/pay/fatourati/status?token_ref=${ref}&order_id=${order.id}`,
          ),
        )
      ).status,
  };
}

test('an order gets a reference that lasts 72 hours', async () => {
  const {order, status} = await orderBill();
  expect(order).toMatchObject({
    status: 'pending',
    expiresAt: '2027-03-04T10:00:00.000Z',
    fatourati: {reference: expect.stringMatching(/^\d{13}$/)},
  });
  expect(await ok(world.anyone.get(order.hostedPageUrl))).toContain(
    order.fatourati.reference,
  );
  expect([await status(), await status('1')]).toEqual(['PENDING', 'NOT_FOUND']);
  world.setTime('2027-03-04T10:00:00Z');
  expect(await status()).toBe('EXPIRED');
});

test('a notice pays it once, and a second payment is refused', async () => {
  const {member, notify, status} = await orderBill();
  const paid = await notify('payment');
  const [receipt] = await ok(member.get('/invoices'));
  expect(paid).toEqual({status: 200, body: {receiptNumber: receipt.number}});
  expect(await notify('payment')).toEqual(paid);
  expect(await notify('payment', 'T2')).toMatchObject({
    status: 400,
    body: {timestamp: '2027-03-01T10:00:00.000Z'},
  });
  await notify('cancellation', 'T2');
  expect(await status()).toBe('PAID');
  expect(await ok(member.get('/orders'))).toEqual([]);
});

test('a wrong amount or signature pays nothing', async () => {
  const {order, notify, status} = await orderBill();
  expect((await notify('payment', 'T1', {totalAmount: 1})).status).toBe(400);
  const forged = {
    merchantCode: world.env.FATOURATI_MERCHANT_CODE,
    store: world.env.FATOURATI_STORE,
    tokenRef: order.fatourati.reference,
    orderId: order.id,
    totalAmount: 200,
    currency: '504',
    fatouratiTransactionNumber: 'T3',
    decisionCode: 0,
  };
  expect(
    await world.anyone.post('/pay/fatourati/payment', forged, {
      'x-signature': '00',
    }),
  ).toMatchObject({status: 400, body: {reference: forged.tokenRef}});
  expect(await status()).toBe('PENDING');
});

test('a cancellation ends an unpaid order', async () => {
  const {plan, notify, status} = await orderBill();
  expect((await notify('cancellation', '')).status).toBe(200);
  expect([await status(), await booked(world, plan)]).toEqual(['CANCELLED', 0]);
});

test('a cancellation after the payment takes the subscription back, with one credit note', async () => {
  const {member, plan, notify, status} = await orderBill();
  await notify('payment');
  await notify('cancellation');
  await notify('cancellation');
  expect((await notify('payment')).status).toBe(400);
  expect([await status(), await booked(world, plan)]).toEqual(['CANCELLED', 0]);
  expect(await ok(member.get('/invoices'))).toMatchObject([
    {kind: 'credit_note', amount: 200},
    {kind: 'receipt'},
    {kind: 'invoice'},
  ]);
});

test('the plain SHA-256 signature leaves out blank values', () => {
  const settings = {
    merchantCode: 'M',
    store: 'S',
    apiKey: 'K',
    signature: 'sha256',
  };
  // printf '270.00|504|M|S|ref|K' | sha256sum
  expect(signatureOf(settings, 27000, [' ', 'ref', null])).toBe(
    'cda09c26260d5731c8410c34ca9ddd932eddd3b61bef2aa9611f41e226e0742c',
  );
});

test('when Fatourati does not answer, the order fails and holds no seat', async () => {
  const member = await addMember(world);
  const plan = await addPlan(world);
  world.fatourati.setDown(true);
  const answer = await placeOrder(member, {
    ...basketOf(member, plan),
    processor: 'fatourati',
  });
  world.fatourati.setDown(false);
  expect(answer).toMatchObject(refused(503, 'processor_unavailable'));
  expect(await booked(world, plan)).toBe(0);
});
