import {columnTitles} from '@douz/domain/contracts/import-columns';
import type {Language} from '@douz/domain/contracts/values';
import {writeDate} from '@douz/domain/format/dates';
import {inLanguage} from '@douz/domain/format/language';
import {readablePhone} from '@douz/domain/text/phone';
import {eq, sql} from 'drizzle-orm';
import {beneficiaries} from '../../../beneficiaries/beneficiaries.tables';
import {
  activities,
  facilities,
  plans,
} from '../../../catalogue/catalogue.tables';
import type {Queryable} from '../../../database/database';
import {subscriptions} from '../../../subscriptions/subscriptions.tables';
import {imports} from '../imports.tables';

/** Small enough that writing one never holds a gate up. */
const PAGE_ROWS = 200;

// No birth date: with the reference, it is all that linking asks for.
const COLUMNS = [
  'reference',
  'fullName',
  'phone',
  'facility',
  'activity',
  'plan',
  'endDate',
] as const;

function readPage(db: Queryable, importId: string, first: number) {
  const ids = db
    .select({
      ids: sql`${imports.subscriptionIds}[${first}:${first + PAGE_ROWS - 1}]`,
    })
    .from(imports)
    .where(eq(imports.id, importId));
  return db
    .select({
      reference: subscriptions.reference,
      endDate: subscriptions.endDate,
      fullName: beneficiaries.fullName,
      phone: beneficiaries.phone,
      facility: facilities.names,
      activity: activities.names,
      plan: plans.names,
    })
    .from(subscriptions)
    .innerJoin(
      sql`unnest(${ids}) with ordinality as listed (id, place)`,
      eq(subscriptions.id, sql`listed.id`),
    )
    .innerJoin(
      beneficiaries,
      eq(beneficiaries.id, subscriptions.onSitePersonId),
    )
    .innerJoin(facilities, eq(facilities.id, subscriptions.facilityId))
    .innerJoin(plans, eq(plans.id, subscriptions.planId))
    .innerJoin(activities, eq(activities.id, plans.activityId))
    .orderBy(sql`listed.place`);
}

/** The members of an import with their references, facility by facility. */
export async function* referenceRows(
  db: Queryable,
  importId: string,
  language: Language,
): AsyncGenerator<string[]> {
  yield COLUMNS.map(column => columnTitles[column][language]);
  for (let first = 1; ; first += PAGE_ROWS) {
    const page = await readPage(db, importId, first);
    if (page.length === 0) {
      return;
    }
    yield* page.map(
      ({reference, fullName, phone, facility, activity, plan, endDate}) => [
        reference,
        fullName,
        phone ? readablePhone(phone) : '',
        ...[facility, activity, plan].map(names => inLanguage(names, language)),
        writeDate(endDate, language, 'numeric'),
      ],
    );
  }
}
