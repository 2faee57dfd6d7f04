import {randomUUID} from 'node:crypto';
import {cmiNotice, openHostedPage} from '@douz/dev/processors/cmi-notices';
import type {NewOrder, Order} from '@douz/domain/contracts/orders';
import {formOf, send, type Call} from './calls';
import type {Deployment} from './deployment';
import {idOf, type Family} from './numbering';

export interface NewClass {
  planId: string;
  slotIds: string[];
}

let classesOpened = 0;

/** A plan at the first facility whose two slots clash with nothing that anyone holds. */
export async function openClass(
  {pool, clock}: Deployment,
  capacity: number,
): Promise<NewClass> {
  const [planId, ...slotIds] = [randomUUID(), randomUUID(), randomUUID()];
  classesOpened += 1;
  await pool.query(
    `with plan as (
      insert into plans (id, facility_id, activity_id, names, duration_months, slots_per_week, price_bands)
      select $1::uuid, facility_id, activity_id, jsonb_build_object('fr', $1::uuid), 1, 2, price_bands from plans where id = $2
      returning *
    ), offered as (
      insert into slots (id, facility_id, activity_id, weekday, start_time, end_time, capacity)
      select slot.id, facility_id, activity_id, (extract(dow from $4::date) + 2 + place) % 7,
        to_char($5 * interval '1 minute', 'HH24:MI'), to_char(($5 + 1) * interval '1 minute', 'HH24:MI'), $6
      from plan, unnest($3::uuid[]) with ordinality slot(id, place)
      returning id
    )
    insert into plan_slots select $1::uuid, id from offered`,
    [
      planId,
      idOf('plan 1 ', 0),
      slotIds,
      clock.today(),
      classesOpened,
      capacity,
    ],
  );
  return {planId, slotIds};
}

/** An order for the holder. */
export function orderOf(
  family: Pick<Family, 'token' | 'holderId'>,
  offered: NewClass,
  way: Pick<NewOrder, 'method' | 'processor'> = {method: 'card'},
): Call {
  return {
    method: 'POST',
    path: '/orders',
    token: family.token,
    headers: {'idempotency-key': randomUUID()},
    body: {
      ...offered,
      ...way,
      beneficiaryIds: [family.holderId],
      expectedTotal: 200,
    },
  };
}

export async function place({url}: Deployment, order: Call): Promise<Order> {
  return JSON.parse(String(await send(url, order)));
}

/** Opens the order's page, and gives the callback that CMI would then send. */
export async function approvalOf({hostedPageUrl}: Order): Promise<Call> {
  const notice = cmiNotice(
    await openHostedPage(hostedPageUrl ?? ''),
    'approve',
  );
  return {
    method: 'POST',
    path: '/pay/cmi/callback',
    ...formOf(notice),
    expects: 'ACTION=POSTAUTH',
  };
}
