import type {FillReport, Scope} from '@douz/domain/contracts/money';
import {percentFilled} from '@douz/domain/rules/fill';
import {sumOf} from '@douz/domain/rules/money';
import {byWeekOrder} from '@douz/domain/rules/slots';
import {toIso, type Instant} from '@douz/domain/rules/time';
import {and, eq, isNull, sum} from 'drizzle-orm';
import {activities, facilities, slots} from '../../catalogue/catalogue.tables';
import {seatsTakenAt} from '../../catalogue/seats';
import type {Queryable} from '../../database/database';
import {inScope} from '../scope';
import {facilityColumns} from './facility-columns';

const isOffered = (scope: Scope) =>
  and(isNull(slots.archivedAt), inScope(slots.facilityId, scope));

function fillByFacility(db: Queryable, scope: Scope, now: Instant) {
  return db
    .select({
      ...facilityColumns,
      capacity: sum(slots.capacity).mapWith(Number),
      booked: sum(seatsTakenAt(toIso(now))).mapWith(Number),
    })
    .from(slots)
    .innerJoin(facilities, eq(facilities.id, slots.facilityId))
    .where(and(isOffered(scope), isNull(facilities.archivedAt)))
    .groupBy(facilities.id);
}

function fillBySlot(db: Queryable, scope: Scope, now: Instant) {
  const {id, weekday, start, end, capacity} = slots;
  return db
    .select({
      id,
      weekday,
      start,
      end,
      capacity,
      booked: seatsTakenAt(toIso(now)),
      activityNames: activities.names,
    })
    .from(slots)
    .innerJoin(activities, eq(activities.id, slots.activityId))
    .where(isOffered(scope))
    .orderBy(slots.activityId);
}

/** The seats held now, by paid subscriptions and by orders waiting for payment. */
export async function fillReport(
  db: Queryable,
  scope: Scope,
  now: Instant,
): Promise<FillReport> {
  const byFacility = await fillByFacility(db, scope, now);
  const bySlot =
    scope.facilityId && byFacility.length > 0
      ? await fillBySlot(db, scope, now)
      : [];
  return {
    total: {
      capacity: sumOf(byFacility.map(row => row.capacity)),
      booked: sumOf(byFacility.map(row => row.booked)),
    },
    byFacility: byFacility.sort((a, b) => percentFilled(b) - percentFilled(a)),
    bySlot: bySlot.sort(byWeekOrder),
  };
}
