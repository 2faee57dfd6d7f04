// Someone registered on site and then linked has two records, and is one person.
import {expect, test} from 'vitest';
import {addMember, addStaff} from '../support/callers';
import {addPlan} from '../support/catalogue';
import {ok, refused} from '../support/client';
import {link, openFacility} from '../support/desk';
import {mailsTo} from '../support/inbox';
import {basketOf, buy, placeOrder, registerOnSite} from '../support/purchases';
import {startWorld} from '../support/world';

const world = startWorld();

/** Her registration runs through March. */
async function linkedChild() {
  const {plan, cashier, facilityId} = await openFacility(world);
  const member = await addMember(world);
  const linked = await link(member, await ok(registerOnSite(cashier, plan)));
  const registerAgain = async (other = plan) =>
    registerOnSite(await addStaff(world, 'cashier', facilityId), other);
  return {plan, member, linked, registerAgain};
}

test('what the family renewed in the app is not sold again at the counter', async () => {
  const {member, linked, registerAgain} = await linkedChild();
  world.setTime('2027-04-05T10:00:00Z');
  await buy(world, member, {renewSubscriptionIds: [linked.id]});
  expect(await registerAgain()).toMatchObject(
    refused(422, 'already_subscribed'),
  );
});

test('what the counter sold afresh is not renewed over the same days in the app', async () => {
  const {member, linked, registerAgain} = await linkedChild();
  world.setTime('2027-04-05T10:00:00Z');
  await ok(registerAgain());
  expect(
    await placeOrder(member, {renewSubscriptionIds: [linked.id]}),
  ).toMatchObject(refused(422, 'already_subscribed'));
});

test('a slot held under the counter’s record cannot be overlapped in the app', async () => {
  const {plan, member, linked, registerAgain} = await linkedChild();
  const onFriday = () =>
    addPlan(world, {
      facilityId: plan.facilityId,
      slotsPerWeek: 1,
      times: [{weekday: 5, start: '10:00', end: '11:00'}],
    });
  await ok(registerAgain(await onFriday()));
  const basket = basketOf(member, await onFriday(), [
    {id: linked.beneficiaryId},
  ]);
  expect(await placeOrder(member, basket)).toMatchObject(
    refused(422, 'slots_overlap'),
  );
});

test('the family is mailed the receipt of a renewal paid at the counter', async () => {
  const {plan, member, linked} = await linkedChild();
  world.setTime('2027-03-25T10:00:00Z');
  const cashier = await addStaff(world, 'cashier', plan.facilityId);
  await ok(
    cashier.post(
      '/staff/renewals',
      {subscriptionId: linked.id},
      {'idempotency-key': 'one'},
    ),
  );
  expect(await mailsTo(world, member.email)).toMatchObject([
    {text: expect.stringContaining('From 1 Apr 2027')},
  ]);
});
