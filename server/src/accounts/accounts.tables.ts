import {themes} from '@douz/domain/contracts/account';
import {languages} from '@douz/domain/contracts/values';
import {sql} from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant, primaryId} from '../database/columns';

export const language = pgEnum('language', languages);
export const theme = pgEnum('theme', themes);

export const accounts = pgTable(
  'accounts',
  {
    id: primaryId(),
    fullName: text().notNull(),
    email: text().notNull().unique(),
    phone: text().notNull(),
    phoneConfirmed: boolean().notNull().default(false),
    birthDate: date().notNull(),
    passwordHash: text().notNull(),
    theme: theme().notNull().default('system'),
    language: language().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index('accounts_phone').on(table.phone),
    // Only a confirmed number is reserved, so a mistyped one blocks no one.
    uniqueIndex('accounts_confirmed_phone')
      .on(table.phone)
      .where(sql`phone_confirmed`),
  ],
);

export const memberSessions = pgTable(
  'member_sessions',
  {
    fingerprint: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, {onDelete: 'cascade'}),
    lastUsedAt: instant().notNull(),
  },
  table => [index('member_sessions_account').on(table.accountId)],
);
