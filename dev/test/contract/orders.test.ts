import {invoiceSchema} from '@douz/domain/contracts/invoices';
import {orderSchema, quoteSchema} from '@douz/domain/contracts/orders';
import {HOUR} from '@douz/domain/rules/time';
import {isPaymentCode} from '@douz/domain/text/codes';
import {expect, test} from 'vitest';
import {PROMO_CODE} from '../../src/sample/network';
import {samplePlan} from '../../src/sample/plans';
import {facilityIds} from '../../src/sample/venues';
import {read, refusal} from '../support/answers';
import {onEachBackend} from '../support/backends';
import {newFamily} from '../support/families';

const statuses = rows => rows.map(({status}) => status);

onEachBackend(backend => {
  async function booked(slotId) {
    const {data} = await backend.http.get(`/facilities/${facilityIds.plain}`);
    return data.plans[0].slots.find(({id}) => id === slotId).booked;
  }

  test.each([
    ['no promotion', facilityIds.plain, undefined, 300],
    ['10% off', facilityIds.discounted, undefined, 270],
    ['a code not typed', facilityIds.family, undefined, 340],
    ['a code in lower case', facilityIds.family, PROMO_CODE.toLowerCase(), 255],
  ])(
    'prices an adult and a child with %s',
    async (_case, facilityId, promoCode, total) => {
      const {http, basket} = await newFamily(backend, samplePlan(facilityId));
      const quote = await read(
        quoteSchema,
        http.post('/orders/quote', {...basket, promoCode}),
      );

      expect(quote).toMatchObject({
        total,
        lines: [{age: 38, endDate: '2027-03-31'}, {age: 10}],
      });
    },
  );

  test('a card payment activates, and issues an invoice and a receipt', async () => {
    const {http, basket, order, subscriptions} = await newFamily(backend);
    const made = orderSchema.parse(await order(basket, 'card'));
    expect(made).toMatchObject({
      status: expect.stringMatching(/^(created|pending)$/),
      processor: 'cmi',
      paymentCode: null,
      hostedPageUrl: expect.stringMatching(/^http/),
    });
    expect(statuses(await subscriptions())).toEqual([
      'pending_payment',
      'pending_payment',
    ]);

    await backend.payByCard(made);
    const paid = await read(orderSchema, http.get(`/orders/${made.id}`));
    const invoices = await read(invoiceSchema.array(), http.get('/invoices'));
    const receipt = invoices.find(({id}) => id === paid.receiptId);
    const pdf = await http.get(receipt.pdfUrl, {responseType: 'arraybuffer'});

    expect(paid).toMatchObject({
      status: 'paid',
      hostedPageUrl: made.hostedPageUrl,
    });
    expect(statuses(await subscriptions())).toEqual(['active', 'active']);
    expect(invoices).toHaveLength(2);
    expect(receipt).toMatchObject({
      kind: 'receipt',
      amount: 300,
      tender: 'cmi',
      number: expect.stringMatching(/^R-2027-\d{6}$/),
    });
    expect(Buffer.from(pdf.data).toString('latin1')).toMatch(/^%PDF-/);
    expect(await refusal(http.post(`/orders/${made.id}/cancel`))).toMatchObject(
      {code: 'order_already_paid'},
    );
  });

  test('a subscription starts on the day that its cash is taken', async () => {
    const {basket, order, openOrders, subscriptions} = await newFamily(backend);
    const {id, paymentCode, createdAt, codeExpiresAt} = await order(
      basket,
      'counter',
    );
    expect(isPaymentCode(paymentCode)).toBe(true);
    expect(Date.parse(codeExpiresAt) - Date.parse(createdAt)).toBe(72 * HOUR);
    expect(await openOrders()).toMatchObject([{id, status: 'pending'}]);

    await backend.goTo('2027-03-03T09:00:00Z');
    await backend.takeCash(facilityIds.plain, paymentCode);
    expect(await openOrders()).toEqual([]);
    expect((await subscriptions())[0]).toMatchObject({
      status: 'active',
      startDate: '2027-03-03',
      endDate: '2027-04-02',
    });
  });

  test('after 73 hours a counter order has expired and its seats are free', async () => {
    const {http, basket, order, subscriptions} = await newFamily(backend);
    const slotIds = samplePlan(facilityIds.plain)
      .slots.slice(-2)
      .map(slot => slot.id);
    const {id} = await order({...basket, slotIds}, 'counter');
    expect(await booked(slotIds[0])).toBe(2);

    await backend.goTo('2027-03-04T11:00:00Z');
    expect((await http.get(`/orders/${id}`)).data.status).toBe('expired');
    expect(statuses(await subscriptions())).toEqual(['cancelled', 'cancelled']);
    expect(await booked(slotIds[0])).toBe(0);
  });

  test('a party that does not fit is told which slots are full', async () => {
    const plan = samplePlan(facilityIds.family);
    const {basket, order} = await newFamily(backend, plan);
    const slotIds = plan.slots.slice(-2).map(({id}) => id);

    expect(await refusal(order({...basket, slotIds}, 'card'))).toMatchObject({
      status: 409,
      fullSlotIds: slotIds,
      seatsLeft: {[slotIds[0]]: 1, [slotIds[1]]: 0},
    });
  });

  test('a key gives one order, and only at the total that was shown', async () => {
    const {http, basket} = await newFamily(
      backend,
      samplePlan(facilityIds.discounted),
    );
    const send = (method, expectedTotal) =>
      http.post(
        '/orders',
        {...basket, method, expectedTotal},
        {headers: {'Idempotency-Key': 'once'}},
      );
    expect(await refusal(send('counter', 300))).toMatchObject({
      code: 'price_changed',
      total: 270,
    });

    const {data} = await send('counter', 270);
    expect((await send('counter', 270)).data).toEqual(data);
    expect(await refusal(send('card', 270))).toMatchObject({
      code: 'idempotency_key_reused',
    });
  });

  test('only its holder can read or cancel an order, or order for the family', async () => {
    const {http, basket, order} = await newFamily(backend);
    const stranger = await newFamily(backend);
    const path = `/orders/${(await order(basket, 'card')).id}`;

    expect(await refusal(stranger.http.get(path))).toMatchObject({status: 404});
    expect(await refusal(stranger.http.post(`${path}/cancel`))).toMatchObject({
      status: 404,
    });
    expect(await refusal(stranger.order(basket, 'card'))).toMatchObject({
      status: 404,
    });
    expect((await http.post(`${path}/cancel`)).data).toMatchObject({
      status: 'failed',
      failureReason: 'cancelled',
    });
  });
});
