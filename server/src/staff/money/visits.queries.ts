import type {ReportQuery, VisitsReport} from '@douz/domain/contracts/money';
import {sumOf} from '@douz/domain/rules/money';
import {and, between, count, isNotNull} from 'drizzle-orm';
import {visits} from '../../access/access.tables';
import type {Queryable} from '../../database/database';
import {inScope} from '../scope';

/** Counts sessions attended: neither a refusal nor coming back in is a visit. */
export async function visitsReport(
  db: Queryable,
  query: ReportQuery,
): Promise<VisitsReport> {
  const rows = await db
    .select({hour: visits.hour, visits: count()})
    .from(visits)
    .where(
      and(
        isNotNull(visits.session),
        between(visits.day, query.startDate, query.endDate),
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
