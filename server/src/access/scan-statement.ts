import type {DenialReason} from '@douz/domain/contracts/access';
import {EARLY_ENTRY_MINUTES} from '@douz/domain/rules/sessions';
import {
  MINUTE,
  toIso,
  wallClockAt,
  type Instant,
  type Zone,
} from '@douz/domain/rules/time';

/**
 * Judges a scan and stores the visit, in one round trip. `scanner` gives at most
 * one row of (id, facility_id) from $1.
 *
 * The unique indexes decide races. If the session is already used, the first
 * insert does nothing and the second stores the refusal. If the scan id is
 * already stored, the second returns the answer that it got then.
 */
function scanStatement(scanner: string): string {
  return `
with scanner as (${scanner}),
judged as (
  select scanner.id as scanner_id, scanner.facility_id, sub.id as subscription_id,
    coalesce(slot.id, sub.plan_id) as session,
    coalesce($5::denial_reason, (case
      when sub.status is distinct from 'active'
        or sub.beneficiary_id is distinct from $4::uuid then 'not_active'
      when $7::date < sub.start_date then 'not_started'
      when $7::date > sub.end_date then 'ended'
      when sub.facility_id <> scanner.facility_id then 'wrong_facility'
      when exists (
        select from closures
        where facility_id = scanner.facility_id and $7::date between start_date and end_date
      ) then 'facility_closed'
      when slot.id is not null then null
      when sub.slot_ids <> '{}' then 'outside_slot'
      when not exists (
        select from facilities,
          jsonb_to_recordset(opening_hours) as hours(weekday int, open text, close text)
        where facilities.id = scanner.facility_id and hours.weekday = $8::int
          and hours.open <= $9::text and $9::text < hours.close
      ) then 'facility_closed'
    end)::denial_reason) as reason
  from scanner
  left join subscriptions sub on sub.id = $3::uuid
  left join lateral (
    select id from slots
    where id = any(sub.slot_ids) and weekday = $8::int
      and start_time <= $10::text and $9::text < end_time
    order by start_time desc limit 1
  ) slot on true
),
admitted as (
  insert into visits (scanner_id, scan_id, facility_id, subscription_id, at, day, hour, session)
  select scanner_id, $2::text, facility_id, subscription_id, $6::timestamptz, $7::date,
    left($9::text, 2)::smallint, session
  from judged where reason is null
  on conflict do nothing
  returning reason, subscription_id
),
refused as (
  insert into visits (scanner_id, scan_id, facility_id, subscription_id, at, day, hour, reason)
  select scanner_id, $2::text, facility_id, subscription_id, $6::timestamptz, $7::date,
    left($9::text, 2)::smallint, coalesce(reason, 'already_entered')
  from judged where not exists (select from admitted)
  on conflict (scanner_id, scan_id) do update set scan_id = excluded.scan_id
  returning reason, subscription_id
)
select reason, subscription_id as "subscriptionId" from admitted
union all select reason, subscription_id from refused`;
}

/** $1 is the fingerprint of the gate's key. */
export const GATE_SCAN = {
  name: 'gate_scan',
  text: scanStatement(
    'select id, facility_id from gates where fingerprint = $1::text and revoked_at is null',
  ),
};

/** $1 is [the member of staff, the facility]. */
export const STAFF_SCAN = {
  name: 'staff_scan',
  text: scanStatement(
    'select ($1::uuid[])[1] as id, ($1::uuid[])[2] as facility_id',
  ),
};

/** What is known of a card before the database is asked. */
export interface Presented {
  sub?: string;
  ben?: string;
  denial?: DenialReason;
}

/** $2 to $10. */
export function scanValues(
  scanId: string,
  {sub, ben, denial}: Presented,
  now: Instant,
  zone: Zone,
) {
  const {date, weekday, time} = wallClockAt(now, zone);
  const soon = wallClockAt(now + EARLY_ENTRY_MINUTES * MINUTE, zone);
  const latestStart = soon.date === date ? soon.time : '24:00';
  return [
    scanId,
    sub,
    ben,
    denial,
    toIso(now),
    date,
    weekday,
    time,
    latestStart,
  ];
}
