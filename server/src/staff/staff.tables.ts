import {staffRoles} from '@douz/domain/contracts/staff';
import {sql} from 'drizzle-orm';
import {check, index, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {language} from '../accounts/accounts.tables';
import {facilities} from '../catalogue/catalogue.tables';
import {instant, primaryId} from '../database/columns';

export const staffRole = pgEnum('staff_role', staffRoles);

export const staff = pgTable(
  'staff',
  {
    id: primaryId(),
    fullName: text().notNull(),
    email: text().notNull().unique(),
    role: staffRole().notNull(),
    /** Null for an administrator, who works everywhere. */
    facilityId: uuid().references(() => facilities.id),
    /** Null until the invitation is accepted. */
    passwordHash: text(),
    language: language().notNull().default('fr'),
    createdAt: instant().notNull(),
    disabledAt: instant(),
  },
  () => [check('staff_bound', sql`(role = 'admin') = (facility_id is null)`)],
);

export const staffSessions = pgTable(
  'staff_sessions',
  {
    fingerprint: text().primaryKey(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id, {onDelete: 'cascade'}),
    lastUsedAt: instant().notNull(),
  },
  table => [index('staff_sessions_staff').on(table.staffId)],
);

/** The latest e-mailed link with which each person may choose a password. */
export const passwordLinks = pgTable('staff_password_links', {
  staffId: uuid()
    .primaryKey()
    .references(() => staff.id, {onDelete: 'cascade'}),
  fingerprint: text().notNull().unique(),
  expiresAt: instant().notNull(),
});
