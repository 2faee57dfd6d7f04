import {relations} from '@douz/domain/contracts/beneficiaries';
import {sql} from 'drizzle-orm';
import {
  date,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {accounts} from '../accounts/accounts.tables';
import {bytes, instant, primaryId} from '../database/columns';

export const relation = pgEnum('relation', relations);

export const beneficiaries = pgTable(
  'beneficiaries',
  {
    id: primaryId(),
    /** Null for the counter's own record of someone registered on site. */
    accountId: uuid().references(() => accounts.id, {onDelete: 'cascade'}),
    fullName: text().notNull(),
    /** `foldText(fullName)`. */
    searchName: text().notNull(),
    birthDate: date().notNull(),
    relation: relation().notNull(),
    /** Given at the counter. */
    phone: text(),
    /** Null without a photo. */
    photoSetAt: instant(),
    /** When the holder last changed the name or the photo; the guard is told. */
    identityChangedAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    index('beneficiaries_account').on(table.accountId),
    uniqueIndex('beneficiaries_one_self')
      .on(table.accountId)
      .where(sql`relation = 'self'`),
    index('beneficiaries_name').using('gin', sql`search_name gin_trgm_ops`),
    index('beneficiaries_phone')
      .on(table.phone)
      .where(sql`phone is not null`),
    index('beneficiaries_on_site')
      .on(table.searchName, table.birthDate)
      .where(sql`account_id is null`),
  ],
);

export const photos = pgTable('photos', {
  beneficiaryId: uuid()
    .primaryKey()
    .references(() => beneficiaries.id, {onDelete: 'cascade'}),
  jpeg: bytes().notNull(),
});
