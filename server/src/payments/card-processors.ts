import {processors, type Processor} from '@douz/domain/contracts/orders';
import {found, Refusal} from '@douz/domain/failures/refusal';
import {
  isUnpaid,
  orderStatusAt,
  type Collector,
} from '@douz/domain/rules/orders';
import {Inject, Injectable, Logger} from '@nestjs/common';
import {and, eq, type SQL} from 'drizzle-orm';
import {accounts} from '../accounts/accounts.tables';
import {Database} from '../database/database';
import {failOrder} from '../orders/order-state';
import {orders} from '../orders/orders.tables';
import {SETTINGS, type Settings} from '../settings/settings';
import {NetworkClock} from '../time/network-clock';
import type {CardProcessor, Payable} from './card-processor';
import {CmiProcessor} from './cmi/cmi-processor';
import {FatouratiProcessor} from './fatourati/fatourati-processor';
import {noticePage} from './pages/notices';
import type {Page} from './pages/page';

/** The processors that have settings. */
@Injectable()
export class CardProcessors {
  readonly names: Processor[];
  private readonly byName: Partial<Record<Collector, CardProcessor>>;

  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    @Inject(SETTINGS) settings: Settings,
  ) {
    const {cmi, fatourati, publicUrl} = settings;
    this.byName = {
      cmi: cmi && new CmiProcessor(cmi, settings, db, clock),
      fatourati: fatourati && new FatouratiProcessor(fatourati, publicUrl),
    };
    this.names = processors.filter(name => this.byName[name]);
  }

  mustRegister(collector: Collector): boolean {
    return this.byName[collector]?.register !== undefined;
  }

  /** Moves an order from `created` to `pending`, or fails it and frees its seats. */
  async register(orderId: string): Promise<void> {
    const payable = await this.payable(eq(orders.id, orderId));
    const isWaiting = and(eq(orders.id, orderId), eq(orders.status, 'created'));
    const bill = await this.processorOf(payable)
      ?.register?.(payable)
      .catch((error: Error) => Logger.warn(error.message, CardProcessors.name));

    if (bill) {
      await this.db
        .update(orders)
        .set({status: 'pending', fatourati: bill})
        .where(isWaiting);
    } else if (await this.db.$count(orders, isWaiting)) {
      await failOrder(
        this.db,
        orderId,
        'processor_unavailable',
        this.clock.now(),
      );
      throw new Refusal('processor_unavailable');
    }
  }

  async page(pageKey: string): Promise<Page> {
    const payable = await this.payable(eq(orders.pageKey, pageKey));
    const {status: stored, expiresAt, language} = payable.order;
    const status = orderStatusAt(stored, expiresAt, this.clock.now());
    const page =
      isUnpaid(status) &&
      (await this.processorOf(payable)?.page(payable, pageKey));
    return page || noticePage(status === 'paid' ? 'paid' : 'over', language);
  }

  private processorOf({order}: Payable): CardProcessor | undefined {
    return order.processor ? this.byName[order.processor] : undefined;
  }

  private async payable(where: SQL): Promise<Payable> {
    const [payable] = await this.db
      .select({order: orders, payer: accounts})
      .from(orders)
      .innerJoin(accounts, eq(accounts.id, orders.accountId))
      .where(where);
    return found(payable);
  }
}
