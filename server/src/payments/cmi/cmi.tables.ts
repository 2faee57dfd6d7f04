import {pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {orders} from '../../orders/orders.tables';

/** CMI may not accept an `oid` twice, so each opening of the page draws its own. */
export const cmiAttempts = pgTable('cmi_attempts', {
  oid: text().primaryKey(),
  orderId: uuid()
    .notNull()
    .references(() => orders.id),
  /** As it was sent, since the server's address can change before CMI answers. */
  okUrl: text().notNull(),
});
