import {randomInt, randomUUID} from 'node:crypto';
import type {Language} from '@douz/domain/contracts/values';
import {toCentimes} from '@douz/domain/rules/money';
import {paymentDeadline, type Collector} from '@douz/domain/rules/orders';
import {drawPaymentCode, drawReference} from '@douz/domain/text/codes';
import {sql} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import type {Transaction} from '../database/database';
import {onlyRow} from '../database/rows';
import {drawPageKey} from '../payments/payment-urls';
import {subscriptions} from '../subscriptions/subscriptions.tables';
import type {Attempt} from './idempotency';
import {orders, type OrderRow} from './orders.tables';
import type {PricedParty} from './pricing';

export interface OrderTerms extends Attempt {
  collector: Collector;
  language: Language;
  /** `created` while a processor has yet to register it. */
  status: 'created' | 'pending';
}

/**
 * Writes an unpaid order and its subscriptions, which hold the seats. The commit
 * fails if others took those seats first, so run it in a `sellingTransaction`.
 */
export async function insertOrder(
  tx: Transaction,
  {plan, sale, moment}: PricedParty,
  {collector, ...terms}: OrderTerms,
): Promise<OrderRow> {
  const byCard = collector !== 'counter';
  const paidLater = sale.total > 0 && !terms.staffId;
  const shared = {
    facilityId: plan.facilityId,
    planId: plan.id,
    createdAt: moment.now,
  };
  const order = onlyRow(
    await tx
      .insert(orders)
      .values({
        ...terms,
        ...shared,
        promotionId: sale.promotion?.id,
        promotion: sale.promotion,
        subtotal: toCentimes(sale.subtotal),
        total: toCentimes(sale.total),
        method: byCard ? 'card' : 'counter',
        processor: byCard ? collector : null,
        paymentCode: paidLater && !byCard ? drawPaymentCode(randomInt) : null,
        pageKey: paidLater && byCard ? drawPageKey() : null,
        expiresAt: paymentDeadline(
          collector,
          sale.lines,
          moment.now,
          moment.zone,
        ),
      })
      .returning(),
  );
  await tx.insert(subscriptions).values(
    sale.lines.map((line, lineNumber) => {
      const id = randomUUID();
      // A renewal takes these from the subscription that it follows.
      const inherited = (column: PgColumn, first: string) =>
        line.renewedFromId
          ? sql`(select ${column} from subscriptions where id = ${line.renewedFromId})`
          : first;
      return {
        ...line,
        ...shared,
        id,
        reference: drawReference(randomInt),
        accountId: sql`(select account_id from beneficiaries where id = ${line.beneficiaryId})`,
        onSitePersonId:
          terms.staffId &&
          inherited(subscriptions.onSitePersonId, line.beneficiaryId),
        orderId: order.id,
        lineNumber,
        status: 'pending_payment' as const,
        heldUntil: order.expiresAt,
        pricedOn: line.startDate,
        price: toCentimes(line.price),
        chainId: inherited(subscriptions.chainId, id),
      };
    }),
  );
  return order;
}
