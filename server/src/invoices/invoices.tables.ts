import {invoiceKinds} from '@douz/domain/contracts/invoices';
import {sql} from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant, primaryId} from '../database/columns';
import {orders} from '../orders/orders.tables';
import {tender} from '../payments/payments.tables';
import {staff} from '../staff/staff.tables';
import {subscriptions} from '../subscriptions/subscriptions.tables';
import type {InvoiceContent} from './invoice-content';

export const invoiceKind = pgEnum('invoice_kind', invoiceKinds);

/** Invoices, receipts and credit notes. A trigger refuses every change to them. */
export const invoices = pgTable(
  'invoices',
  {
    id: primaryId(),
    /** Its series, then its place in it: `F-2027-000001`. */
    number: text().notNull().unique(),
    kind: invoiceKind().notNull(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    /** What a credit note refunds. */
    subscriptionId: uuid().references(() => subscriptions.id),
    // No foreign key: deleting a facility would read every document.
    facilityId: uuid().notNull(),
    /** Who took or gave back the money, if it was a member of staff. */
    staffId: uuid().references(() => staff.id),
    tender: tender().notNull(),
    /** In centimes, and positive for a credit note too. */
    amount: integer().notNull(),
    issuedAt: instant().notNull(),
    issuedOn: date().notNull(),
    content: jsonb().$type<InvoiceContent>().notNull(),
  },
  table => [
    index('invoices_order').on(table.orderId),
    uniqueIndex('invoices_one_each')
      .on(table.orderId, table.kind)
      .where(sql`kind <> 'credit_note'`),
    // One by staff, and one for the rest if the processor then takes the payment back.
    uniqueIndex('invoices_one_refund')
      .on(table.subscriptionId, sql`(staff_id is null)`)
      .where(sql`subscription_id is not null`),
    // Holds every column of the takings reports, which then never read the table.
    index('invoices_takings')
      .on(
        table.issuedOn,
        table.facilityId,
        table.tender,
        table.kind,
        table.staffId,
        table.amount,
      )
      .where(sql`kind <> 'invoice'`),
    check('invoices_amount', sql`amount >= 0`),
    check(
      'invoices_refund',
      sql`(kind = 'credit_note') = (subscription_id is not null)`,
    ),
  ],
);

export type InvoiceRow = typeof invoices.$inferSelect;

/** A row and not a sequence, because a rollback must leave no gap. */
export const invoiceCounters = pgTable('invoice_counters', {
  series: text().primaryKey(),
  last: integer().notNull(),
});
