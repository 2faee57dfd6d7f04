import {expect} from 'vitest';

// Each query finds what must never exist. Seats are counted from subscriptions,
// not from the table that the server reads.
const FAULTS = {
  'slots over capacity': `
    select slots.id from slots join subscriptions on slots.id = any(slot_ids), moment
    where status <> 'cancelled' and held_until > moment.now
    group by slots.id having count(distinct beneficiary_id) > capacity`,
  'seats out of step with subscriptions': `
    select * from seats full join (
      select id as subscription_id, unnest(slot_ids) as slot_id, beneficiary_id, held_until
      from subscriptions where status <> 'cancelled' and beneficiary_id is not null
    ) due using (subscription_id, slot_id, beneficiary_id, held_until)
    where seats.slot_id is null or due.slot_id is null`,
  'orders whose payment, invoice or receipt is missing or extra': `
    select id from orders, lateral (
      select case when status = 'paid' then array[total] else '{}' end as due
    ) amounts
    where array(select amount from payments where order_id = orders.id and state = 'applied') <> due
      or array(select amount from invoices where order_id = orders.id and kind = 'invoice') <> due
      or array(select amount from invoices where order_id = orders.id and kind = 'receipt') <> due`,
  'orders whose lines do not add up': `
    select id from orders
    where total is distinct from (select sum(price) from subscriptions where order_id = orders.id)`,
  'subscriptions out of step with their order': `
    select sub.id from subscriptions sub join orders on orders.id = order_id
    where sub.status::text <> case
      when orders.status in ('created', 'pending') then 'pending_payment'
      when orders.status <> 'paid' or exists (select from invoices where subscription_id = sub.id) then 'cancelled'
      when exists (select from audit_entries where subject_id = sub.id
        and action = 'subscription_cancelled' and facts ->> 'amount' = '0') then 'cancelled'
      when sub.beneficiary_id is null then sub.status::text
      else 'active' end`,
  'seats held by nobody': `
    select id from subscriptions, moment
    where beneficiary_id is null and status <> 'cancelled' and held_until > moment.now`,
  'gaps in a number series': `
    select * from invoice_counters full join (
      select left(number, 6) as series, count(*), max(substr(number, 8)::int) from invoices group by 1
    ) issued using (series)
    where last is distinct from count or last <> max`,
};

export async function expectBooksToBalance(world) {
  const now = new Date(world.clock.now());
  for (const [fault, query] of Object.entries(FAULTS)) {
    const rows = await world.query(
      `with moment as (select $1::timestamptz as now) ${query}`,
      [now],
    );
    expect({fault, rows}).toEqual({fault, rows: []});
  }
}
