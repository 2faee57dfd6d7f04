import type {
  Activity,
  Closure,
  Facility,
} from '@douz/domain/contracts/catalogue';
import type {CalendarDate} from '@douz/domain/rules/calendar';
import {and, eq, getTableColumns, isNull, sql, type SQL} from 'drizzle-orm';
import type {Queryable} from '../database/database';
import {prepared} from '../database/prepared';
import {activities, facilities} from './catalogue.tables';

/** In a query on `facilities`, with a `today` placeholder. */
export const comingClosures = sql<Closure[]>`(
  select coalesce(json_agg(json_build_object(
    'id', c.id, 'startDate', c.start_date, 'endDate', c.end_date, 'reasons', c.reasons
  ) order by c.start_date), '[]')
  from closures c
  where c.facility_id = facilities.id and c.end_date >= ${sql.placeholder('today')}
)`;

function selectFacilities(db: Queryable, where?: SQL) {
  const {archivedAt, ...columns} = getTableColumns(facilities);
  const name = sql<string>`facilities.names->>'fr'`;
  const city = sql<string>`facilities.city_names->>'fr'`;
  const activityIds = sql<string[]>`array(
    select activity_id from plans
    where facility_id = facilities.id and plans.archived_at is null
    group by activity_id order by count(*) desc, activity_id
  )`;
  return db
    .select({...columns, name, city, closures: comingClosures, activityIds})
    .from(facilities)
    .where(and(isNull(archivedAt), where))
    .orderBy(city, name);
}

const oneFacility = prepared(db =>
  selectFacilities(db, eq(facilities.id, sql.placeholder('id'))).prepare(
    'facility',
  ),
);

export async function findFacility(
  db: Queryable,
  id: string,
  today: CalendarDate,
): Promise<Facility | undefined> {
  const [facility] = await oneFacility(db).execute({id, today});
  return facility;
}

export function listFacilities(
  db: Queryable,
  today: CalendarDate,
): Promise<Facility[]> {
  return selectFacilities(db).execute({today});
}

export function listActivities(db: Queryable): Promise<Activity[]> {
  const name = sql<string>`names->>'fr'`;
  return db
    .select({...getTableColumns(activities), name})
    .from(activities)
    .orderBy(name)
    .execute();
}
