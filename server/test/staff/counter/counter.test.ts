import {groupDigits} from '@douz/domain/text/codes';
import {describe, expect, test} from 'vitest';
import {addMember, addStaff} from '../../support/callers';
import {
  addFacility,
  addPlan,
  addPromotion,
  booked,
} from '../../support/catalogue';
import {ok, refused} from '../../support/client';
import {
  basketOf,
  buy,
  placeOrder,
  registerOnSite,
} from '../../support/purchases';
import {startWorld} from '../../support/world';

const world = startWorld();

async function openCounter(planOptions = {}) {
  const plan = await addPlan(world, planOptions);
  return {
    plan,
    cashier: await addStaff(world, 'cashier', plan.facilityId),
    member: await addMember(world),
  };
}

async function bringCode() {
  const counter = await openCounter();
  const {member, plan} = counter;
  const {paymentCode} = await ok(
    placeOrder(member, {...basketOf(member, plan), method: 'counter'}),
  );
  return {...counter, paymentCode};
}

const take = (cashier, paymentCode) =>
  cashier.post('/staff/cash-payments', {paymentCode});

describe('cash against a code', () => {
  test('two cashiers confirming it make one payment, one receipt and one audit entry', async () => {
    const {member, plan, cashier, paymentCode} = await bringCode();
    const colleague = await addStaff(world, 'cashier', plan.facilityId);
    expect(
      await ok(cashier.post('/staff/cash-payments/lookup', {paymentCode})),
    ).toMatchObject({
      status: 'pending',
      total: 200,
      holderName: 'Amina Alaoui',
      collected: null,
    });
    const [first, second] = await Promise.all([
      ok(take(cashier, paymentCode)),
      ok(take(colleague, groupDigits(paymentCode))),
    ]);
    expect(first.status).toBe('paid');
    expect(second).toEqual(first);
    expect([cashier.id, colleague.id]).toContain(first.collected.by.id);
    expect(await ok(member.get('/invoices'))).toMatchObject([
      {kind: 'receipt', tender: 'cash'},
      {kind: 'invoice'},
    ]);
    expect(
      await world.query('select from payments where order_id = $1', [first.id]),
    ).toHaveLength(1);
    expect(
      await world.query('select from audit_entries where subject_id = $1', [
        first.id,
      ]),
    ).toHaveLength(1);
  });

  test('is taken at 71:59:59 and refused at 72:00:00', async () => {
    const [early, late] = [await bringCode(), await bringCode()];
    world.setTime('2027-03-04T09:59:59Z');
    const admin = await addStaff(world, 'admin');
    expect((await take(admin, early.paymentCode)).status).toBe(200);
    world.setTime('2027-03-04T10:00:00Z');
    expect(await take(admin, late.paymentCode)).toMatchObject(
      refused(422, 'order_not_payable'),
    );
    expect((await take(admin, early.paymentCode)).status).toBe(200);
  });

  test('is not taken at another facility, or for a mistyped code', async () => {
    const {cashier, paymentCode} = await bringCode();
    const elsewhere = await addStaff(
      world,
      'cashier',
      (await addFacility(world)).id,
    );
    expect(await take(elsewhere, paymentCode)).toMatchObject(
      refused(404, 'not_found'),
    );
    const lookup = await elsewhere.post('/staff/cash-payments/lookup', {
      paymentCode,
    });
    expect(lookup).toMatchObject(
      refused(404, 'other_facility', {names: {en: 'Al Amal Pool'}}),
    );
    expect(JSON.stringify(lookup.body)).not.toMatch(/Amina|200/);
    expect(await take(cashier, '0000000001')).toMatchObject(
      refused(400, 'invalid_input', {field: 'paymentCode'}),
    );
  });
});

describe('sales on site', () => {
  test("use the app's prices and seats, once for a key", async () => {
    const {plan, cashier, member} = await openCounter({capacity: 1});
    await addPromotion(world, plan);
    const [sale, retried] = await Promise.all(
      [1, 2].map(() => ok(registerOnSite(cashier, plan, {}, 'key'))),
    );
    expect(sale).toMatchObject({
      status: 'active',
      price: 90,
      accountId: null,
      reference: expect.stringMatching(/^REG-[A-Z0-9]{8}$/),
    });
    expect(retried).toEqual(sale);
    expect(await placeOrder(member, basketOf(member, plan))).toMatchObject(
      refused(409, 'slots_full'),
    );
    expect(
      await registerOnSite(cashier, plan, {fullName: 'Nadia Tazi'}),
    ).toMatchObject(refused(409, 'slots_full'));
    expect(
      await world.query(
        "select from beneficiaries where full_name = 'Nadia Tazi'",
      ),
    ).toEqual([]);
  });

  test('tell namesakes apart by their phone', async () => {
    const {plan, cashier} = await openCounter();
    await ok(registerOnSite(cashier, plan, {phone: '0611111111'}));
    expect(
      await registerOnSite(cashier, plan, {fullName: 'salma  IDRISSI'}),
    ).toMatchObject(refused(422, 'already_subscribed'));
    expect(
      (await registerOnSite(cashier, plan, {phone: '0622222222'})).status,
    ).toBe(200);
  });

  test('renew a full class, for members with and without the app', async () => {
    const {plan, cashier, member} = await openCounter({capacity: 2});
    const onSite = await ok(registerOnSite(cashier, plan));
    const inApp = await buy(world, member, basketOf(member, plan));
    world.setTime('2027-03-20T10:00:00Z');
    const manager = await addStaff(world, 'manager', plan.facilityId);
    const renew = subscriptionId =>
      ok(
        manager.post(
          '/staff/renewals',
          {subscriptionId},
          {'idempotency-key': subscriptionId},
        ),
      );

    expect(
      (await ok(manager.post('/staff/quotes', {subscriptionId: onSite.id})))
        .total,
    ).toBe(100);
    expect(await renew(onSite.id)).toMatchObject({
      startDate: '2027-04-01',
      accountId: null,
      source: 'counter_linked',
    });
    expect(await renew(inApp.subscriptionIds[0])).toMatchObject({
      status: 'active',
      accountId: member.id,
      source: 'app',
    });
    expect(await booked(world, plan)).toBe(2);
  });

  test("stay within the cashier's facility", async () => {
    const {cashier} = await openCounter();
    expect(await registerOnSite(cashier, await addPlan(world))).toMatchObject(
      refused(404, 'not_found'),
    );
  });
});
