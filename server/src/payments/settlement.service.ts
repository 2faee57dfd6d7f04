import type {Tender} from '@douz/domain/contracts/invoices';
import {Refusal} from '@douz/domain/failures/refusal';
import type {Centimes} from '@douz/domain/rules/money';
import {isUnpaid, orderStatusAt} from '@douz/domain/rules/orders';
import {Injectable} from '@nestjs/common';
import {and, eq} from 'drizzle-orm';
import {oversoldSlots} from '../catalogue/seats';
import {Database, type Transaction} from '../database/database';
import {onlyRow} from '../database/rows';
import {InvoiceIssuer} from '../invoices/invoice-issuer';
import {enqueueJob} from '../jobs/enqueue';
import {lockOrder} from '../orders/order-state';
import {orders, type OrderRow} from '../orders/orders.tables';
import {sellingTransaction} from '../orders/selling-transaction';
import {NetworkClock} from '../time/network-clock';
import {activate, linesOfOrder} from './activation';
import {payments} from './payments.tables';

export interface Payment {
  tender: Tender;
  amount: Centimes;
  /** The processor's transaction number. */
  externalId?: string;
  cashierId?: string;
}

/** The one way that an order gets paid: by a processor, by a cashier, or for nothing. */
@Injectable()
export class SettlementService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly issuer: InvoiceIssuer,
  ) {}

  receive(orderId: string, payment: Payment): Promise<boolean> {
    return sellingTransaction(this.db, async tx =>
      this.settle(tx, await lockOrder(tx, orderId), payment),
    );
  }

  /**
   * Settles a locked order, and tells whether this payment is the one that paid
   * it. Repeating it changes nothing.
   */
  async settle(
    tx: Transaction,
    order: OrderRow,
    payment: Payment,
  ): Promise<boolean> {
    const {tender, externalId = order.id} = payment;
    const [earlier] = await tx
      .select()
      .from(payments)
      .where(
        and(
          eq(payments.orderId, order.id),
          eq(payments.tender, tender),
          eq(payments.externalId, externalId),
          eq(payments.amount, payment.amount),
        ),
      );
    if (earlier) {
      return earlier.state === 'applied' && !earlier.returnedAt;
    }

    const lines = await linesOfOrder(tx, order.id);
    const slotIds = lines.flatMap(line => line.subscription.slotIds);
    const moment = this.clock.read();
    const pays =
      isUnpaid(orderStatusAt(order.status, order.expiresAt, moment.now)) &&
      payment.amount === order.total &&
      // A request that read the clock later may have seen it lapse, and sold its seats.
      (await oversoldSlots(tx, slotIds, moment.now)).length === 0;
    const record = (state: 'applied' | 'to_return') =>
      tx
        .insert(payments)
        .values({
          ...payment,
          externalId,
          orderId: order.id,
          state,
          receivedAt: moment.now,
        })
        .returning({paymentId: payments.id});

    if (!pays) {
      if (!payment.externalId) {
        // Cash is still in the payer's hand, so there is nothing to record.
        throw new Refusal('order_not_payable');
      }
      await enqueueJob(
        tx,
        'mail_refund_due',
        onlyRow(await record('to_return')),
      );
      return false;
    }

    const processorRef = payment.externalId ?? null;
    await tx
      .update(orders)
      .set({status: 'paid', processorRef})
      .where(eq(orders.id, order.id));
    // Not the order's: the counter can sell to someone who has the app.
    const {accountId} = onlyRow(lines).subscription;
    if (accountId) {
      await enqueueJob(tx, 'mail_receipt', {orderId: order.id, accountId});
    }
    const invoiceLines = await activate(tx, lines, moment);
    // These come last, since they lock the slots and then the network's one number series.
    await record('applied');
    await this.issuer.issueForSale(tx, {
      order: {...order, processorRef},
      lines: invoiceLines,
      tender,
      staffId: payment.cashierId,
    });
    return true;
  }
}
