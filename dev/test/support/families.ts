import {randomInt, randomUUID} from 'node:crypto';
import {signUp} from '../../src/backstage/member';
import {samplePlan} from '../../src/sample/plans';
import {facilityIds} from '../../src/sample/venues';

export const newDetails = () => ({
  fullName: 'Amina Tazi',
  email: `${randomUUID()}@douz.test`,
  phone: `+21261${randomInt(1_000_000, 9_999_999)}`,
  birthDate: '1988-04-12',
  password: 'a long enough secret',
});

/** A holder with a child of ten, and a basket for both on the 100/200 MAD plan. */
export async function newFamily(backend, plan = samplePlan(facilityIds.plain)) {
  const details = newDetails();
  const member = await signUp(backend, details);
  const [self] = await member.family();
  const child = await member.add({
    fullName: 'Omar Tazi',
    birthDate: '2016-06-15',
    relation: 'child',
  });
  const basket = {
    planId: plan.id,
    slotIds: plan.slots.slice(0, plan.slotsPerWeek).map(({id}) => id),
    beneficiaryIds: [self.id, child.id],
  };

  /** Pays for the child alone. */
  async function subscribe() {
    const order = await member.order(
      {...basket, beneficiaryIds: [child.id]},
      'card',
    );
    await backend.payByCard(order);
    return order.subscriptionIds[0];
  }
  return {...member, details, self, child, basket, subscribe};
}
