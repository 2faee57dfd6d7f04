import {expect, test, vi} from 'vitest';
import {AccountEraser} from '../../src/accounts/personal-data/account-eraser';
import {CardProcessors} from '../../src/payments/card-processors';
import {signatureOf} from '../../src/payments/fatourati/signature';
import {addMember, addPerson, addStaff} from '../support/callers';
import {addPlan, addPromotion, booked} from '../support/catalogue';
import {ok, refused} from '../support/client';
import {mailsTo} from '../support/inbox';
import {basketOf, placeOrder} from '../support/purchases';
import {startWorld} from '../support/world';

const world = startWorld();

async function orderBill({withChild = false} = {}) {
  const member = await addMember(world);
  const people = withChild
    ? [member.self, await addPerson(world, member)]
    : [member.self];
  const plan = await addPlan(world);
  const order = await ok(
    placeOrder(member, {
      ...basketOf(member, plan, people),
      processor: 'fatourati',
    }),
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

const creditedFor = async order => {
  const notes = await world.query(
    "select amount from invoices where order_id = $1 and kind = 'credit_note' order by number",
    [order.id],
  );
  return notes.map(({amount}) => amount / 100);
};

test('the family gets one letter for a cancellation, with each credit note', async () => {
  const {member, notify} = await orderBill({withChild: true});
  await notify('payment');
  await notify('cancellation');
  await notify('cancellation');
  const letters = (await mailsTo(world, member.email)).filter(
    ({subject}) => subject === 'Subscription cancelled',
  );
  expect(letters).toHaveLength(1);
  expect(letters[0].text).toMatch(/300\sMAD[^]*Amina Alaoui[^]*Yassine Alaoui/);
  expect(letters[0].attachments).toHaveLength(2);
});

test.each([
  [0, [200]],
  [50, [50, 150]],
  [200, [200]],
])(
  'after staff refunded %d MAD, a cancellation credits the rest',
  async (refund, notes) => {
    const {plan, order, notify} = await orderBill();
    await notify('payment');
    const manager = await addStaff(world, 'manager', plan.facilityId);
    await ok(
      manager.post(`/staff/subscriptions/${order.subscriptionIds[0]}/cancel`, {
        refund,
      }),
    );
    await notify('cancellation');
    expect(await creditedFor(order)).toEqual(notes);
  },
);

test('a cancellation is credited even after the account is deleted', async () => {
  const {member, order, notify} = await orderBill();
  await notify('payment');
  await world.server.get(AccountEraser).erase(member.id);
  await notify('cancellation');
  expect(await creditedFor(order)).toEqual([200]);
});

test('Fatourati hears nothing of a total of 0', async () => {
  const register = vi.spyOn(world.server.get(CardProcessors), 'register');
  const member = await addMember(world);
  const plan = await addPlan(world);
  await addPromotion(world, plan, {percentOff: 100});
  const order = await ok(
    placeOrder(member, {...basketOf(member, plan), processor: 'fatourati'}),
  );
  expect(order.status).toBe('paid');
  expect(register).not.toHaveBeenCalled();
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
