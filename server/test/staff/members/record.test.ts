import {expect, test} from 'vitest';
import {addGate, addMember, addPerson, addStaff} from '../../support/callers';
import {addPlan} from '../../support/catalogue';
import {ok, refused} from '../../support/client';
import {addSubscriber, openFacility} from '../../support/desk';
import {basketOf, buy, placeOrder, tokenOf} from '../../support/purchases';
import {startWorld} from '../../support/world';

const world = startWorld();
const recordOf = (caller, person) => caller.get(`/staff/members/${person.id}`);

test('a record has the subscriptions, visits and receipts of one person', async () => {
  const {plan, facilityId, manager} = await openFacility(world);
  const mother = await addMember(world);
  const son = await addPerson(world, mother);
  const order = await buy(
    world,
    mother,
    basketOf(mother, plan, [mother.self, son]),
  );
  const [hers, his] = order.subscriptionIds;
  const gate = await addGate(world, facilityId);
  await gate.scan(await tokenOf(mother, his));
  world.setTime('2027-03-01T17:00:00Z');
  await gate.scan(await tokenOf(mother, his));
  await ok(manager.post(`/staff/subscriptions/${hers}/cancel`, {refund: 50}));

  expect(await ok(recordOf(manager, son))).toMatchObject({
    fullName: 'Yassine Alaoui',
    holder: {fullName: 'Amina Alaoui', phone: '+212612345678'},
    onSite: null,
    subscriptions: [{id: his, status: 'active', sessionsThisMonth: 1}],
    visits: [{result: 'granted'}, {reason: 'outside_slot'}],
    vouchers: [{id: order.receiptId, amount: 300, cashier: null}],
  });
  expect(await ok(recordOf(manager, mother.self))).toMatchObject({
    subscriptions: [{status: 'cancelled'}],
    visits: [],
    vouchers: [
      {kind: 'credit_note', amount: 50, cashier: {id: manager.id}},
      {kind: 'receipt'},
    ],
  });
});

test('staff see only what a member holds at their own facility', async () => {
  const [here, third] = [await openFacility(world), await openFacility(world)];
  const member = await addSubscriber(world, here.plan);
  await buy(
    world,
    member,
    basketOf(member, await addPlan(world, {slotsPerWeek: 0})),
  );

  expect(await ok(recordOf(here.cashier, member.self))).toMatchObject({
    subscriptions: [{id: member.subscriptionId}],
    vouchers: [{kind: 'receipt'}],
  });
  expect(await recordOf(third.cashier, member.self)).toMatchObject(
    refused(404, 'not_found'),
  );
  const admin = await addStaff(world, 'admin');
  expect((await ok(recordOf(admin, member.self))).subscriptions).toHaveLength(
    2,
  );
});

test('a lost payment code is on the record until it expires', async () => {
  const {plan, cashier} = await openFacility(world);
  const member = await addMember(world);
  const order = await ok(
    placeOrder(member, {...basketOf(member, plan), method: 'counter'}),
  );
  expect((await ok(recordOf(cashier, member.self))).paymentCodes).toEqual({
    [order.id]: order.paymentCode,
  });
  world.setTime('2027-03-04T10:00:00Z');
  const admin = await addStaff(world, 'admin');
  expect((await ok(recordOf(admin, member.self))).paymentCodes).toEqual({});
});
