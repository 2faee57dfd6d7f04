import {sumOf, toCentimes} from '@douz/domain/rules/money';
import {beforeAll, expect, test} from 'vitest';
import {addMember, addStaff} from '../../support/callers';
import {ok, refused} from '../../support/client';
import {basketOf, placeOrder, settle} from '../../support/purchases';
import {startWorld} from '../../support/world';
import {addShop, MARCH} from './sales';

const world = startWorld();
let pool;
let gym;

beforeAll(async () => {
  pool = await addShop(world, 99.95);
  gym = await addShop(world, 200.1);

  world.setTime('2027-02-28T23:59:59Z');
  const february = await pool.sellByCard();
  world.setTime('2027-03-01T00:00:00Z');
  const paidTwice = await pool.sellByCard();
  await settle(world, paidTwice.order);
  await pool.sellForCash();
  await gym.sellForCash();
  world.setTime('2027-03-02T09:00:00Z');
  await ok(pool.cancel(february, 33.33));
  world.setTime('2027-03-31T23:59:59Z');
  await gym.sellByCard();
  const unpaid = await addMember(world);
  await ok(placeOrder(unpaid, basketOf(unpaid, gym.plan)));
});

async function askAsAdmin(query) {
  return (await addStaff(world, 'admin')).get(
    `/staff/reports/takings?${query}`,
  );
}

test('the total is receipts less credit notes, to the centime', async () => {
  const report = await ok(askAsAdmin(MARCH));
  const [books] = await world.query(
    `select sum(case kind when 'receipt' then amount when 'credit_note' then -amount end)::int as net
    from invoices where issued_at >= '2027-03-01T00:00:00Z'`,
  );

  expect(report.total).toEqual({
    receipts: 4,
    received: 600.1,
    refunded: 33.33,
    net: 566.77,
  });
  for (const rows of [report.byDay, report.byFacility, report.byTender]) {
    expect(sumOf(rows.map(({net}) => toCentimes(net)))).toBe(books.net);
  }
});

test('every day has a row, and a refund counts on the day it is made', async () => {
  const {byDay} = await ok(askAsAdmin(MARCH));

  expect(byDay).toHaveLength(31);
  expect(byDay.slice(0, 3)).toMatchObject([
    {date: '2027-03-01', net: 400, netByTender: {cmi: 99.95, cash: 300.05}},
    {date: '2027-03-02', receipts: 0, net: -33.33},
    {date: '2027-03-03', net: 0},
  ]);
});

test('takings are split by facility and by method', async () => {
  const {byFacility, byTender} = await ok(askAsAdmin(MARCH));

  expect(byFacility).toMatchObject([
    {facilityId: gym.plan.facilityId, net: 400.2},
    {
      facilityId: pool.plan.facilityId,
      net: 166.57,
      netByTender: {cmi: 66.62, cash: 99.95},
    },
  ]);
  expect(byTender).toMatchObject([
    {tender: 'cmi', net: 266.72},
    {tender: 'cash', net: 300.05},
  ]);
});

test('a manager sees their own facility, as an administrator who chooses it does', async () => {
  const own = await gym.read(`reports/takings?${MARCH}`);
  const ofGym = `${MARCH}&facilityId=${gym.plan.facilityId}`;

  expect(own.total.net).toBe(400.2);
  expect(await ok(askAsAdmin(ofGym))).toEqual(own);
  expect(
    await (await pool.manager()).get(`/staff/reports/takings?${ofGym}`),
  ).toMatchObject(refused(404, 'not_found'));
});

test('a period without sales is all zeros', async () => {
  expect(
    await ok(askAsAdmin('startDate=2026-05-01&endDate=2026-05-01')),
  ).toMatchObject({
    total: {net: 0},
    byDay: [{net: 0}],
    byFacility: [],
    byTender: [],
  });
});

test.each([
  ['startDate=2027-03-02&endDate=2027-03-01', 'endDate'],
  ['startDate=2026-01-01&endDate=2027-01-02', 'endDate'],
  ['startDate=2027-02-30&endDate=2027-03-01', 'startDate'],
])('%s is refused, naming %s', async (query, field) => {
  expect(await askAsAdmin(query)).toMatchObject(
    refused(400, 'invalid_input', {field}),
  );
});
