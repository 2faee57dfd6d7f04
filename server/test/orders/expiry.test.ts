import {Pool} from 'pg';
import {expect, test} from 'vitest';
import {expireLapsedOrders} from '../../src/orders/order-state';
import {addMember} from '../support/callers';
import {addPlan} from '../support/catalogue';
import {ok} from '../support/client';
import {basketOf, placeOrder} from '../support/purchases';
import {startWorld} from '../support/world';

const world = startWorld();

test('lapsed orders are locked by id, so that two who close them cannot deadlock', async () => {
  const ids = [];
  while (ids.length < 10) {
    const member = await addMember(world);
    ids.push(
      (await ok(placeOrder(member, basketOf(member, await addPlan(world))))).id,
    );
  }
  const other = await world.server.get(Pool).connect();
  await other.query('begin');
  await other.query('select from orders where id = $1 for update', [
    ids.sort()[0],
  ]);

  const closing = expireLapsedOrders(world.db, Date.parse('2027-03-02'));
  const waiting = () =>
    world.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
  await expect.poll(waiting, {timeout: 30_000}).toHaveLength(1);
  const {rowCount} = await other.query(
    'select from orders for update skip locked',
  );
  other.release(true);
  await closing;

  expect(rowCount).toBe(ids.length);
  expect(await world.query('select distinct status from orders')).toEqual([
    {status: 'expired'},
  ]);
});
