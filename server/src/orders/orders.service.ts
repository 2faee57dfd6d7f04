import {
  quoteSchema,
  type Basket,
  type NewOrder,
  type Order,
  type Quote,
} from '@douz/domain/contracts/orders';
import type {Language} from '@douz/domain/contracts/values';
import {Refusal} from '@douz/domain/failures/refusal';
import {checkOrderable, collectorOf} from '@douz/domain/rules/orders';
import {Injectable} from '@nestjs/common';
import {lockAccount} from '../accounts/lock-account';
import {Database, type Transaction} from '../database/database';
import {CardProcessors} from '../payments/card-processors';
import {SettlementService} from '../payments/settlement.service';
import {NetworkClock} from '../time/network-clock';
import {attemptOf, earlierOrder} from './idempotency';
import {insertOrder} from './insert-order';
import {sellingTransaction} from './selling-transaction';
import {OrderReader} from './order-reader';
import {countUnpaidOrders, expireLapsedOrders, failOrder} from './order-state';
import type {OrderRow} from './orders.tables';
import {partyOf} from './party';
import {priceForSale, priceParty} from './pricing';

export interface Placement {
  accountId: string;
  idempotencyKey: string;
  request: NewOrder;
  /** Of the payment page and the documents; the holder's by default. */
  language?: Language;
}

@Injectable()
export class OrdersService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly reader: OrderReader,
    private readonly processors: CardProcessors,
    private readonly settlement: SettlementService,
  ) {}

  async quote(accountId: string, basket: Basket): Promise<Quote> {
    const moment = this.clock.read();
    const party = await partyOf(this.db, accountId, basket, moment);
    const {sale} = await priceParty(this.db, party, basket, moment);
    return quoteSchema.parse(sale);
  }

  async place(placement: Placement): Promise<Order> {
    const order = await sellingTransaction(this.db, tx =>
      this.sell(tx, placement),
    );
    // After the commit: no lock may wait on the network.
    if (order.status === 'created') {
      await this.processors.register(order.id);
    }
    return this.reader.withId(order.id);
  }

  async cancel(accountId: string, id: string): Promise<Order> {
    await this.reader.own(accountId, id);
    await failOrder(this.db, id, 'cancelled', this.clock.now());
    const order = await this.reader.withId(id);
    if (order.status === 'paid') {
      throw new Refusal('order_already_paid');
    }
    return order;
  }

  private async sell(
    tx: Transaction,
    {accountId, idempotencyKey, request, language}: Placement,
  ): Promise<OrderRow> {
    const account = await lockAccount(tx, accountId);
    const attempt = attemptOf({accountId}, idempotencyKey, request);
    const earlier = await earlierOrder(tx, attempt);
    if (earlier) {
      return earlier;
    }

    const moment = this.clock.read();
    // A lapsed renewal must be stored as such before another can take its place.
    await expireLapsedOrders(tx, moment.now, accountId);
    const unpaidOrders = await countUnpaidOrders(tx, accountId, moment.now);
    const party = await partyOf(tx, accountId, request, moment);
    const priced = await priceForSale(tx, party, request, moment);
    const {total} = priced.sale;
    checkOrderable(request, {
      total,
      unpaidOrders,
      processors: this.processors.names,
    });

    const collector = collectorOf(request);
    const order = await insertOrder(tx, priced, {
      ...attempt,
      collector,
      language: language ?? account.language,
      status:
        total > 0 && this.processors.mustRegister(collector)
          ? 'created'
          : 'pending',
    });
    if (total === 0) {
      await this.settlement.settle(tx, order, {tender: 'free', amount: 0});
    }
    return order;
  }
}
