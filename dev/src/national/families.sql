-- The families whose numbers are in the temporary table `batch`. Each is a parent
-- and three children, with last month's subscriptions and their present renewals.
create temporary view sales as
select m, period, f, f * 4 + place % 4 as class, place / 4 % 24 as k, today,
  case period when 'past' then start - 30 else start end as start_date,
  case period when 'past' then start - 1 else start + 29 end as end_date
from seed_terms, batch, unnest(array['past', 'present']) period,
  lateral (select m % facilities as f, m / facilities as place) here,
  lateral (select today - 5 - place % 21 as start) since;

create temporary view lines as
select sales.*, j, m * 4 + j as person,
  case j when 0 then 20000 else 10000 end as price,
  'REG-' || upper(to_hex((1::bigint << 28) + (m * 4 + j) * 2 + (period = 'present')::int)) as reference
from sales, generate_series(0, 3) j;

insert into accounts (id, full_name, email, phone, birth_date, password_hash, language, created_at)
select id_of('account', m), name_of(m * 4), 'family' || m || '@douz.example', '+2126' || 10000000 + m,
  date '1980-01-01' + m % 5000, password_hash, 'fr', today - 60
from seed_terms, batch;

insert into member_sessions (fingerprint, account_id, last_used_at)
select fingerprint_of('member_' || m), id_of('account', m), today - 1 from seed_terms, batch;

insert into beneficiaries (id, account_id, full_name, search_name, birth_date, relation, created_at)
select id_of('person', m * 4 + j), id_of('account', m), name_of(m * 4 + j), lower(name_of(m * 4 + j)),
  case j when 0 then date '1980-01-01' + m % 5000 else today - 1000 * j - 1000 - m % 999 end,
  (case j when 0 then 'self' else 'child' end)::relation, today - 60
from seed_terms, batch, generate_series(0, 3) j;

insert into orders (id, account_id, idempotency_key, request_fingerprint, facility_id, plan_id,
  subtotal, total, method, status, language, created_at, expires_at)
select id_of(period || ' order', m), id_of('account', m), period, '', id_of('facility', f), id_of('plan 1 ', class),
  50000, 50000, 'counter', 'paid', 'fr', start_date, start_date + 3
from sales;

insert into payments (order_id, tender, external_id, amount, state, cashier_id, received_at)
select id_of(period || ' order', m), 'cash', id_of(period || ' order', m), 50000, 'applied', id_of('cashier', f), start_date
from sales;

insert into subscriptions (id, reference, account_id, beneficiary_id, order_id, line_number, facility_id,
  plan_id, slot_ids, status, start_date, end_date, held_until, band, age, priced_on, price,
  renewed_from_id, chain_id, created_at)
select id_of(period, person), reference, id_of('account', m), id_of('person', person),
  id_of(period || ' order', m), j, id_of('facility', f), id_of('plan 1 ', class),
  array[id_of('slot', class * 25 + k), id_of('slot', class * 25 + 24)], 'active', start_date, end_date, end_date + 1,
  jsonb_build_object('minAge', case j when 0 then 18 else 0 end, 'maxAge', case j when 0 then 120 else 17 end, 'price', price / 100),
  case j when 0 then 40 else 10 end, start_date, price,
  case period when 'present' then id_of('past', person) end, id_of('past', person), start_date
from lines;

insert into invoices (id, number, kind, order_id, facility_id, staff_id, tender, amount, issued_at, issued_on, content)
select id_of(period || ' ' || kind, m),
  concat_ws('-', letter, extract(year from today), to_char(m * 2 + 1 + (period = 'present')::int, 'FM9999000000')), kind::invoice_kind,
  id_of(period || ' order', m), id_of('facility', f), id_of('cashier', f), 'cash', 50000, start_date, start_date, content
from (values ('invoice', 'F'), ('receipt', 'R')) kinds(kind, letter), (
  select m, period, f, today, start_date, jsonb_build_object(
    'language', 'fr', 'buyerName', name_of(m * 4), 'vatPercent', 20, 'promotion', null, 'processorRef', null,
    'seller', '{"name": "Réseau", "address": "Rabat", "email": "contact@douz.example", "ice": "001234567000089", "taxId": "1", "professionalTax": "2"}'::jsonb,
    'facilityNames', jsonb_build_object('fr', 'Complexe sportif ' || f),
    'activityNames', '{"fr": "Natation"}'::jsonb, 'planNames', '{"fr": "1 mois"}'::jsonb,
    'lines', jsonb_agg(jsonb_build_object(
      'subscriptionId', id_of(period, person), 'reference', reference, 'fullName', name_of(person),
      'startDate', start_date, 'endDate', end_date, 'listPrice', price, 'price', price))
  ) as content
  from lines group by m, period, f, today, start_date
) contents;

-- Five visits a subscription, spread over its days before today.
insert into visits (scanner_id, scan_id, facility_id, subscription_id, at, day, hour, session)
select id_of('guard', f), id_of(period || v, person), id_of('facility', f), id_of(period, person),
  day + make_time(hour, 0, 0), day, hour, id_of('slot', class * 25 + k)
from lines, generate_series(0, 4) v, lateral (
  select start_date + v * (least(end_date, today) - start_date) / 5 as day, 10 + k / 6 * 2 as hour
) visit
order by day;
