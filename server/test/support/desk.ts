import {addMember, addStaff} from './callers';
import {addPlan} from './catalogue';
import {ok} from './client';
import {basketOf, buy} from './purchases';

/** A facility with a plan, and one member of staff in each role. */
export async function openFacility(world, planOptions = {}) {
  const plan = await addPlan(world, planOptions);
  const {facilityId} = plan;
  return {
    plan,
    facilityId,
    cashier: await addStaff(world, 'cashier', facilityId),
    guard: await addStaff(world, 'guard', facilityId),
    manager: await addStaff(world, 'manager', facilityId),
  };
}

/** An account holder who has paid for the plan in the app. */
export async function addSubscriber(world, plan, values = {}) {
  const member = await addMember(world, values);
  const {subscriptionIds} = await buy(world, member, basketOf(member, plan));
  return {...member, subscriptionId: subscriptionIds[0]};
}

export const link = (member, {reference}, birthDate = '2015-04-03') =>
  ok(member.post('/registrations/link', {reference, birthDate}));

/** Oldest first. */
export async function auditOf(manager, topic) {
  const {entries} = await ok(manager.get(`/staff/audit?topic=${topic}`));
  return entries.reverse();
}
