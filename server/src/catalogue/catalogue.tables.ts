import type {
  ActivityIcon,
  OpeningHours,
  PlanDuration,
  PriceBand,
} from '@douz/domain/contracts/catalogue';
import type {Localized} from '@douz/domain/contracts/values';
import {sql} from 'drizzle-orm';
import {
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant, primaryId} from '../database/columns';

const localized = () => jsonb().$type<Localized>();

export const activities = pgTable('activities', {
  id: primaryId(),
  names: localized().notNull(),
  icon: text().$type<ActivityIcon>().notNull(),
});

export const facilities = pgTable(
  'facilities',
  {
    id: primaryId(),
    names: localized().notNull(),
    cityNames: localized().notNull(),
    address: localized(),
    phone: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    openingHours: jsonb().$type<OpeningHours[]>().notNull(),
    archivedAt: instant(),
  },
  () => [check('facilities_on_earth', sql`abs(lat) <= 90 and abs(lng) <= 180`)],
);

export const facilityRef = () =>
  uuid()
    .notNull()
    .references(() => facilities.id);
const activityRef = () =>
  uuid()
    .notNull()
    .references(() => activities.id);

export const closures = pgTable(
  'closures',
  {
    id: primaryId(),
    facilityId: facilityRef(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    reasons: localized().notNull(),
  },
  table => [
    index('closures_facility').on(table.facilityId, table.endDate),
    check('closures_in_order', sql`start_date <= end_date`),
  ],
);

export const plans = pgTable(
  'plans',
  {
    id: primaryId(),
    facilityId: facilityRef(),
    activityId: activityRef(),
    names: localized().notNull(),
    durationMonths: smallint().$type<PlanDuration>().notNull(),
    slotsPerWeek: smallint().notNull(),
    /** Prices in MAD, as in the contract. */
    priceBands: jsonb().$type<PriceBand[]>().notNull(),
    archivedAt: instant(),
  },
  table => [
    index('plans_facility').on(table.facilityId),
    check('plans_duration', sql`duration_months in (1, 3, 12)`),
    check('plans_slots_per_week', sql`slots_per_week >= 0`),
  ],
);

/** A weekly class. Every plan that offers it shares its capacity. */
export const slots = pgTable(
  'slots',
  {
    id: primaryId(),
    facilityId: facilityRef(),
    activityId: activityRef(),
    weekday: smallint().notNull(),
    start: text('start_time').notNull(),
    end: text('end_time').notNull(),
    capacity: integer().notNull(),
    archivedAt: instant(),
  },
  table => [
    index('slots_facility').on(table.facilityId),
    check('slots_weekday', sql`weekday between 0 and 6`),
    check('slots_in_order', sql`start_time < end_time`),
    check('slots_capacity', sql`capacity >= 0`),
  ],
);

export const planSlots = pgTable(
  'plan_slots',
  {
    planId: uuid()
      .notNull()
      .references(() => plans.id, {onDelete: 'cascade'}),
    slotId: uuid()
      .notNull()
      .references(() => slots.id, {onDelete: 'cascade'}),
  },
  table => [
    primaryKey({
      name: 'plan_slots_pkey',
      columns: [table.planId, table.slotId],
    }),
    index('plan_slots_slot').on(table.slotId),
  ],
);

export const promotions = pgTable(
  'promotions',
  {
    id: primaryId(),
    titles: localized().notNull(),
    percentOff: smallint().notNull(),
    /** In upper case. */
    code: text(),
    facilityIds: uuid().array().notNull(),
    validFrom: date().notNull(),
    validTo: date().notNull(),
    archivedAt: instant(),
  },
  () => [
    check('promotions_percent', sql`percent_off between 1 and 100`),
    check('promotions_in_order', sql`valid_from <= valid_to`),
  ],
);

/** One row, which triggers redraw whenever the public lists may have changed. */
export const catalogueRevision = pgTable('catalogue_revision', {
  revision: uuid().primaryKey(),
});
