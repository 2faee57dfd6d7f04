import type {
  Cancellation,
  Cancelled,
  RefundOffer,
} from '@douz/domain/contracts/money';
import {found, Refusal} from '@douz/domain/failures/refusal';
import {toCentimes, toDirhams} from '@douz/domain/rules/money';
import {unusedShare} from '@douz/domain/rules/refunds';
import {Injectable} from '@nestjs/common';
import {and, eq} from 'drizzle-orm';
import {Database} from '../../database/database';
import {payments} from '../../payments/payments.tables';
import {RefundsService} from '../../payments/refunds.service';
import {subscriptions} from '../../subscriptions/subscriptions.tables';
import {NetworkClock} from '../../time/network-clock';
import {recordAudit} from '../audit/record-audit';
import {checkWorksAt, type StaffCaller} from '../staff-caller';

@Injectable()
export class CancellationsService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly refunds: RefundsService,
  ) {}

  async offer(caller: StaffCaller, id: string): Promise<RefundOffer> {
    const {subscription, paid, tender} = await this.sale(caller, id);
    const {daysLeft, unused} = unusedShare(
      subscription,
      paid,
      this.clock.today(),
    );
    return {paid: toDirhams(paid), daysLeft, unused: toDirhams(unused), tender};
  }

  async cancel(
    by: StaffCaller,
    id: string,
    {refund}: Cancellation,
  ): Promise<Cancelled> {
    const {subscription, paid} = await this.sale(by, id);
    const amount = toCentimes(refund);
    if (amount > paid) {
      throw new Refusal('refund_too_large', {field: 'refund'});
    }
    return this.db.transaction(async tx => {
      const creditNoteId = await this.refunds.refund(tx, id, {
        amount,
        staffId: by.id,
      });
      await recordAudit(tx, {
        by,
        at: this.clock.now(),
        action: 'subscription_cancelled',
        facilityId: subscription.facilityId,
        subjectId: id,
        label: subscription.reference,
        amount: toDirhams(amount),
      });
      return {creditNoteId};
    });
  }

  private async sale(caller: StaffCaller, id: string) {
    const [row] = await this.db
      .select({subscription: subscriptions, tender: payments.tender})
      .from(subscriptions)
      .leftJoin(
        payments,
        and(
          eq(payments.orderId, subscriptions.orderId),
          eq(payments.state, 'applied'),
        ),
      )
      .where(eq(subscriptions.id, id));
    const {subscription, tender} = found(row);
    checkWorksAt(caller, subscription.facilityId);
    if (subscription.status !== 'active') {
      throw new Refusal('not_cancellable');
    }
    // An imported member paid elsewhere.
    return {subscription, tender, paid: tender ? subscription.price : 0};
  }
}
