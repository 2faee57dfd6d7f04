import type {InvoiceKind} from '@douz/domain/contracts/invoices';
import {sql} from 'drizzle-orm';
import type {Transaction} from '../database/database';
import {onlyRow} from '../database/rows';
import type {Moment} from '../time/network-clock';
import {invoiceCounters, invoices} from './invoices.tables';

// Facture, reçu, avoir.
const LETTERS: Record<InvoiceKind, string> = {
  invoice: 'F',
  receipt: 'R',
  credit_note: 'A',
};

type Draft = Omit<
  typeof invoices.$inferInsert,
  'number' | 'issuedAt' | 'issuedOn'
>;

/** Stores a document under the next number of its kind and year. */
export async function insertNumbered(
  tx: Transaction,
  draft: Draft,
  {now, today}: Moment,
): Promise<{id: string; number: string}> {
  const series = `${LETTERS[draft.kind]}-${today.slice(0, 4)}`;
  const counter = tx.$with('counter').as(
    tx
      .insert(invoiceCounters)
      .values({series, last: 1})
      .onConflictDoUpdate({
        target: invoiceCounters.series,
        set: {last: sql`invoice_counters.last + 1`},
      })
      .returning(),
  );
  const number = sql`(select series || to_char(last, 'FM"-"9999000000') from counter)`;
  return onlyRow(
    await tx
      .with(counter)
      .insert(invoices)
      .values({...draft, number, issuedAt: now, issuedOn: today})
      .returning({id: invoices.id, number: invoices.number}),
  );
}
