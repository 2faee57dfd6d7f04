import {randomUUID} from 'node:crypto';
import {expect, test, vi} from 'vitest';
import {addMember} from '../support/callers';
import {addPlan, booked} from '../support/catalogue';
import {ok, refused} from '../support/client';
import {basketOf, placeOrder} from '../support/purchases';
import {approvalOf, atOnce, startTwoProcesses} from './processes';

const world = startTwoProcesses();
const SEATS = 25;
const BUYERS = 40;

const untilItWorks = attempt =>
  vi.waitFor(attempt, {timeout: 100_000, interval: 250});
vi.setConfig({testTimeout: 120_000});

/** Buys as a phone and CMI would, sending the same key and the same notice until one is answered. */
async function buyPatiently(member, plan, rush) {
  const key = randomUUID();
  const order = await untilItWorks(async () => {
    const answer = await placeOrder(
      member,
      {...basketOf(member, plan), expectedTotal: 200},
      key,
    );
    rush.statuses.add(answer.status);
    return answer.status === 409 ? undefined : ok(answer);
  });
  if (order) {
    const notice = await untilItWorks(async () => {
      const approval = await approvalOf(order);
      expect(approval.oid).toBeDefined();
      return approval;
    });
    await untilItWorks(async () =>
      expect(await world.callBack(0, notice)).toBe('ACTION=POSTAUTH'),
    );
    rush.captured.push(order.id);
  }
}

/** Runs `fault` once payments are flowing and other buyers are still ordering. */
async function rushThrough(fault) {
  const plan = await addPlan(world, {capacity: SEATS});
  const waiting = await atOnce(BUYERS, () => addMember(world));
  const rush = {statuses: new Set(), captured: []};
  const buying = atOnce(10, async () => {
    while (waiting.length > 0) {
      await buyPatiently(waiting.pop(), plan, rush);
    }
  });
  await vi.waitUntil(() => rush.captured.length > 0, {
    timeout: 50_000,
    interval: 2,
  });
  expect(rush.captured.length).toBeLessThan(SEATS);
  await fault();
  await buying;

  const orders = await world.query(
    'select id, status from orders where plan_id = $1 order by id',
    [plan.id],
  );
  expect(orders).toEqual(
    rush.captured.sort().map(id => ({id, status: 'paid'})),
  );
  expect(await booked(world, plan)).toBe(SEATS);
  expect([200, 409, 503]).toEqual(expect.arrayContaining([...rush.statuses]));
}

test('a server killed in a rush of orders and callbacks loses nothing that it acknowledged', async () => {
  await rushThrough(async () => {
    const [killed] = world.processes;
    killed.child.kill('SIGKILL');
    await killed.ended;
    world.processes[0] = await world.start(killed.port);
  });
});

test('with the database cut off in a rush, callers get 503, and the same processes recover', async () => {
  const member = await addMember(world);
  await rushThrough(async () => {
    world.link.cut();
    for (const path of ['/health', '/facilities', '/subscriptions']) {
      expect(await world.via(1, member).get(path)).toMatchObject(
        refused(503, 'unavailable'),
      );
    }
    world.link.restore();
  });
  expect(await ok(world.via(1, member).get('/subscriptions'))).toEqual([]);
});

test('with the mail server down a payment goes through, and its receipt follows once, unaided', async () => {
  const member = await addMember(world);
  const order = await ok(
    placeOrder(member, basketOf(member, await addPlan(world))),
  );
  const receiptJobs = () =>
    world.query(
      "select last_error from graphile_worker._private_jobs where payload->>'orderId' = $1",
      [order.id],
    );

  world.inbox.setDown(true);
  expect(await world.callBack(0, await approvalOf(order))).toBe(
    'ACTION=POSTAUTH',
  );
  await untilItWorks(async () =>
    expect(await receiptJobs()).toEqual([{last_error: expect.any(String)}]),
  );
  world.inbox.setDown(false);
  await untilItWorks(async () => expect(await receiptJobs()).toEqual([]));
  expect(
    world.inbox.messages().filter(({to}) => to === member.email),
  ).toHaveLength(1);
});
