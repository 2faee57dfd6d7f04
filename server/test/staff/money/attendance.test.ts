import {expect, test} from 'vitest';
import {addGate, addMember, addStaff} from '../../support/callers';
import {ok} from '../../support/client';
import {basketOf, placeOrder, tokenOf} from '../../support/purchases';
import {startWorld} from '../../support/world';
import {addShop, MARCH} from './sales';

const world = startWorld();

async function scanAt(time, shop, {member}) {
  world.setTime(time);
  const gate = await addGate(world, shop.plan.facilityId);
  return (await gate.scan(await tokenOf(member))).result;
}

test('visits are counted by hour, without refusals or other facilities', async () => {
  const [pool, gym] = [await addShop(world, 100), await addShop(world, 100)];
  const [early, late, elsewhere] = [
    await pool.sellByCard(),
    await pool.sellByCard(),
    await gym.sellByCard(),
  ];
  await scanAt('2027-03-01T16:50:00Z', pool, early);
  await scanAt('2027-03-01T17:05:00Z', pool, late);
  expect(await scanAt('2027-03-01T17:10:00Z', pool, late)).toBe('denied');
  await scanAt('2027-03-02T17:00:00Z', pool, late);
  expect(await scanAt('2027-03-02T17:00:00Z', gym, elsewhere)).toBe('granted');

  const {total, byHour} = await pool.read(`reports/visits?${MARCH}`);
  expect(total).toBe(3);
  expect(byHour).toHaveLength(24);
  expect(byHour.slice(16, 19)).toEqual([
    {hour: 16, visits: 1},
    {hour: 17, visits: 2},
    {hour: 18, visits: 0},
  ]);
  expect(
    await pool.read('reports/visits?startDate=2027-03-02&endDate=2027-03-02'),
  ).toMatchObject({total: 1});
});

test('fill counts paid and held seats, until an unpaid order lapses', async () => {
  const pool = await addShop(world, 100, {capacity: 4});
  await pool.sellForCash();
  const member = await addMember(world);
  await ok(placeOrder(member, basketOf(member, pool.plan)));

  const {total, bySlot} = await pool.read('reports/fill');
  expect(total).toEqual({capacity: 24, booked: 4});
  expect(bySlot.map(({booked}) => booked)).toEqual([2, 2, 0, 0, 0, 0]);

  world.setTime('2027-03-01T10:30:00Z');
  expect((await pool.read('reports/fill')).total.booked).toBe(2);
});

test("the network's fill lists the fullest facility first", async () => {
  await addShop(world, 100);
  const small = await addShop(world, 100, {capacity: 1});
  await small.sellForCash();

  const {byFacility, bySlot} = await ok(
    (await addStaff(world, 'admin')).get('/staff/reports/fill'),
  );
  expect(byFacility[0]).toMatchObject({
    facilityId: small.plan.facilityId,
    capacity: 6,
    booked: 2,
  });
  expect(bySlot).toEqual([]);
});
