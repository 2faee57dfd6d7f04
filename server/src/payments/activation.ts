import {toCentimes} from '@douz/domain/rules/money';
import {periodOnPayment} from '@douz/domain/rules/orders';
import {dayEnd} from '@douz/domain/rules/time';
import {eq} from 'drizzle-orm';
import {beneficiaries} from '../beneficiaries/beneficiaries.tables';
import {plans} from '../catalogue/catalogue.tables';
import type {Transaction} from '../database/database';
import type {InvoiceLine} from '../invoices/invoice-content';
import {subscriptions} from '../subscriptions/subscriptions.tables';
import type {Moment} from '../time/network-clock';

export function linesOfOrder(tx: Transaction, orderId: string) {
  return tx
    .select({
      subscription: subscriptions,
      fullName: beneficiaries.fullName,
      months: plans.durationMonths,
    })
    .from(subscriptions)
    .innerJoin(beneficiaries, eq(beneficiaries.id, subscriptions.beneficiaryId))
    .innerJoin(plans, eq(plans.id, subscriptions.planId))
    .where(eq(subscriptions.orderId, orderId))
    .orderBy(subscriptions.lineNumber);
}

type Lines = Awaited<ReturnType<typeof linesOfOrder>>;

/** Starts the subscriptions of a paid order, and gives its invoice's lines. */
export async function activate(
  tx: Transaction,
  lines: Lines,
  {today, zone}: Moment,
): Promise<InvoiceLine[]> {
  const invoiceLines: InvoiceLine[] = [];
  for (const {subscription, fullName, months} of lines) {
    const {id, reference, band, price} = subscription;
    const period = periodOnPayment(subscription, months, today);
    await tx
      .update(subscriptions)
      .set({
        status: 'active',
        ...period,
        heldUntil: dayEnd(period.endDate, zone),
      })
      .where(eq(subscriptions.id, id));
    invoiceLines.push({
      subscriptionId: id,
      reference,
      fullName,
      ...period,
      listPrice: toCentimes(band.price),
      price,
    });
  }
  return invoiceLines;
}
