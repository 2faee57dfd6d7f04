import {randomUUID} from 'node:crypto';
import {addMember, addStaff} from '../../support/callers';
import {addPlan} from '../../support/catalogue';
import {ok} from '../../support/client';
import {basketOf, buy} from '../../support/purchases';

export const MARCH = 'startDate=2027-03-01&endDate=2027-03-31';

/** A plan at one price for all ages, with its facility's manager. */
export async function addShop(world, price, values = {}) {
  const plan = await addPlan(world, {
    priceBands: [{minAge: 0, maxAge: 120, price}],
    ...values,
  });
  // Sessions lapse when a test moves the clock, so each call signs in afresh.
  const manager = () => addStaff(world, 'manager', plan.facilityId);
  return {
    plan,
    manager,
    async sellByCard() {
      const member = await addMember(world);
      const order = await buy(world, member, basketOf(member, plan));
      return {member, order, id: order.subscriptionIds[0]};
    },
    async sellForCash() {
      const person = {
        fullName: `Omar ${randomUUID()}`,
        birthDate: '1990-01-01',
      };
      return ok(
        (await manager()).post(
          '/staff/registrations',
          {planId: plan.id, slotIds: plan.slotIds, ...person},
          {'idempotency-key': randomUUID()},
        ),
      );
    },
    async cancel({id}, refund) {
      return (await manager()).post(`/staff/subscriptions/${id}/cancel`, {
        refund,
      });
    },
    async read(path) {
      return ok((await manager()).get(`/staff/${path}`));
    },
  };
}
