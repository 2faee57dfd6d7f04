import {sql} from 'drizzle-orm';
import {
  check,
  index,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant, primaryId} from '../../database/columns';
import {accounts, language} from '../accounts.tables';

export const challengePurpose = pgEnum('challenge_purpose', [
  'sign_up',
  'sign_in',
  'contact',
]);

type Applicant = Pick<
  typeof accounts.$inferSelect,
  'fullName' | 'phone' | 'birthDate' | 'passwordHash'
>;

/** A one-time code, asked for to prove that someone reads a contact's messages. */
export const challenges = pgTable(
  'challenges',
  {
    id: primaryId(),
    purpose: challengePurpose().notNull(),
    contact: text().notNull(),
    language: language().notNull(),
    /** The account that wants the contact as its own. */
    accountId: uuid().references(() => accounts.id, {onDelete: 'cascade'}),
    /** The account to open. Until then, nothing is reserved. */
    applicant: jsonb().$type<Applicant>(),
    /** Null until the code is sent, and for ever if nobody is to get one. */
    codeHash: text(),
    triesLeft: smallint().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [
    index('challenges_account')
      .on(table.accountId)
      .where(sql`account_id is not null`),
    check(
      'challenges_applicant',
      sql`(purpose = 'sign_up') = (applicant is not null)`,
    ),
    check(
      'challenges_account',
      sql`(purpose = 'contact') = (account_id is not null)`,
    ),
    check('challenges_tries', sql`tries_left >= 0`),
  ],
);

export type ChallengeRow = typeof challenges.$inferSelect;
