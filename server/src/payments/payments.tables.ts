import {tenders} from '@douz/domain/contracts/invoices';
import {sql} from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant, primaryId} from '../database/columns';
import {orders} from '../orders/orders.tables';
import {staff} from '../staff/staff.tables';

export const tender = pgEnum('tender', tenders);

/** `to_return` is money that could not pay its order; staff void or refund it. */
export const paymentState = pgEnum('payment_state', [
  'applied',
  'to_return',
  'returned',
]);

export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    tender: tender().notNull(),
    /** The processor's transaction number; the order's id for cash. */
    externalId: text().notNull(),
    /** In centimes. */
    amount: integer().notNull(),
    state: paymentState().notNull(),
    cashierId: uuid().references(() => staff.id),
    receivedAt: instant().notNull(),
    returnedAt: instant(),
  },
  table => [
    uniqueIndex('payments_once').on(
      table.orderId,
      table.tender,
      table.externalId,
      table.amount,
    ),
    uniqueIndex('payments_one_applied')
      .on(table.orderId)
      .where(sql`state = 'applied'`),
    index('payments_unapplied')
      .on(table.receivedAt)
      .where(sql`state <> 'applied'`),
    check('payments_amount', sql`amount >= 0`),
  ],
);
