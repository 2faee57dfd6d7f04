import {denialReasons} from '@douz/domain/contracts/access';
import {sql} from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {facilityRef} from '../catalogue/catalogue.tables';
import {instant, primaryId} from '../database/columns';
import {subscriptions} from '../subscriptions/subscriptions.tables';

export const denialReason = pgEnum('denial_reason', denialReasons);

export const gates = pgTable('gates', {
  id: primaryId(),
  facilityId: facilityRef(),
  name: text().notNull(),
  fingerprint: text().notNull().unique(),
  createdAt: instant().notNull(),
  revokedAt: instant(),
});

export const visits = pgTable(
  'visits',
  {
    id: bigint({mode: 'number'}).generatedAlwaysAsIdentity(),
    /** A gate, or a member of staff. */
    scannerId: uuid().notNull(),
    scanId: text().notNull(),
    // No foreign key: every scan of a facility would lock its one row.
    facilityId: uuid().notNull(),
    subscriptionId: uuid().references(() => subscriptions.id),
    at: instant().notNull(),
    /** `at` on the facility's clock. */
    day: date().notNull(),
    hour: smallint().notNull(),
    /** Null when entry was granted. */
    reason: denialReason(),
    /**
     * The session that this entry used up: the slot's id, or the plan's for free
     * access. Null for a refusal, and for an override of a session already used.
     */
    session: uuid(),
  },
  table => [
    primaryKey({name: 'visits_pkey', columns: [table.scannerId, table.scanId]}),
    uniqueIndex('visits_one_entry').on(
      table.subscriptionId,
      table.day,
      table.session,
    ),
    index('visits_by_hour')
      .on(table.day, table.facilityId, table.hour)
      .where(sql`session is not null`),
    check('visits_refusal_is_free', sql`reason is null or session is null`),
  ],
);
