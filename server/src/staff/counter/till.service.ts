import type {Till, TillQuery, Voucher} from '@douz/domain/contracts/counter';
import {toCentimes} from '@douz/domain/rules/money';
import {Injectable} from '@nestjs/common';
import {and, eq, inArray} from 'drizzle-orm';
import {Database} from '../../database/database';
import {invoices} from '../../invoices/invoices.tables';
import {NetworkClock} from '../../time/network-clock';
import {facilityOf} from '../facility-of';
import {takingsOf, type Subtotal} from '../money/takings';
import type {StaffCaller} from '../staff-caller';
import {vouchersWhere} from './voucher.queries';

function subtotalOf({kind, amount}: Voucher): Subtotal {
  return kind === 'receipt'
    ? {receipts: 1, received: toCentimes(amount), refunded: 0}
    : {receipts: 0, received: 0, refunded: toCentimes(amount)};
}

@Injectable()
export class TillService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
  ) {}

  async read(caller: StaffCaller, query: TillQuery): Promise<Till> {
    const {date = this.clock.today()} = query;
    const vouchers = await vouchersWhere(
      this.db,
      and(
        eq(invoices.issuedOn, date),
        eq(invoices.facilityId, await facilityOf(this.db, caller, query)),
        // A card payment that a manager refunds never leaves the drawer.
        inArray(invoices.tender, ['cash', 'free']),
        caller.role === 'cashier' ? eq(invoices.staffId, caller.id) : undefined,
      ),
    );
    const cashiers = new Map(
      vouchers.flatMap(({cashier}) => (cashier ? [[cashier.id, cashier]] : [])),
    );
    const byCashier = [...cashiers.values()]
      .map(cashier => ({
        cashier,
        ...takingsOf(
          vouchers
            .filter(each => each.cashier?.id === cashier.id)
            .map(subtotalOf),
        ),
      }))
      .sort((a, b) => b.net - a.net);
    return {
      date,
      total: takingsOf(vouchers.map(subtotalOf)),
      byCashier,
      vouchers,
    };
  }
}
