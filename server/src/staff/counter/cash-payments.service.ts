import type {Order} from '@douz/domain/contracts/orders';
import {Injectable} from '@nestjs/common';
import {Database} from '../../database/database';
import {OrderReader} from '../../orders/order-reader';
import {lockOrder} from '../../orders/order-state';
import {sellingTransaction} from '../../orders/selling-transaction';
import {SettlementService} from '../../payments/settlement.service';
import {NetworkClock} from '../../time/network-clock';
import {recordAudit} from '../audit/record-audit';
import {checkWorksAt, type StaffCaller} from '../staff-caller';

@Injectable()
export class CashPaymentsService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly orders: OrderReader,
    private readonly settlement: SettlementService,
  ) {}

  async find(cashier: StaffCaller, paymentCode: string): Promise<Order> {
    const order = await this.orders.withPaymentCode(paymentCode);
    checkWorksAt(cashier, order.facility.id);
    return order;
  }

  async take(cashier: StaffCaller, paymentCode: string): Promise<Order> {
    const {id, total} = await this.find(cashier, paymentCode);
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
    return this.orders.withId(id);
  }
}
