import {randomUUID} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {hashPassword} from '../../src/secrets/passwords';
import {expectBooksToBalance} from '../support/books';
import {addGate, addMember, addPerson, addStaff} from '../support/callers';
import {addFacility, addPlan} from '../support/catalogue';
import {ok} from '../support/client';
import {
  basketOf,
  placeOrder,
  registerOnSite,
  tokenOf,
} from '../support/purchases';
import {approvalOf, atOnce, startTwoProcesses} from './processes';
import {insertOrder} from '../../src/orders/insert-order';
import {attemptOf} from '../../src/orders/idempotency';
import {partyOf} from '../../src/orders/party';
import {priceParty} from '../../src/orders/pricing';

const world = startTwoProcesses();
const outcome = ({body, status}) => body.code ?? status;
// Gives each side of a race a head start in turn, so that both orders of arrival occur.
const staggered = (turn, first, second) =>
  Promise.all([
    pause(Math.max(0, 5 - turn) * 8).then(first),
    pause(Math.max(0, turn - 5) * 8).then(second),
  ]);

async function subscribe(plan) {
  const member = await addMember(world);
  const order = await ok(placeOrder(member, basketOf(member, plan)));
  await world.callBack(1, await approvalOf(order));
  return {member, order};
}

test('families racing for the last seats, three slots of six each, never oversell or deadlock', async () => {
  const plan = await addPlan(world, {slotsPerWeek: 3, capacity: 10});
  const choices = fc.sample(
    fc.shuffledSubarray(
      plan.slots.map(slot => slot.id),
      {minLength: 3, maxLength: 3},
    ),
    {seed: 7, numRuns: 40},
  );
  const families = await atOnce(40, async turn => {
    const member = await addMember(world);
    const children = await atOnce(1 + (turn % 3), () =>
      addPerson(world, member),
    );
    return {
      member,
      request: {
        ...basketOf(member, plan, children),
        slotIds: choices[turn],
        expectedTotal: children.length * 100,
      },
    };
  });

  const answers = await atOnce(40, turn =>
    placeOrder(world.via(turn, families[turn].member), families[turn].request),
  );
  expect(new Set(answers.map(outcome))).toEqual(new Set([200, 'slots_full']));
  const offer = await ok(world.anyone.get(`/facilities/${plan.facilityId}`));
  const sold = answers
    .flatMap(({body}) => body.lines ?? [])
    .flatMap(line => line.slotIds);
  for (const slot of offer.plans[0].slots) {
    expect(slot.booked).toBe(sold.filter(id => id === slot.id).length);
  }
});

test('control: two orders priced before either commits oversell only without the constraint', async () => {
  const plan = await addPlan(world, {capacity: 1});
  const moment = world.clock.read();
  const [first, second] = await atOnce(2, async () => {
    const member = await addMember(world);
    const party = await partyOf(
      world.db,
      member.id,
      basketOf(member, plan),
      moment,
    );
    const priced = await priceParty(world.db, party, {}, moment);
    const terms = {
      ...attemptOf({accountId: member.id}, 'key', {}),
      collector: 'counter',
      language: 'fr',
      status: 'pending',
    };
    return {
      member,
      commit: () => world.db.transaction(tx => insertOrder(tx, priced, terms)),
    };
  });
  await first.commit();
  await expect(second.commit()).rejects.toMatchObject({
    cause: {constraint: 'slots_not_oversold'},
  });

  await world.query('alter table orders disable trigger slots_not_oversold');
  const oversold = await second.commit();
  await world.query('alter table orders enable trigger slots_not_oversold');
  await expect(expectBooksToBalance(world)).rejects.toMatchObject({
    actual: {fault: 'slots over capacity'},
  });
  await ok(second.member.post(`/orders/${oversold.id}/cancel`));
});

test('cash at the moment of expiry and a new buyer never both get the seat', async () => {
  const admin = await addStaff(world, 'admin');
  for (let turn = 0; turn < 10; turn += 1) {
    const plan = await addPlan(world, {capacity: 1});
    const [payer, rival] = await atOnce(2, () => addMember(world));
    const {id, paymentCode} = await ok(
      placeOrder(payer, {...basketOf(payer, plan), method: 'counter'}),
    );
    await world.query(
      `with hastened as (update orders set expires_at = $2 where id = $1)
      update subscriptions set held_until = $2 where order_id = $1`,
      [id, new Date(Date.now() + turn * 6)],
    );
    const answers = await Promise.all([
      world.via(0, admin).post('/staff/cash-payments', {paymentCode}),
      placeOrder(world.via(1, rival), {
        ...basketOf(rival, plan),
        expectedTotal: 200,
      }),
    ]);
    expect([
      '200 slots_full',
      'order_not_payable 200',
      'order_not_payable slots_full',
    ]).toContain(answers.map(outcome).join(' '));
  }
});

