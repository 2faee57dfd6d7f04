import {bigint, integer, pgTable, text} from 'drizzle-orm/pg-core';

/** rate-limiter-flexible's table, with its columns in the order that it expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: bigint({mode: 'number'}),
});
