import {expect, test} from 'vitest';
import {addMember, addStaff} from '../../support/callers';
import {addPlan} from '../../support/catalogue';
import {ok, refused} from '../../support/client';
import {addSubscriber, auditOf, openFacility} from '../../support/desk';
import {basketOf, placeOrder, registerOnSite} from '../../support/purchases';
import {startWorld} from '../../support/world';
import {letIn, scanCard, sessionsOf} from './guarding';

const world = startWorld();
const override = (guard, subscriptionId) =>
  ok(letIn(guard, subscriptionId, {override: true}));

test('a member without the app is looked up and let in under the same rules, and logged once', async () => {
  const {plan, facilityId, cashier, guard, manager} = await openFacility(world);
  const sale = await ok(registerOnSite(cashier, plan));
  world.setTime('2027-03-01T16:44:00Z');
  const second = await ok(
    registerOnSite(
      cashier,
      await addPlan(world, {facilityId, slotsPerWeek: 0}),
    ),
  );
  const {entrants} = await ok(
    guard.post('/staff/gate/lookup', {text: 'salma'}),
  );
  expect(entrants).toMatchObject([
    {subscriptionId: sale.id, age: 11},
    {subscriptionId: second.id},
  ]);
  expect((await ok(letIn(guard, sale.id))).reason).toBe('outside_slot');

  world.setTime('2027-03-01T16:45:00Z');
  const retries = await Promise.all(
    [1, 2].map(() => ok(letIn(guard, sale.id, {scanId: 'once'}))),
  );
  expect(retries).toMatchObject([{result: 'granted'}, {result: 'granted'}]);
  expect((await ok(letIn(guard, sale.id))).reason).toBe('already_entered');
  expect(await auditOf(manager, 'gate')).toMatchObject([
    {action: 'manual_entry', label: sale.reference, author: {id: guard.id}},
  ]);
});

test('an override of a used session is logged and adds no second one', async () => {
  const {plan, guard, manager} = await openFacility(world);
  const member = await addSubscriber(world, plan);
  world.setTime('2027-03-01T17:00:00Z');
  await scanCard(guard, member);
  expect((await override(guard, member.subscriptionId)).result).toBe('granted');
  expect(await sessionsOf(member)).toBe(1);
  expect(await auditOf(manager, 'gate')).toMatchObject([
    {action: 'entry_overridden'},
  ]);
});

test("someone let in early has used the day's slot, so the card admits no one else", async () => {
  const {plan, guard, manager} = await openFacility(world);
  const member = await addSubscriber(world, plan);
  world.setTime('2027-03-01T16:30:00Z');
  expect(
    await Promise.all(
      [guard, manager].map(each => override(each, member.subscriptionId)),
    ),
  ).toMatchObject([{result: 'granted'}, {result: 'granted'}]);
  world.setTime('2027-03-01T17:00:00Z');
  expect((await scanCard(guard, member)).reason).toBe('already_entered');
  world.setTime('2027-03-01T18:30:00Z');
  await override(guard, member.subscriptionId);
  expect(await sessionsOf(member)).toBe(1);
});

test('on a day without a slot, overrides count one session', async () => {
  const {plan, facilityId} = await openFacility(world);
  const member = await addSubscriber(world, plan);
  world.setTime('2027-03-07T11:00:00Z');
  const guard = await addStaff(world, 'guard', facilityId);
  await override(guard, member.subscriptionId);
  await override(guard, member.subscriptionId);
  expect(await sessionsOf(member)).toBe(1);
});

test("no override admits an unpaid, ended or other facility's subscription", async () => {
  const {plan, facilityId, guard} = await openFacility(world);
  const paid = await addSubscriber(world, plan);
  const member = await addMember(world);
  const unpaid = await ok(
    placeOrder(member, {...basketOf(member, plan), method: 'counter'}),
  );
  expect((await override(guard, unpaid.subscriptionIds[0])).reason).toBe(
    'not_active',
  );
  const elsewhere = await openFacility(world);
  expect(
    await letIn(elsewhere.guard, paid.subscriptionId, {override: true}),
  ).toMatchObject(refused(404, 'not_found'));

  world.setTime('2027-04-05T17:00:00Z');
  const manager = await addStaff(world, 'manager', facilityId);
  expect((await override(manager, paid.subscriptionId)).reason).toBe('ended');
  expect(await auditOf(manager, 'gate')).toEqual([]);
});
