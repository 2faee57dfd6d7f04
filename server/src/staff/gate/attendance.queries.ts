import type {RosterSession} from '@douz/domain/contracts/gate';
import {weekdayOf, type CalendarDate} from '@douz/domain/rules/calendar';
import type {Instant} from '@douz/domain/rules/time';
import {and, eq, isNull, max, ne, sql} from 'drizzle-orm';
import {visits} from '../../access/access.tables';
import type {Queryable} from '../../database/database';
import {hasCardOn} from '../../subscriptions/conditions';
import {subscriptions} from '../../subscriptions/subscriptions.tables';

/** When each person last came into a facility, on any of their subscriptions. */
export async function lastEntries(
  db: Queryable,
  facilityId: string,
  personIds: string[],
  exceptScanId = '',
): Promise<Map<string | null, Instant | null>> {
  const rows = await db
    .select({personId: subscriptions.beneficiaryId, at: max(visits.at)})
    .from(subscriptions)
    .innerJoin(visits, eq(visits.subscriptionId, subscriptions.id))
    .where(
      and(
        sql`subscriptions.beneficiary_id = any(${sql.param(personIds)})`,
        eq(subscriptions.facilityId, facilityId),
        isNull(visits.reason),
        ne(visits.scanId, exceptScanId),
      ),
    )
    .groupBy(subscriptions.beneficiaryId);
  return new Map(rows.map(({personId, at}) => [personId, at]));
}

/** When each subscription was used for one of a day's sessions. */
export async function entriesToSession(
  db: Queryable,
  facilityId: string,
  date: CalendarDate,
  sessionId: string,
): Promise<Map<string | null, Instant>> {
  const rows = await db
    .select({id: visits.subscriptionId, at: visits.at})
    .from(visits)
    .where(
      and(
        eq(visits.day, date),
        eq(visits.facilityId, facilityId),
        eq(visits.session, sessionId),
      ),
    );
  return new Map(rows.map(({id, at}) => [id, at]));
}

export async function sessionsOn(
  db: Queryable,
  facilityId: string,
  date: CalendarDate,
): Promise<RosterSession[]> {
  const {rows} = await db.execute<RosterSession>(sql`
    with sessions as (
      select session.id, count(*)::int as expected from subscriptions,
        unnest(case slot_ids when '{}' then array[plan_id] else slot_ids end) session(id)
      where facility_id = ${facilityId} and ${hasCardOn(date)}
      group by session.id
    ), entries as (
      select session as id, count(*)::int as entered from visits
      where day = ${date} and facility_id = ${facilityId} and session is not null
        and (select status from subscriptions where id = subscription_id) = 'active'
      group by session
    )
    select sessions.id, expected, coalesce(entered, 0) as entered, plans.names as "planNames",
      json_build_object('id', activities.id, 'names', activities.names, 'icon', icon) as activity,
      case when slots.id is not null then json_build_object('start', start_time, 'end', end_time) end as hours
    from sessions
    left join entries on entries.id = sessions.id
    left join slots on slots.id = sessions.id and weekday = ${weekdayOf(date)}
    left join plans on plans.id = sessions.id
    join activities on activities.id = coalesce(slots.activity_id, plans.activity_id)
    order by start_time, activities.names->>'fr', duration_months, sessions.id`);
  return rows;
}
