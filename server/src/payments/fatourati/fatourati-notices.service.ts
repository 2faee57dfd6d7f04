import type {OrderStatus} from '@douz/domain/contracts/orders';
import {idSchema} from '@douz/domain/contracts/values';
import {found, Refusal} from '@douz/domain/failures/refusal';
import {toCentimes} from '@douz/domain/rules/money';
import {orderStatusAt} from '@douz/domain/rules/orders';
import {Inject, Injectable} from '@nestjs/common';
import {and, eq, isNotNull, sql} from 'drizzle-orm';
import {Database} from '../../database/database';
import {onlyRow} from '../../database/rows';
import {invoices} from '../../invoices/invoices.tables';
import {failOrder, lockOrder} from '../../orders/order-state';
import {orders, type OrderRow} from '../../orders/orders.tables';
import {SETTINGS, type Settings} from '../../settings/settings';
import {NetworkClock} from '../../time/network-clock';
import {payments} from '../payments.tables';
import {RefundsService} from '../refunds.service';
import {SettlementService} from '../settlement.service';
import {isSameSignature} from '../wire';
import type {
  BillStatus,
  Cancellation,
  PaymentNotice,
  StatusQuestion,
} from './messages';
import {signatureOf} from './signature';

const BILL_STATUS: Record<OrderStatus, BillStatus> = {
  created: 'PENDING',
  pending: 'PENDING',
  paid: 'PAID',
  failed: 'CANCELLED',
  expired: 'EXPIRED',
};

@Injectable()
export class FatouratiNoticesService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly settlement: SettlementService,
    private readonly refunds: RefundsService,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Gives the receipt's number. A refusal tells Fatourati not to take the money. */
  async pay(notice: PaymentNotice, signature: string): Promise<string> {
    const {
      operator,
      channel,
      tokenRef,
      orderId,
      paymentMode,
      fatouratiTransactionNumber: externalId,
    } = notice;
    await this.verify(notice, signature, [
      operator,
      channel,
      tokenRef,
      orderId,
      paymentMode,
      externalId,
    ]);
    const amount = toCentimes(notice.totalAmount);
    if (
      !(await this.settlement.receive(orderId, {
        tender: 'fatourati',
        externalId,
        amount,
      }))
    ) {
      throw new Refusal('order_not_payable');
    }
    const receipts = await this.db
      .select({number: invoices.number})
      .from(invoices)
      .where(and(eq(invoices.orderId, orderId), eq(invoices.kind, 'receipt')));
    return onlyRow(receipts).number;
  }

  /** Takes back the payment that it names or, if there is none, ends the unpaid order. */
  async cancel(notice: Cancellation, signature: string): Promise<void> {
    const {tokenRef, orderId, fatouratiTransactionNumber: externalId} = notice;
    await this.verify(notice, signature, [tokenRef, orderId, externalId]);
    await this.db.transaction(async tx => {
      await lockOrder(tx, orderId);
      if (
        !externalId ||
        !(await this.refunds.reverse(tx, orderId, externalId))
      ) {
        await failOrder(tx, orderId, 'cancelled', this.clock.now());
      }
    });
  }

  async status(question: StatusQuestion): Promise<BillStatus> {
    const order = await this.billedOrder(question.order_id, question.token_ref);
    if (!order) {
      return 'NOT_FOUND';
    }
    const reversed = and(
      eq(payments.orderId, order.id),
      eq(payments.state, 'applied'),
      isNotNull(payments.returnedAt),
    );
    return (await this.db.$count(payments, reversed))
      ? 'CANCELLED'
      : BILL_STATUS[
          orderStatusAt(order.status, order.expiresAt, this.clock.now())
        ];
  }

  private async verify(
    notice: Cancellation,
    signature: string,
    signed: (string | null | undefined)[],
  ): Promise<void> {
    const {fatourati} = this.settings;
    const isOurs =
      fatourati?.merchantCode === notice.merchantCode &&
      fatourati.store === notice.store &&
      isSameSignature(
        signature.toLowerCase(),
        signatureOf(fatourati, toCentimes(notice.totalAmount), signed),
      );
    if (!isOurs) {
      throw new Refusal('forbidden');
    }
    found(await this.billedOrder(notice.orderId, notice.tokenRef));
  }

  private async billedOrder(
    id: string,
    reference: string,
  ): Promise<OrderRow | undefined> {
    const matches = idSchema.safeParse(id).success
      ? eq(orders.id, id)
      : sql`false`;
    const [order] = await this.db.select().from(orders).where(matches);
    return order?.fatourati?.reference === reference ? order : undefined;
  }
}
