import {tenders, type Tender} from '@douz/domain/contracts/invoices';
import type {
  ReportQuery,
  SplitTakings,
  TakingsReport,
} from '@douz/domain/contracts/money';
import {daysBetween, plusDays} from '@douz/domain/rules/calendar';
import {and, between, inArray, sql} from 'drizzle-orm';
import {facilities} from '../../catalogue/catalogue.tables';
import type {Queryable} from '../../database/database';
import {invoices} from '../../invoices/invoices.tables';
import {inScope} from '../scope';
import {facilityColumns} from './facility-columns';
import {takingsOf, type Subtotal} from './takings';

type TenderSubtotal = Subtotal & {tender: Tender};

/**
 * For each tender, a row per day and a row per facility. One statement reads
 * them all, so that they agree while sales go on.
 */
function subtotals(db: Queryable, query: ReportQuery) {
  return db
    .select({
      key: sql<string>`coalesce(facility_id::text, to_char(issued_on, 'YYYY-MM-DD'))`,
      facilityId: sql<string | null>`facility_id`,
      tender: invoices.tender,
      receipts: sql`count(*) filter (where kind = 'receipt')`.mapWith(Number),
      received:
        sql`coalesce(sum(amount) filter (where kind = 'receipt'), 0)`.mapWith(
          Number,
        ),
      refunded:
        sql`coalesce(sum(amount) filter (where kind = 'credit_note'), 0)`.mapWith(
          Number,
        ),
    })
    .from(invoices)
    .where(
      and(
        sql`kind <> 'invoice'`,
        between(invoices.issuedOn, query.startDate, query.endDate),
        inScope(invoices.facilityId, query),
      ),
    )
    .groupBy(sql`tender, grouping sets (issued_on, facility_id)`);
}

function split(rows: readonly TenderSubtotal[] = []): SplitTakings {
  const nets = rows.map(row => [row.tender, takingsOf([row]).net]);
  return {...takingsOf(rows), netByTender: Object.fromEntries(nets)};
}

export async function takingsReport(
  db: Queryable,
  query: ReportQuery,
): Promise<TakingsReport> {
  const rows = await subtotals(db, query);
  const byKey = new Map<string, TenderSubtotal[]>();
  for (const row of rows) {
    byKey.set(row.key, [...(byKey.get(row.key) ?? []), row]);
  }
  const daily = rows.filter(row => row.facilityId === null);
  const days = daysBetween(query.startDate, query.endDate) + 1;
  const places = await db
    .select(facilityColumns)
    .from(facilities)
    .where(
      inArray(facilities.id, [
        ...new Set(rows.flatMap(row => row.facilityId ?? [])),
      ]),
    );

  return {
    total: takingsOf(daily),
    byDay: Array.from({length: days}, (_, day) => {
      const date = plusDays(query.startDate, day);
      return {date, ...split(byKey.get(date))};
    }),
    byFacility: places
      .map(place => ({...place, ...split(byKey.get(place.facilityId))}))
      .sort((a, b) => b.net - a.net),
    byTender: tenders.flatMap(tender => {
      const own = daily.filter(row => row.tender === tender);
      return own.length > 0 ? {tender, ...takingsOf(own)} : [];
    }),
  };
}
