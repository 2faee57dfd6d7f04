import {pgTable, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../../database/columns';

/** The orders and subscriptions whose one reminder has been queued. */
export const reminders = pgTable('reminders', {
  subjectId: uuid().primaryKey(),
  queuedAt: instant().notNull(),
});
