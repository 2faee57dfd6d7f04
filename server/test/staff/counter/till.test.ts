import {expect, test} from 'vitest';
import {addStaff} from '../../support/callers';
import {ok, refused} from '../../support/client';
import {addSubscriber, openFacility} from '../../support/desk';
import {registerOnSite} from '../../support/purchases';
import {startWorld} from '../../support/world';

const world = startWorld();

async function tradeForADay() {
  const facility = await openFacility(world, {
    priceBands: [{minAge: 0, maxAge: 120, price: 99.95}],
  });
  const {plan, cashier, manager, facilityId} = facility;
  const colleague = await addStaff(world, 'cashier', facilityId);
  const sell = (seller, fullName) =>
    ok(registerOnSite(seller, plan, {fullName}));
  const refund = (id, amount) =>
    ok(manager.post(`/staff/subscriptions/${id}/cancel`, {refund: amount}));
  for (const name of ['Aya', 'Nour', 'Sara']) {
    await sell(cashier, name);
  }
  await refund((await sell(colleague, 'Omar')).id, 33.33);
  await refund((await addSubscriber(world, plan)).subscriptionId, 10);
  return {...facility, colleague};
}

test('a cashier sees her own takings alone', async () => {
  const {cashier} = await tradeForADay();
  const own = {receipts: 3, received: 299.85, refunded: 0, net: 299.85};
  expect(await ok(cashier.get('/staff/till'))).toMatchObject({
    date: '2027-03-01',
    total: own,
    byCashier: [{cashier: {id: cashier.id}, ...own}],
    vouchers: [{buyerName: 'Sara'}, {buyerName: 'Nour'}, {buyerName: 'Aya'}],
  });
});

test("a manager sees everyone's cash, equal to the report's receipts less credit notes", async () => {
  const {cashier, colleague, manager} = await tradeForADay();
  const {total, byCashier} = await ok(manager.get('/staff/till'));
  expect(byCashier.map(row => [row.cashier.id, row.net])).toEqual([
    [cashier.id, 299.85],
    [colleague.id, 99.95],
    [manager.id, -33.33],
  ]);
  expect(total).toEqual({
    receipts: 4,
    received: 399.8,
    refunded: 33.33,
    net: 366.47,
  });
  const {byTender} = await ok(
    manager.get(
      '/staff/reports/takings?startDate=2027-03-01&endDate=2027-03-01',
    ),
  );
  expect(byTender).toContainEqual({tender: 'cash', ...total});
});

test('an administrator names the facility, and each day starts from nothing', async () => {
  const {facilityId} = await tradeForADay();
  world.setTime('2027-03-02T00:00:00Z');
  const admin = await addStaff(world, 'admin');
  const path = `/staff/till?facilityId=${facilityId}`;
  expect((await ok(admin.get(path))).total.net).toBe(0);
  expect((await ok(admin.get(`${path}&date=2027-03-01`))).total.net).toBe(
    366.47,
  );
  expect(await admin.get('/staff/till')).toMatchObject(
    refused(400, 'invalid_input', {field: 'facilityId'}),
  );
});
