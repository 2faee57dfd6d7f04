import type {PaymentReturn} from '@douz/domain/contracts/orders';
import {found} from '@douz/domain/failures/refusal';
import {toCentimes} from '@douz/domain/rules/money';
import {Inject, Injectable} from '@nestjs/common';
import {eq} from 'drizzle-orm';
import * as z from 'zod';
import {Database} from '../../database/database';
import {failOrder} from '../../orders/order-state';
import {orders, type OrderRow} from '../../orders/orders.tables';
import {SETTINGS, type Settings} from '../../settings/settings';
import {NetworkClock} from '../../time/network-clock';
import {SettlementService} from '../settlement.service';
import {MAD, wireAmountSchema, wireIdSchema} from '../wire';
import {STORE_TYPE} from './cmi-processor';
import {cmiAttempts} from './cmi.tables';
import {verifiedFields} from './hash';

export const CmiAnswer = {
  capture: 'ACTION=POSTAUTH',
  acknowledge: 'APPROVED',
  refuse: 'FAILURE',
} as const;

// The hash covers values and not names, and the payer has seen a signed request.
// These fields sort on both sides of the outcome, so renaming cannot forge one.
const noticeSchema = z.object({
  clientid: z.string(),
  currency: z.literal(MAD),
  okurl: z.string(),
  storetype: z.string().toUpperCase().pipe(z.literal(STORE_TYPE)),
  oid: wireIdSchema,
  amount: wireAmountSchema,
  response: z.enum(['Approved', 'Declined', 'Error']),
  procreturncode: z.string().optional(),
  transid: wireIdSchema.optional().catch(undefined),
});

@Injectable()
export class CmiNoticesService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly settlement: SettlementService,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** CMI's server-to-server callback: the only thing that pays a CMI order. */
  async callBack(form: unknown): Promise<string> {
    const notice = await this.verified(form);
    if (!notice) {
      return CmiAnswer.refuse;
    }
    const {order, response, procreturncode, transid} = notice;
    if (response !== 'Approved' || procreturncode !== '00') {
      return CmiAnswer.acknowledge;
    }
    if (!transid) {
      return CmiAnswer.refuse;
    }
    const amount = toCentimes(notice.amount);
    if (
      await this.settlement.receive(order.id, {
        tender: 'cmi',
        externalId: transid,
        amount,
      })
    ) {
      return CmiAnswer.capture;
    }
    return amount === order.total ? CmiAnswer.acknowledge : CmiAnswer.refuse;
  }

  /** The payer's browser coming back. It can fail an order, and never pays one. */
  async comeBack(
    pageKey: string,
    outcome: PaymentReturn,
    form: unknown,
  ): Promise<OrderRow> {
    const [row] = await this.db
      .select()
      .from(orders)
      .where(eq(orders.pageKey, pageKey));
    const order = found(row);
    if (outcome === 'cancelled') {
      await failOrder(this.db, order.id, 'cancelled', this.clock.now());
    }
    if (outcome === 'failed') {
      const notice = await this.verified(form);
      if (notice?.order.id === order.id && notice.response !== 'Approved') {
        await failOrder(this.db, order.id, 'declined', this.clock.now());
      }
    }
    return order;
  }

  private async verified(form: unknown) {
    const {cmi} = this.settings;
    const {data: notice} = noticeSchema.safeParse(
      cmi && verifiedFields(form, cmi.storeKey),
    );
    if (!notice || notice.clientid !== cmi?.clientId) {
      return undefined;
    }
    const [attempt] = await this.db
      .select({order: orders, okUrl: cmiAttempts.okUrl})
      .from(cmiAttempts)
      .innerJoin(orders, eq(orders.id, cmiAttempts.orderId))
      .where(eq(cmiAttempts.oid, notice.oid));
    return attempt?.okUrl === notice.okurl
      ? {...notice, order: attempt.order}
      : undefined;
  }
}