test('a callback against a cancellation is either captured or listed to be given back', async () => {
  const plan = await addPlan(world);
  await atOnce(10, async turn => {
    const member = await addMember(world);
    const order = await ok(placeOrder(member, basketOf(member, plan)));
    const notice = await approvalOf(order);
    const [answer, cancelled] = await staggered(
      turn,
      () => world.callBack(1, notice),
      () => member.post(`/orders/${order.id}/cancel`),
    );
    const {status, refundDue} = await ok(member.get(`/orders/${order.id}`));
    expect([
      ['ACTION=POSTAUTH', 'order_already_paid', 'paid', false],
      ['APPROVED', 200, 'failed', true],
    ]).toContainEqual([answer, outcome(cancelled), status, refundDue]);
  });
});

test('deletion against a new order leaves the account or the order, never half of each', async () => {
  const plan = await addPlan(world);
  const passwordHash = await hashPassword('correct horse');
  await atOnce(10, async turn => {
    const member = await addMember(world, {passwordHash});
    const answers = await staggered(
      turn * 4,
      () => member.delete('/account', {password: 'correct horse'}),
      () =>
        placeOrder(world.via(1, member), {
          ...basketOf(member, plan),
          expectedTotal: 200,
        }),
    );
    expect(['204 unauthenticated', 'order_pending 200']).toContain(
      answers.map(outcome).join(' '),
    );
  });
});

test('renewals from the phone and the counter at once make one successor', async () => {
  const plan = await addPlan(world);
  const cashier = await addStaff(world, 'cashier', plan.facilityId);
  await atOnce(5, async () => {
    const {member, order} = await subscribe(plan);
    const [subscriptionId] = order.subscriptionIds;
    await world.query(
      'update subscriptions set end_date = start_date + 5 where id = $1',
      [subscriptionId],
    );
    const request = {
      renewSubscriptionIds: [subscriptionId],
      expectedTotal: 200,
    };
    const answers = await Promise.all([
      placeOrder(world.via(0, member), request),
      placeOrder(world.via(1, member), request),
      cashier.post(
        '/staff/renewals',
        {subscriptionId},
        {'idempotency-key': randomUUID()},
      ),
    ]);
    expect(answers.map(outcome).sort()).toEqual([
      200,
      'already_renewed',
      'already_renewed',
    ]);
  });
});

test('one card at two gates lets one person in', async () => {
  const openingHours = [0, 1, 2, 3, 4, 5, 6].map(weekday => ({
    weekday,
    open: '00:00',
    close: '24:00',
  }));
  const {id: facilityId} = await addFacility(world, {openingHours});
  const plan = await addPlan(world, {facilityId, slotsPerWeek: 0});
  const gates = await atOnce(2, () => addGate(world, facilityId));
  const members = await atOnce(10, () => subscribe(plan));
  for (const {member} of members) {
    const token = await tokenOf(member);
    const verdicts = await atOnce(2, turn =>
      ok(
        world
          .via(turn, gates[turn])
          .post('/gate/scans', {scanId: member.id, token}),
      ),
    );
    expect(verdicts.map(({result, reason}) => reason ?? result).sort()).toEqual(
      ['already_entered', 'granted'],
    );
  }
});

test('locks and sign-outs hold across processes', async () => {
  const plan = await addPlan(world);
  const {reference} = await ok(
    registerOnSite(await addStaff(world, 'admin'), plan),
  );
  const member = await addMember(world);
  const guesses = await atOnce(6, turn =>
    world
      .via(turn, member)
      .post('/registrations/link', {reference, birthDate: '2000-01-01'}),
  );
  expect(guesses.map(({status}) => status).sort()).toEqual([
    422, 422, 422, 422, 423, 423,
  ]);
  await ok(world.via(0, member).delete('/session'));
  expect((await world.via(1, member).get('/account')).status).toBe(401);
});
