import type {Visit} from '@douz/domain/contracts/access';
import {MOST_VISITS_LISTED} from '@douz/domain/contracts/subscriptions';
import {toIso} from '@douz/domain/rules/time';
import {desc, eq, sql, type SQL} from 'drizzle-orm';
import type {Queryable} from '../database/database';
import {prepared} from '../database/prepared';
import {inChain} from '../subscriptions/subscription.queries';
import {subscriptions} from '../subscriptions/subscriptions.tables';
import {visits} from './access.tables';

function selectVisits(db: Queryable, where: SQL) {
  return db
    .select({
      id: visits.id,
      subscriptionId: subscriptions.id,
      facilityId: visits.facilityId,
      at: visits.at,
      reason: visits.reason,
    })
    .from(visits)
    .innerJoin(subscriptions, eq(subscriptions.id, visits.subscriptionId))
    .where(where)
    .orderBy(desc(visits.at), desc(visits.id));
}

function visitOf(row: Awaited<ReturnType<typeof selectVisits>>[number]): Visit {
  return {
    ...row,
    id: String(row.id),
    at: toIso(row.at),
    result: row.reason ? 'denied' : 'granted',
  };
}

const chainVisits = prepared(db =>
  selectVisits(db, inChain).limit(MOST_VISITS_LISTED).prepare('chain_visits'),
);

export async function latestVisitsOfChain(
  db: Queryable,
  subscriptionId: string,
): Promise<Visit[]> {
  const rows = await chainVisits(db).execute({id: subscriptionId});
  return rows.map(visitOf);
}

const accountVisits = prepared(db =>
  selectVisits(
    db,
    eq(subscriptions.accountId, sql.placeholder('accountId')),
  ).prepare('account_visits'),
);

export async function visitsOfAccount(
  db: Queryable,
  accountId: string,
): Promise<Visit[]> {
  const rows = await accountVisits(db).execute({accountId});
  return rows.map(visitOf);
}
