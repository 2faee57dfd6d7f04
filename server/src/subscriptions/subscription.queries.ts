import type {WeeklySlot} from '@douz/domain/contracts/catalogue';
import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {monthOf} from '@douz/domain/rules/calendar';
import {toDirhams} from '@douz/domain/rules/money';
import {standingAt} from '@douz/domain/rules/subscriptions';
import {toIso} from '@douz/domain/rules/time';
import {desc, eq, sql, type SQL} from 'drizzle-orm';
import {beneficiaries} from '../beneficiaries/beneficiaries.tables';
import {activities, facilities, plans} from '../catalogue/catalogue.tables';
import {purchasedColumns} from '../catalogue/purchased';
import type {Queryable} from '../database/database';
import {prepared} from '../database/prepared';
import type {Moment} from '../time/network-clock';
import {subscriptions} from './subscriptions.tables';

const now = sql.placeholder('now');

/** In a query on `subscriptions`: its slots, from Monday on. */
export const weeklySlots = sql<WeeklySlot[]>`(
  select coalesce(json_agg(json_build_object(
    'id', slots.id, 'weekday', weekday, 'start', start_time, 'end', end_time
  ) order by (weekday + 6) % 7, start_time), '[]')
  from slots where slots.id = any(subscriptions.slot_ids)
)`;

/** In a query on `subscriptions`: the renewal chain of the placeholder `id`. */
export const inChain = sql`subscriptions.chain_id = (
  select link.chain_id from subscriptions link where link.id = ${sql.placeholder('id')}
)`;

const columns = {
  id: subscriptions.id,
  reference: subscriptions.reference,
  accountId: subscriptions.accountId,
  beneficiaryId: beneficiaries.id,
  beneficiaryName: beneficiaries.fullName,
  ...purchasedColumns,
  slotIds: subscriptions.slotIds,
  slots: weeklySlots,
  status: sql<Subscription['status']>`case
    when subscriptions.status = 'pending_payment' and subscriptions.held_until <= ${now}
    then 'cancelled' else subscriptions.status end`,
  startDate: subscriptions.startDate,
  endDate: subscriptions.endDate,
  price: subscriptions.price,
  source: sql<Subscription['source']>`case
    when subscriptions.on_site_person_id is null then 'app' else 'counter_linked' end`,
  orderId: subscriptions.orderId,
  renewedFromId: subscriptions.renewedFromId,
  successorId: sql<string | null>`(
    select next.id from subscriptions next
    where next.renewed_from_id = subscriptions.id and next.status <> 'cancelled'
      and (next.status = 'active' or next.held_until > ${now})
  )`,
  sessionsThisMonth: sql<number>`(
    select count(visits.session)::int from subscriptions chain
    join visits on visits.subscription_id = chain.id
    where chain.chain_id = subscriptions.chain_id
      and visits.day between ${sql.placeholder('startDate')} and ${sql.placeholder('endDate')}
  )`,
};

/** A reader of the subscriptions that match `where`, whose one placeholder is `key`. Newest first. */
function subscriptionReader<Key>(name: string, where: SQL) {
  const statement = prepared(db =>
    db
      .select(columns)
      .from(subscriptions)
      .innerJoin(
        beneficiaries,
        eq(beneficiaries.id, subscriptions.beneficiaryId),
      )
      .innerJoin(plans, eq(plans.id, subscriptions.planId))
      .innerJoin(activities, eq(activities.id, plans.activityId))
      .innerJoin(facilities, eq(facilities.id, plans.facilityId))
      .where(where)
      .orderBy(desc(subscriptions.createdAt), subscriptions.lineNumber)
      .prepare(name),
  );
  return async (
    db: Queryable,
    key: Key,
    moment: Moment,
  ): Promise<Subscription[]> => {
    const {today, zone} = moment;
    const rows = await statement(db).execute({
      key,
      today,
      now: toIso(moment.now),
      ...monthOf(today),
    });
    return rows.map(row => ({
      ...row,
      ...standingAt(row, moment.now, zone),
      price: toDirhams(row.price),
    }));
  };
}

const key = sql.placeholder('key');

export const subscriptionsOfAccount = subscriptionReader<string>(
  'account_subscriptions',
  eq(subscriptions.accountId, key),
);

export const subscriptionsWithIds = subscriptionReader<string[]>(
  'subscriptions_by_id',
  sql`subscriptions.id = any(${key})`,
);
