import {orderSchema} from '@douz/domain/contracts/orders';
import {describe, expect, test} from 'vitest';
import {addMember, addPerson} from '../support/callers';
import {addPlan, addPromotion, booked} from '../support/catalogue';
import {ok, refused} from '../support/client';
import {basketOf, buy, placeOrder, settle} from '../support/purchases';
import {startWorld} from '../support/world';

const world = startWorld();

async function parentAndChild(planOptions = {}, childOptions = {}) {
  const member = await addMember(world);
  const child = await addPerson(world, member, childOptions);
  const plan = await addPlan(world, planOptions);
  const basket = basketOf(member, plan, [member.self, child]);
  const totalWith = async (wish = {}) =>
    (await ok(member.post('/orders/quote', {...basket, ...wish}))).total;
  return {member, child, plan, basket, totalWith};
}

describe('prices', () => {
  test('an adult and a child pay 300, or 270 with 10% off', async () => {
    const {member, plan, basket, totalWith} = await parentAndChild();
    expect(await totalWith()).toBe(300);
    const promotion = await addPromotion(world, plan);
    const order = await ok(placeOrder(member, basket));
    expect(orderSchema.parse(order)).toEqual(order);
    expect(order).toMatchObject({
      subtotal: 300,
      total: 270,
      promotionId: promotion.id,
      lines: [
        {age: 38, listPrice: 200, price: 180},
        {age: 10, listPrice: 100, price: 90},
      ],
    });
  });

  test('an age without a band names the person', async () => {
    const {member, child, basket} = await parentAndChild({
      priceBands: [{minAge: 18, maxAge: 120, price: 200}],
    });
    expect(await placeOrder(member, basket)).toMatchObject(
      refused(422, 'no_rate', {
        message: 'No rate for this age at this plan',
        beneficiaryIds: [child.id],
      }),
    );
  });

  test('no order is made at a total that the buyer did not see', async () => {
    const {member, plan, basket} = await parentAndChild();
    expect(
      await placeOrder(member, {...basket, expectedTotal: 270}),
    ).toMatchObject(refused(422, 'price_changed', {total: 300}));
    expect(await booked(world, plan)).toBe(0);
  });

  test("a code's amount outlasts a birthday and the promotion, and the period starts on payment", async () => {
    const {member, plan, basket} = await parentAndChild(
      {},
      {birthDate: '2009-03-02'},
    );
    await addPromotion(world, plan, {validTo: '2027-03-01'});
    const order = await ok(placeOrder(member, {...basket, method: 'counter'}));
    world.setTime('2027-03-03T12:00:00Z');
    await settle(world, order);
    expect(await ok(member.get('/subscriptions'))).toMatchObject([
      {price: 180, status: 'active'},
      {price: 90, startDate: '2027-03-03', endDate: '2027-04-02'},
    ]);
  });

  test('paid at 23:30 UTC on 31 January 2027, it starts that day', async () => {
    world.setTime('2027-01-31T23:30:00Z');
    const {member, basket} = await parentAndChild();
    const {lines} = await buy(world, member, basket);
    expect(lines[0]).toMatchObject({
      startDate: '2027-01-31',
      endDate: '2027-02-27',
    });
  });

  test.each([{method: 'card'}, {method: 'counter'}, {processor: 'fatourati'}])(
    'a total of 0 is paid at once with %j',
    async way => {
      const {member, plan, basket} = await parentAndChild();
      await addPromotion(world, plan, {percentOff: 100});
      expect(await ok(placeOrder(member, {...basket, ...way}))).toMatchObject({
        status: 'paid',
        total: 0,
        hostedPageUrl: null,
        paymentCode: null,
        fatourati: null,
      });
    },
  );
});

describe('promotions', () => {
  test('apply on their dates, both included, at their facilities', async () => {
    const {plan, totalWith} = await parentAndChild();
    await addPromotion(world, await addPlan(world), {percentOff: 50});
    await addPromotion(world, plan, {
      validFrom: '2027-03-02',
      validTo: '2027-03-03',
    });
    const totals = [];
    for (const time of ['01T23:59', '02T00:00', '03T23:59', '04T00:00']) {
      world.setTime(`2027-03-${time}Z`);
      totals.push(await totalWith());
    }
    expect(totals).toEqual([300, 270, 270, 300]);
  });

  test('the preselected one applies, else the best', async () => {
    const {plan, totalWith} = await parentAndChild();
    const smaller = await addPromotion(world, plan);
    await addPromotion(world, plan, {percentOff: 20});
    expect([
      await totalWith(),
      await totalWith({promotionId: smaller.id}),
    ]).toEqual([240, 270]);
  });

  test('one with a code needs it typed, and never shows it', async () => {
    const {member, plan, basket, totalWith} = await parentAndChild();
    const {id} = await addPromotion(world, plan, {
      percentOff: 50,
      code: 'RENTREE',
    });
    expect([
      await totalWith({promotionId: id}),
      await totalWith({promoCode: ' rentree '}),
    ]).toEqual([300, 150]);
    expect(
      await placeOrder(member, {...basket, promoCode: 'OTHER'}),
    ).toMatchObject(refused(422, 'promo_code_invalid'));
    const listed = await ok(world.anyone.get('/promotions'));
    expect(listed).toContainEqual(
      expect.objectContaining({id, needsCode: true}),
    );
    expect(JSON.stringify(listed)).not.toContain('RENTREE');
  });
});
