import type {PriceBand} from '@douz/domain/contracts/catalogue';
import {sql} from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {accounts} from '../accounts/accounts.tables';
import {beneficiaries} from '../beneficiaries/beneficiaries.tables';
import {facilityRef, plans, slots} from '../catalogue/catalogue.tables';
import {instant, primaryId} from '../database/columns';
import {orders} from '../orders/orders.tables';

/** "Expired" is never stored: it follows from the end date. */
export const subscriptionState = pgEnum('subscription_state', [
  'pending_payment',
  'active',
  'cancelled',
]);

/** Amounts are in centimes. The row outlives its person and account, without a name. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    id: primaryId(),
    reference: text().notNull().unique('subscriptions_reference'),
    accountId: uuid().references(() => accounts.id, {onDelete: 'set null'}),
    beneficiaryId: uuid().references(() => beneficiaries.id, {
      onDelete: 'set null',
    }),
    /** The counter's record of the person, for a registration made on site. */
    onSitePersonId: uuid().references(() => beneficiaries.id),
    /** Null for an imported member. */
    orderId: uuid().references(() => orders.id),
    lineNumber: smallint().notNull().default(0),
    facilityId: facilityRef(),
    planId: uuid()
      .notNull()
      .references(() => plans.id),
    slotIds: uuid().array().notNull(),
    status: subscriptionState().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    /** When its seats come back: the order's deadline, then the end of its last day. */
    heldUntil: instant().notNull(),
    /** The rate it was sold at, for this age on this date. */
    band: jsonb().$type<PriceBand>().notNull(),
    age: smallint().notNull(),
    pricedOn: date().notNull(),
    price: integer().notNull(),
    renewedFromId: uuid().references((): AnyPgColumn => subscriptions.id),
    /** The id of the first subscription of its renewal chain. */
    chainId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index('subscriptions_account').on(table.accountId),
    index('subscriptions_beneficiary').on(table.beneficiaryId),
    index('subscriptions_on_site')
      .on(table.onSitePersonId)
      .where(sql`on_site_person_id is not null`),
    index('subscriptions_order').on(table.orderId),
    index('subscriptions_chain').on(table.chainId),
    index('subscriptions_plan').on(table.planId),
    index('subscriptions_facility').on(table.facilityId, table.endDate),
    index('subscriptions_ending')
      .on(table.endDate)
      .where(sql`status = 'active'`),
    // With `seats`, it finds every subscription that ever had a slot.
    index('subscriptions_unseated')
      .using('gin', table.slotIds)
      .with({fastupdate: false})
      .where(sql`status = 'cancelled' or beneficiary_id is null`),
    uniqueIndex('subscriptions_one_successor')
      .on(table.renewedFromId)
      .where(sql`renewed_from_id is not null and status <> 'cancelled'`),
    check('subscriptions_in_order', sql`start_date <= end_date`),
    check('subscriptions_price', sql`price >= 0`),
  ],
);

export type SubscriptionRow = typeof subscriptions.$inferSelect;

/** An index of subscriptions by slot. Triggers on `subscriptions` write it; code only reads it. */
export const seats = pgTable(
  'seats',
  {
    subscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id, {onDelete: 'cascade'}),
    slotId: uuid()
      .notNull()
      .references(() => slots.id),
    beneficiaryId: uuid().notNull(),
    heldUntil: instant().notNull(),
  },
  table => [
    primaryKey({
      name: 'seats_pkey',
      columns: [table.subscriptionId, table.slotId],
    }),
    index('seats_held').on(table.slotId, table.heldUntil, table.beneficiaryId),
  ],
);

/** Wrong birth dates given when linking, by account id and by reference. */
export const linkMismatches = pgTable('link_mismatches', {
  key: text().primaryKey(),
  count: smallint().notNull(),
  lastAt: instant().notNull(),
});
