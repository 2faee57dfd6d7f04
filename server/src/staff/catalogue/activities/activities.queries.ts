import type {ManagedActivity} from '@douz/domain/contracts/managed-catalogue';
import {eq, exists, getTableColumns, sql} from 'drizzle-orm';
import {activities, plans, slots} from '../../../catalogue/catalogue.tables';
import type {Queryable} from '../../../database/database';

export function readActivities(db: Queryable): Promise<ManagedActivity[]> {
  const usedIn = (table: typeof plans | typeof slots) =>
    exists(
      db
        .select({id: table.id})
        .from(table)
        .where(eq(table.activityId, activities.id)),
    );
  return db
    .select({
      ...getTableColumns(activities),
      inUse: sql<boolean>`${usedIn(plans)} or ${usedIn(slots)}`,
    })
    .from(activities)
    .orderBy(sql`${activities.names} ->> 'fr'`);
}
