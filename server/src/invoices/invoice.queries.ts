import type {Localized} from '@douz/domain/contracts/values';
import {desc, sql, type SQL} from 'drizzle-orm';
import {prepared} from '../database/prepared';
import {inChain} from '../subscriptions/subscription.queries';
import {invoices} from './invoices.tables';

const ofAccount = sql`subscriptions.account_id = ${sql.placeholder('accountId')}`;

// Through subscriptions, so that a linked registration brings its receipt along.
function forSubscriptions(where: SQL): SQL {
  return sql`invoices.order_id = any(array(select order_id from subscriptions where ${where}))`;
}

function invoicesWhere(name: string, where: SQL) {
  const {id, orderId, number, kind, amount, tender, issuedAt} = invoices;
  const facilityNames = sql<Localized>`content->'facilityNames'`;
  return prepared(db =>
    db
      .select({
        id,
        orderId,
        number,
        kind,
        amount,
        tender,
        issuedAt,
        facilityNames,
      })
      .from(invoices)
      .where(where)
      .orderBy(desc(issuedAt), desc(kind), desc(number))
      .prepare(name),
  );
}

export type InvoiceQuery = ReturnType<typeof invoicesWhere>;

export const invoicesOfAccount = invoicesWhere(
  'account_invoices',
  forSubscriptions(ofAccount),
);

export const paymentsOfChain = invoicesWhere(
  'chain_payments',
  sql`${forSubscriptions(sql`${ofAccount} and ${inChain}`)} and (
    kind = 'receipt' or subscription_id in (select id from subscriptions where ${inChain})
  )`,
);

export const ownInvoice = prepared(db =>
  db
    .select()
    .from(invoices)
    .where(
      sql`invoices.id = ${sql.placeholder('id')} and ${forSubscriptions(ofAccount)}`,
    )
    .prepare('own_invoice'),
);
