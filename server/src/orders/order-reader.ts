import type {Order} from '@douz/domain/contracts/orders';
import {found} from '@douz/domain/failures/refusal';
import {toDirhams} from '@douz/domain/rules/money';
import {orderStatusAt} from '@douz/domain/rules/orders';
import {toIso} from '@douz/domain/rules/time';
import {Inject, Injectable} from '@nestjs/common';
import {Database} from '../database/database';
import {hostedPageUrl} from '../payments/payment-urls';
import {SETTINGS, type Settings} from '../settings/settings';
import {NetworkClock} from '../time/network-clock';
import {
  openOrdersOfAccount,
  ordersOfAccount,
  orderWithCode,
  orderWithId,
  type OrderQuery,
} from './order.queries';

@Injectable()
export class OrderReader {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async withId(id: string): Promise<Order> {
    const [order] = await this.read(orderWithId, id);
    return found(order);
  }

  async withPaymentCode(code: string): Promise<Order> {
    const [order] = await this.read(orderWithCode, code);
    return found(order);
  }

  async own(accountId: string, id: string): Promise<Order> {
    const order = await this.withId(id);
    return found(order.accountId === accountId ? order : undefined);
  }

  all(accountId: string): Promise<Order[]> {
    return this.read(ordersOfAccount, accountId);
  }

  /** Those that wait for money, one way or the other. */
  open(accountId: string): Promise<Order[]> {
    return this.read(openOrdersOfAccount, accountId);
  }

  private async read(query: OrderQuery, key: string): Promise<Order[]> {
    const {now, today} = this.clock.read();
    const rows = await query(this.db).execute({key, today, now: toIso(now)});
    return rows.map(({order, ...related}) => ({
      id: order.id,
      accountId: order.accountId,
      status: orderStatusAt(order.status, order.expiresAt, now),
      failureReason: order.failureReason,
      subtotal: toDirhams(order.subtotal),
      discount: toDirhams(order.subtotal - order.total),
      total: toDirhams(order.total),
      promotionId: order.promotionId,
      promotion: order.promotion,
      method: order.method,
      processor: order.processor,
      processorRef: order.processorRef,
      paymentCode: order.paymentCode,
      codeExpiresAt: order.paymentCode && toIso(order.expiresAt),
      hostedPageUrl:
        order.pageKey && hostedPageUrl(this.settings.publicUrl, order.pageKey),
      fatourati: order.fatourati,
      createdAt: toIso(order.createdAt),
      expiresAt: toIso(order.expiresAt),
      ...related,
    }));
  }
}
