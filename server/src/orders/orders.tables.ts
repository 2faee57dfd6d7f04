import {
  orderFailureReasons,
  orderStatuses,
  paymentMethods,
  processors,
  type FatouratiBill,
  type Quote,
} from '@douz/domain/contracts/orders';
import {sql} from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {accounts, language} from '../accounts/accounts.tables';
import {plans, promotions} from '../catalogue/catalogue.tables';
import {instant, primaryId} from '../database/columns';
import {staff} from '../staff/staff.tables';

export const orderStatus = pgEnum('order_status', orderStatuses);
export const orderFailure = pgEnum('order_failure', orderFailureReasons);
export const paymentMethod = pgEnum('payment_method', paymentMethods);
export const processor = pgEnum('processor', processors);

/** Amounts are in centimes. An unpaid order past `expiresAt` is expired, whatever `status` says. */
export const orders = pgTable(
  'orders',
  {
    id: primaryId(),
    accountId: uuid().references(() => accounts.id, {onDelete: 'set null'}),
    /** Who sold it, for a sale made on site. */
    staffId: uuid().references(() => staff.id),
    idempotencyKey: text().notNull(),
    requestFingerprint: text().notNull(),
    // No foreign key: its plan has one, and deleting a facility would read every order.
    facilityId: uuid().notNull(),
    planId: uuid()
      .notNull()
      .references(() => plans.id),
    promotionId: uuid().references(() => promotions.id),
    /** As it stood when the order was made. */
    promotion: jsonb().$type<Quote['promotion']>(),
    subtotal: integer().notNull(),
    total: integer().notNull(),
    method: paymentMethod().notNull(),
    processor: processor(),
    status: orderStatus().notNull(),
    failureReason: orderFailure(),
    paymentCode: text(),
    /** The unguessable part of the hosted page's address. */
    pageKey: text(),
    processorRef: text(),
    fatourati: jsonb().$type<FatouratiBill>(),
    language: language().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [
    uniqueIndex('orders_account_key').on(table.accountId, table.idempotencyKey),
    uniqueIndex('orders_staff_key')
      .on(table.staffId, table.idempotencyKey)
      .where(sql`staff_id is not null`),
    uniqueIndex('orders_payment_code')
      .on(table.paymentCode)
      .where(sql`payment_code is not null`),
    uniqueIndex('orders_page_key')
      .on(table.pageKey)
      .where(sql`page_key is not null`),
    index('orders_unpaid')
      .on(table.expiresAt)
      .where(sql`status in ('created', 'pending')`),
    index('orders_promotion')
      .on(table.promotionId)
      .where(sql`promotion_id is not null`),
    index('orders_plan').on(table.planId),
    check('orders_total', sql`total between 0 and subtotal`),
    check('orders_processor', sql`(method = 'card') = (processor is not null)`),
    check(
      'orders_failure',
      sql`(status = 'failed') = (failure_reason is not null)`,
    ),
  ],
);

export type OrderRow = typeof orders.$inferSelect;
