import type {CounterOrder} from '@douz/domain/contracts/counter';
import type {Order} from '@douz/domain/contracts/orders';
import {Refusal} from '@douz/domain/failures/refusal';
import {toIso} from '@douz/domain/rules/time';
import {Injectable} from '@nestjs/common';
import {and, eq} from 'drizzle-orm';
import {accounts} from '../../accounts/accounts.tables';
import {Database} from '../../database/database';
import {onlyRow} from '../../database/rows';
import {OrderReader} from '../../orders/order-reader';
import {lockOrder} from '../../orders/order-state';
import {orders} from '../../orders/orders.tables';
import {sellingTransaction} from '../../orders/selling-transaction';
import {payments} from '../../payments/payments.tables';
import {SettlementService} from '../../payments/settlement.service';
import {NetworkClock} from '../../time/network-clock';
import {recordAudit} from '../audit/record-audit';
import {checkWorksAt, type StaffCaller} from '../staff-caller';
import {staff} from '../staff.tables';

@Injectable()
export class CashPaymentsService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly reader: OrderReader,
    private readonly settlement: SettlementService,
  ) {}

  /** Of another facility's code, a cashier learns only where to send the payer. */
  async find(cashier: StaffCaller, paymentCode: string): Promise<CounterOrder> {
    const order = await this.reader.withPaymentCode(paymentCode);
    const {id, names, cityNames} = order.facility;
    if (cashier.facilityId && cashier.facilityId !== id) {
      throw new Refusal('other_facility', {names, cityNames});
    }
    return this.withPeople(order);
  }

  async take(cashier: StaffCaller, paymentCode: string): Promise<CounterOrder> {
    const {id, total, facility} =
      await this.reader.withPaymentCode(paymentCode);
    checkWorksAt(cashier, facility.id);
    await sellingTransaction(this.db, async tx => {
      const order = await lockOrder(tx, id);
      if (order.status === 'paid') {
        return;
      }
      await recordAudit(tx, {
        by: cashier,
        at: this.clock.now(),
        action: 'cash_taken',
        facilityId: order.facilityId,
        subjectId: id,
        label: paymentCode,
        amount: total,
      });
      await this.settlement.settle(tx, order, {
        tender: 'cash',
        amount: order.total,
        cashierId: cashier.id,
      });
    });
    return this.withPeople(await this.reader.withId(id));
  }

  private async withPeople(order: Order): Promise<CounterOrder> {
    const {holderName, by, at} = onlyRow(
      await this.db
        .select({
          holderName: accounts.fullName,
          by: {id: staff.id, fullName: staff.fullName},
          at: payments.receivedAt,
        })
        .from(orders)
        .leftJoin(accounts, eq(accounts.id, orders.accountId))
        .leftJoin(
          payments,
          and(eq(payments.orderId, orders.id), eq(payments.state, 'applied')),
        )
        .leftJoin(staff, eq(staff.id, payments.cashierId))
        .where(eq(orders.id, order.id)),
    );
    return {
      ...order,
      holderName,
      collected: by && at ? {by, at: toIso(at)} : null,
    };
  }
}
