import {addMember, addStaff} from '../../support/callers';
import {addPlan} from '../../support/catalogue';
import {ok} from '../../support/client';
import {basketOf, buy} from '../../support/purchases';

export const FACILITIES = '/staff/catalogue/facilities';

/** A facility with the usual plan, and its manager. */
export async function managedFacility(world, options = {}) {
  const plan = await addPlan(world, options);
  const manager = await addStaff(world, 'manager', plan.facilityId);
  const path = `${FACILITIES}/${plan.facilityId}`;
  return {
    plan,
    manager,
    path,
    read: () => ok(manager.get(path)),
    planDraft: {
      ...plan,
      slots: undefined,
      slotIds: plan.slots.map(({id}) => id),
    },
    slotDraft: {...plan.slots[0], planIds: [plan.id]},
  };
}

export async function subscriberOf(world, plan, account = {}) {
  const member = await addMember(world, account);
  await buy(world, member, basketOf(member, plan));
  return member;
}

export async function actionsOf(world, {id}) {
  const entries = await world.query(
    'select action from audit_entries where staff_id = $1 order by id',
    [id],
  );
  return entries.map(entry => entry.action);
}
