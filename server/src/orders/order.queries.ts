import type {QuoteLine} from '@douz/domain/contracts/orders';
import {desc, eq, sql, type SQL} from 'drizzle-orm';
import {activities, facilities, plans} from '../catalogue/catalogue.tables';
import {purchasedColumns} from '../catalogue/purchased';
import {prepared} from '../database/prepared';
import {orders} from './orders.tables';

const key = sql.placeholder('key');

const refundDue = sql<boolean>`exists(
  select from payments where order_id = orders.id and state = 'to_return'
)`;

const related = {
  ...purchasedColumns,
  refundDue,
  subscriptionIds: sql<string[]>`array(
    select id from subscriptions where order_id = orders.id order by line_number
  )`,
  lines: sql<QuoteLine[]>`(
    select coalesce(json_agg(json_build_object(
      'beneficiaryId', person.id, 'fullName', person.full_name, 'age', line.age,
      'slotIds', line.slot_ids, 'startDate', line.start_date, 'endDate', line.end_date,
      'listPrice', line.band->'price', 'price', line.price / 100.0,
      'renewedFromId', line.renewed_from_id
    ) order by line.line_number), '[]')
    from subscriptions line join beneficiaries person on person.id = line.beneficiary_id
    where line.order_id = orders.id
  )`,
  receiptId: sql<string | null>`(
    select id from invoices where order_id = orders.id and kind = 'receipt'
  )`,
};

function ordersWhere(name: string, where: SQL) {
  return prepared(db =>
    db
      .select({order: orders, ...related})
      .from(orders)
      .innerJoin(plans, eq(plans.id, orders.planId))
      .innerJoin(activities, eq(activities.id, plans.activityId))
      .innerJoin(facilities, eq(facilities.id, plans.facilityId))
      .where(where)
      .orderBy(desc(orders.createdAt))
      .prepare(name),
  );
}

export type OrderQuery = ReturnType<typeof ordersWhere>;

export const orderWithId = ordersWhere('order', eq(orders.id, key));

export const orderWithCode = ordersWhere(
  'order_by_code',
  eq(orders.paymentCode, key),
);

export const ordersOfAccount = ordersWhere(
  'account_orders',
  eq(orders.accountId, key),
);

export const openOrdersOfAccount = ordersWhere(
  'open_orders',
  sql`orders.account_id = ${key} and (
    orders.status in ('created', 'pending') and orders.expires_at > ${sql.placeholder('now')}
    or ${refundDue}
  )`,
);
