import type {Scope, StrayPayment} from '@douz/domain/contracts/money';
import {found} from '@douz/domain/failures/refusal';
import {toDirhams} from '@douz/domain/rules/money';
import {toIso} from '@douz/domain/rules/time';
import {Injectable} from '@nestjs/common';
import {and, eq, ne, sql} from 'drizzle-orm';
import {accounts} from '../../accounts/accounts.tables';
import {facilities} from '../../catalogue/catalogue.tables';
import {Database} from '../../database/database';
import {orders} from '../../orders/orders.tables';
import {payments} from '../../payments/payments.tables';
import {NetworkClock} from '../../time/network-clock';
import {recordAudit} from '../audit/record-audit';
import {inScope} from '../scope';
import {checkWorksAt, type StaffCaller} from '../staff-caller';

const MOST_LISTED = 1000;
const isStray = ne(payments.state, 'applied');

/** Money that came too late, twice or in the wrong amount. No receipt counts it. */
@Injectable()
export class StrayPaymentsService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
  ) {}

  /** Those still to return, the oldest first, then the latest returned. */
  async list(scope: Scope): Promise<StrayPayment[]> {
    const {id, orderId, tender, externalId, amount, receivedAt, returnedAt} =
      payments;
    const rows = await this.db
      .select({
        id,
        orderId,
        tender,
        externalId,
        amount,
        receivedAt,
        returnedAt,
        facilityNames: facilities.names,
        payer: {fullName: accounts.fullName, phone: accounts.phone},
      })
      .from(payments)
      .innerJoin(orders, eq(orders.id, orderId))
      .innerJoin(facilities, eq(facilities.id, orders.facilityId))
      .leftJoin(accounts, eq(accounts.id, orders.accountId))
      .where(and(isStray, inScope(orders.facilityId, scope)))
      .orderBy(sql`${returnedAt} desc nulls first`, receivedAt, id)
      .limit(MOST_LISTED);
    return rows.map(row => ({
      ...row,
      amount: toDirhams(row.amount),
      receivedAt: toIso(row.receivedAt),
      returnedAt: row.returnedAt === null ? null : toIso(row.returnedAt),
    }));
  }

  /** Repeating it changes nothing. */
  markReturned(by: StaffCaller, id: string): Promise<void> {
    return this.db.transaction(async tx => {
      const [row] = await tx
        .select({payment: payments, facilityId: orders.facilityId})
        .from(payments)
        .innerJoin(orders, eq(orders.id, payments.orderId))
        .where(and(eq(payments.id, id), isStray))
        .for('no key update', {of: payments});
      const {payment, facilityId} = found(row);
      checkWorksAt(by, facilityId);
      if (payment.state === 'returned') {
        return;
      }
      const at = this.clock.now();
      await tx
        .update(payments)
        .set({state: 'returned', returnedAt: at})
        .where(eq(payments.id, id));
      await recordAudit(tx, {
        by,
        at,
        action: 'payment_returned',
        facilityId,
        subjectId: id,
        label: payment.externalId,
        amount: toDirhams(payment.amount),
      });
    });
  }
}
