import type {Invoice} from '@douz/domain/contracts/invoices';
import {found} from '@douz/domain/failures/refusal';
import {toDirhams} from '@douz/domain/rules/money';
import {toIso} from '@douz/domain/rules/time';
import {Inject, Injectable} from '@nestjs/common';
import {Database} from '../database/database';
import {SETTINGS, type Settings} from '../settings/settings';
import {
  invoicesOfAccount,
  ownInvoice,
  paymentsOfChain,
  type InvoiceQuery,
} from './invoice.queries';
import type {InvoiceRow} from './invoices.tables';

@Injectable()
export class InvoicesService {
  constructor(
    private readonly db: Database,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  list(accountId: string): Promise<Invoice[]> {
    return this.read(invoicesOfAccount, {accountId});
  }

  /** The receipts and credit notes of a subscription and its renewals. */
  paymentsOfChain(
    accountId: string,
    subscriptionId: string,
  ): Promise<Invoice[]> {
    return this.read(paymentsOfChain, {accountId, id: subscriptionId});
  }

  async own(accountId: string, id: string): Promise<InvoiceRow> {
    const [invoice] = await ownInvoice(this.db).execute({accountId, id});
    return found(invoice);
  }

  private async read(
    query: InvoiceQuery,
    values: Record<string, string>,
  ): Promise<Invoice[]> {
    const rows = await query(this.db).execute(values);
    return rows.map(row => ({
      ...row,
      amount: toDirhams(row.amount),
      issuedAt: toIso(row.issuedAt),
      pdfUrl: `${this.settings.publicUrl}/invoices/${row.id}/pdf`,
    }));
  }
}
