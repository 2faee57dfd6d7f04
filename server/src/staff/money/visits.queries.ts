import type {ReportQuery, VisitsReport} from '@douz/domain/contracts/money';
import {daysBetween} from '@douz/domain/rules/calendar';
import {sumOf} from '@douz/domain/rules/money';
import {and, between, count, isNotNull, sql} from 'drizzle-orm';
import {visits} from '../../access/access.tables';
import type {Queryable} from '../../database/database';
import {inScope} from '../scope';

/** Counts sessions attended: neither a refusal nor coming back in is a visit. */
export async function visitsReport(
  db: Queryable,
  query: ReportQuery,
): Promise<VisitsReport> {
  const {startDate, endDate, facilityId} = query;
  // Given the days one by one, the index skips the other facilities.
  const inPeriod = facilityId
    ? sql`day = any(array(select ${startDate}::date + generate_series(0, ${daysBetween(startDate, endDate)})))`
    : between(visits.day, startDate, endDate);
  const rows = await db
    .select({hour: visits.hour, visits: count()})
    .from(visits)
    .where(
      and(
        isNotNull(visits.session),
        inPeriod,
        inScope(visits.facilityId, query),
      ),
    )
    .groupBy(visits.hour);
  return {
    total: sumOf(rows.map(row => row.visits)),
    byHour: Array.from(
      {length: 24},
      (_, hour) => rows.find(row => row.hour === hour) ?? {hour, visits: 0},
    ),
  };
}
