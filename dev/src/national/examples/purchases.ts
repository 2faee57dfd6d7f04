import {randomUUID} from 'node:crypto';
import type {OnSiteSale} from '@douz/domain/contracts/counter';
import type {Processor} from '@douz/domain/contracts/orders';
import {send} from '../calls';
import {rareName} from '../member-lists';
import {idOf, staffTokenOf} from '../numbering';
import {orderOf, place} from '../sales';
import type {Scene} from './example';
import {addHolder} from './people';

export const newAttempt = () => ({'idempotency-key': randomUUID()});

/** The monthly swimming plan, with one more seat in two of its slots. */
export async function addSeat({pool, facility}: Scene) {
  const swimming = facility * 4;
  const slotIds = [0, 1].map(slot => idOf('slot', swimming * 25 + slot));
  // One at a time, since a sale locks them in its own order.
  for (const id of slotIds) {
    await pool.query('update slots set capacity = capacity + 1 where id = $1', [
      id,
    ]);
  }
  return {planId: idOf('plan 1 ', swimming), slotIds};
}

/** A new holder's order. With no processor, it is to be paid at the counter. */
export async function unpaidOrder(scene: Scene, processor?: Processor) {
  const holder = await addHolder(scene);
  const method = processor ? 'card' : 'counter';
  const order = orderOf(holder, await addSeat(scene), {method, processor});
  return {...(await place(scene, order)), token: holder.token};
}

export async function newRegistration(scene: Scene) {
  const person = {
    fullName: rareName(),
    birthDate: '1990-04-03',
    phone: '0700000001',
  };
  return {headers: newAttempt(), body: {...(await addSeat(scene)), ...person}};
}

export async function registerOnSite(scene: Scene) {
  const registration = await newRegistration(scene);
  const answer = await send(scene.url, {
    method: 'POST',
    path: '/staff/registrations',
    token: staffTokenOf('cashier', scene.facility),
    ...registration,
  });
  const {id, reference}: OnSiteSale = JSON.parse(String(answer));
  return {...registration.body, id, reference};
}
