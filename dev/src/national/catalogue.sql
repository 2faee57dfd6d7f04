-- Each facility has 4 activities, 12 plans, 100 slots, a gate and one of each role.
-- The last slot of an activity lasts all day, so that a run can scan at any hour.
create function id_of(kind text, number bigint) returns uuid
language sql immutable return md5(kind || number::text)::uuid;

create function fingerprint_of(secret text) returns text
language sql immutable return translate(encode(sha256(secret::bytea), 'base64'), '+/=', '-_');

create function name_of(person bigint) returns text language sql immutable return
  case when hashint8(person / 4) / 16 % 4 = 0 then
    split_part('محمد يوسف سعيد كريم حمزه مريم سلمي هدي نور ليلي', ' ', (abs(hashint8(person)) % 10 + 1)::int) || ' ' ||
    split_part('العلوي بناني التازي الفاسي الشرقاوي الوزاني العمراني الناصري', ' ', (abs(hashint8(person / 4)) % 8 + 1)::int)
  else
    split_part('Mohamed Youssef Said Karim Hamza Omar Adam Mehdi Rayan Anas Fatima Amina Salma Houda Nour Leila Khadija Imane Sara Aya', ' ', (abs(hashint8(person)) % 20 + 1)::int) || ' ' ||
    split_part('Alaoui Bennani Tazi Fassi Cherkaoui Ouazzani Amrani Naciri Idrissi Berrada Lahlou Sebti Kettani Chraibi Mansouri Ziani', ' ', (abs(hashint8(person / 4)) % 16 + 1)::int)
  end;

create view numbered_facilities as
select f from seed_terms, generate_series(0, facilities - 1) f;

insert into activities
select id_of('activity', a - 1), jsonb_build_object('fr', initcap(icon)), icon
from unnest(array['swimming', 'fitness', 'football', 'tennis']) with ordinality kinds(icon, a);

insert into facilities (id, names, city_names, address, phone, lat, lng, opening_hours)
select id_of('facility', f),
  jsonb_build_object('fr', 'Complexe sportif ' || f, 'ar', 'المركب الرياضي ' || f, 'en', 'Sports centre ' || f),
  jsonb_build_object('fr', 'Ville ' || f % 60, 'ar', 'مدينة ' || f % 60),
  jsonb_build_object('fr', f || ', avenue Hassan II'), '+212537000000',
  30 + f % 50 / 10.0, -9 + f / 50 / 2.0,
  (select jsonb_agg(jsonb_build_object('weekday', d, 'open', '00:00', 'close', '24:00')) from generate_series(0, 6) d)
from numbered_facilities;

insert into plans (id, facility_id, activity_id, names, duration_months, slots_per_week, price_bands)
select id_of('plan ' || months || ' ', f * 4 + a), id_of('facility', f), id_of('activity', a),
  jsonb_build_object('fr', months || ' mois'), months, 2,
  '[{"minAge": 0, "maxAge": 17, "price": 100}, {"minAge": 18, "maxAge": 120, "price": 200}]'
from numbered_facilities, generate_series(0, 3) a, unnest(array[1, 3, 12]) months;

insert into slots (id, facility_id, activity_id, weekday, start_time, end_time, capacity)
select id_of('slot', (f * 4 + a) * 25 + k), id_of('facility', f), id_of('activity', a),
  (extract(dow from today)::int + case when k = 24 then 0 else 1 + k % 6 end) % 7,
  case when k = 24 then '00:00' else 10 + k / 6 * 2 || ':00' end,
  case when k = 24 then '24:00' else 11 + k / 6 * 2 || ':00' end,
  case when k = 24 then 1000 else 30 end
from seed_terms, numbered_facilities, generate_series(0, 3) a, generate_series(0, 24) k;

insert into plan_slots
select plans.id, slots.id from plans join slots using (facility_id, activity_id);

insert into promotions (titles, percent_off, code, facility_ids, valid_from, valid_to)
select jsonb_build_object('fr', 'Offre ' || p), 5 + p, 'CODE' || p,
  array(select id_of('facility', f) from numbered_facilities where f % 10 = p), today - 30, today + 30
from seed_terms, generate_series(0, 9) p;

-- pgbench cannot hash a key, so its gates have their facility's number as fingerprint.
insert into gates (facility_id, name, fingerprint, created_at)
select id_of('facility', f), 'Entrée', unnest(array[fingerprint_of('gate_' || f), f::text]), today
from seed_terms, numbered_facilities;

insert into staff (id, full_name, email, role, facility_id, password_hash, created_at)
select id_of(role::text, f), name_of(f), role::text || f || '@douz.example', role,
  case when role <> 'admin' then id_of('facility', f) end, password_hash, today
from seed_terms, numbered_facilities, unnest(enum_range(null::staff_role)) role
where role <> 'admin' or f = 0;

insert into staff_sessions (fingerprint, staff_id, last_used_at)
select fingerprint_of('staff_' || split_part(email, '@', 1)), id, created_at from staff;
