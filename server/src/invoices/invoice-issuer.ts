import type {Tender} from '@douz/domain/contracts/invoices';
import type {Centimes} from '@douz/domain/rules/money';
import {Inject, Injectable} from '@nestjs/common';
import {and, eq, sql} from 'drizzle-orm';
import {activities, facilities, plans} from '../catalogue/catalogue.tables';
import type {Transaction} from '../database/database';
import {onlyRow} from '../database/rows';
import type {OrderRow} from '../orders/orders.tables';
import {SETTINGS, type Settings} from '../settings/settings';
import {NetworkClock} from '../time/network-clock';
import type {InvoiceContent, InvoiceLine} from './invoice-content';
import {invoices} from './invoices.tables';
import {insertNumbered} from './numbering';

interface PaidSale {
  order: OrderRow;
  lines: InvoiceLine[];
  tender: Tender;
  staffId?: string;
}

interface Refund {
  orderId: string;
  subscriptionId: string;
  amount: Centimes;
  staffId?: string;
}

async function namesOf(tx: Transaction, order: OrderRow) {
  return onlyRow(
    await tx
      .select({
        facilityNames: facilities.names,
        activityNames: activities.names,
        planNames: plans.names,
        holderName: sql<
          string | null
        >`(select full_name from accounts where accounts.id = ${order.accountId})`,
      })
      .from(plans)
      .innerJoin(activities, eq(activities.id, plans.activityId))
      .innerJoin(facilities, eq(facilities.id, plans.facilityId))
      .where(eq(plans.id, order.planId)),
  );
}

@Injectable()
export class InvoiceIssuer {
  constructor(
    private readonly clock: NetworkClock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** An invoice and its receipt. */
  async issueForSale(
    tx: Transaction,
    {order, lines, ...taken}: PaidSale,
  ): Promise<void> {
    const {holderName, ...names} = await namesOf(tx, order);
    const content: InvoiceContent = {
      ...names,
      language: order.language,
      seller: this.settings.seller,
      vatPercent: this.settings.vatPercent,
      buyerName: holderName ?? onlyRow(lines).fullName,
      promotion: order.promotion,
      processorRef: order.processorRef,
      lines,
    };
    const sale = {
      ...taken,
      orderId: order.id,
      facilityId: order.facilityId,
      amount: order.total,
    };
    const moment = this.clock.read();
    const invoice = await insertNumbered(
      tx,
      {...sale, kind: 'invoice', content},
      moment,
    );
    await insertNumbered(
      tx,
      {
        ...sale,
        kind: 'receipt',
        content: {...content, invoiceNumber: invoice.number},
      },
      moment,
    );
  }

  /** Gives the credit note's id. It keeps the seller and the VAT rate of its invoice. */
  async issueCreditNote(tx: Transaction, refund: Refund): Promise<string> {
    const {orderId, subscriptionId, amount} = refund;
    const invoice = onlyRow(
      await tx
        .select()
        .from(invoices)
        .where(
          and(eq(invoices.orderId, orderId), eq(invoices.kind, 'invoice')),
        ),
    );
    const lines = invoice.content.lines
      .filter(line => line.subscriptionId === subscriptionId)
      .map(line => ({...line, listPrice: amount, price: amount}));
    const {id} = await insertNumbered(
      tx,
      {
        ...refund,
        kind: 'credit_note',
        facilityId: invoice.facilityId,
        tender: invoice.tender,
        content: {
          ...invoice.content,
          lines,
          promotion: null,
          invoiceNumber: invoice.number,
        },
      },
      this.clock.read(),
    );
    return id;
  }
}
