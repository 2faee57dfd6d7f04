import type {OnSiteRequest, OnSiteSale} from '@douz/domain/contracts/counter';
import {quoteSchema, type Quote} from '@douz/domain/contracts/orders';
import type {Language} from '@douz/domain/contracts/values';
import {found} from '@douz/domain/failures/refusal';
import {checkAgreedTotal} from '@douz/domain/rules/orders';
import {Injectable} from '@nestjs/common';
import {eq} from 'drizzle-orm';
import {beneficiaries} from '../../beneficiaries/beneficiaries.tables';
import {Database, type Transaction} from '../../database/database';
import {onlyRow} from '../../database/rows';
import {attemptOf, earlierOrder} from '../../orders/idempotency';
import {insertOrder} from '../../orders/insert-order';
import {sellingTransaction} from '../../orders/selling-transaction';
import {OrderReader} from '../../orders/order-reader';
import {priceForSale, priceParty} from '../../orders/pricing';
import {SettlementService} from '../../payments/settlement.service';
import {subscriptionsWithIds} from '../../subscriptions/subscription.queries';
import {subscriptions} from '../../subscriptions/subscriptions.tables';
import {NetworkClock} from '../../time/network-clock';
import {recordAudit} from '../audit/record-audit';
import type {StaffCaller} from '../staff-caller';
import {
  registeringParty,
  renewingOnSite,
  type OnSiteParty,
} from './on-site-party';

export interface Selling {
  cashier: StaffCaller;
  idempotencyKey: string;
  request: OnSiteRequest;
  /** Of the receipt. */
  language?: Language;
}

/** Registrations and renewals paid in cash on the spot, from the app's seats and prices. */
@Injectable()
export class OnSiteSalesService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly orders: OrderReader,
    private readonly settlement: SettlementService,
  ) {}

  quote(cashier: StaffCaller, request: OnSiteRequest): Promise<Quote> {
    return this.db.transaction(async tx => {
      const party = await this.partyOf(tx, cashier, request);
      const {sale} = await priceParty(tx, party, request, this.clock.read());
      return quoteSchema.parse(sale);
    });
  }

  async sell(selling: Selling): Promise<OnSiteSale> {
    const orderId = await sellingTransaction(this.db, tx =>
      this.record(tx, selling),
    );
    const {subscriptionIds, receiptId} = await this.orders.withId(orderId);
    const [subscription] = await subscriptionsWithIds(
      this.db,
      subscriptionIds,
      this.clock.read(),
    );
    return {...found(subscription), receiptId: found(receiptId)};
  }

  private partyOf(
    tx: Transaction,
    cashier: StaffCaller,
    request: OnSiteRequest,
  ): Promise<OnSiteParty> {
    return 'subscriptionId' in request
      ? renewingOnSite(tx, cashier, request.subscriptionId, this.clock.read())
      : registeringParty(tx, cashier, request, this.clock.read());
  }

  private async record(
    tx: Transaction,
    {cashier, idempotencyKey, request, language = 'fr'}: Selling,
  ): Promise<string> {
    const attempt = attemptOf({staffId: cashier.id}, idempotencyKey, request);
    const earlier = await earlierOrder(tx, attempt);
    if (earlier) {
      return earlier.id;
    }

    const party = await this.partyOf(tx, cashier, request);
    const priced = await priceForSale(tx, party, request, this.clock.read());
    const {total} = priced.sale;
    checkAgreedTotal(total, request.expectedTotal ?? total);
    if (party.newcomer) {
      await tx.insert(beneficiaries).values(party.newcomer);
    }
    const order = await insertOrder(tx, priced, {
      ...attempt,
      collector: 'counter',
      language,
      status: 'pending',
    });
    const sold = onlyRow(
      await tx
        .select()
        .from(subscriptions)
        .where(eq(subscriptions.orderId, order.id)),
    );
    if (party.onSitePersonId) {
      await tx
        .update(subscriptions)
        .set({onSitePersonId: party.onSitePersonId})
        .where(eq(subscriptions.id, sold.id));
    }
    await recordAudit(tx, {
      by: cashier,
      at: priced.moment.now,
      action: sold.renewedFromId ? 'renewed_on_site' : 'registered_on_site',
      facilityId: sold.facilityId,
      subjectId: sold.id,
      label: sold.reference,
      amount: total,
    });
    await this.settlement.settle(tx, order, {
      tender: total > 0 ? 'cash' : 'free',
      amount: order.total,
      cashierId: cashier.id,
    });
    return order.id;
  }
}
