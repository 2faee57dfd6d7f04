import type {Tender} from '@douz/domain/contracts/invoices';
import {invalidField} from '@douz/domain/failures/fields';
import {found} from '@douz/domain/failures/refusal';
import type {Centimes} from '@douz/domain/rules/money';
import {Injectable} from '@nestjs/common';
import {and, eq} from 'drizzle-orm';
import {lockAccountIfAny} from '../accounts/lock-account';
import type {Transaction} from '../database/database';
import {InvoiceIssuer} from '../invoices/invoice-issuer';
import {subscriptions} from '../subscriptions/subscriptions.tables';
import {NetworkClock} from '../time/network-clock';
import {payments} from './payments.tables';

export interface RefundTerms {
  /** The price paid by default, and at most. */
  amount?: Centimes;
  /** How the money goes back; the way it came by default. */
  tender?: Tender;
  staffId?: string;
}

@Injectable()
export class RefundsService {
  constructor(
    private readonly clock: NetworkClock,
    private readonly issuer: InvoiceIssuer,
  ) {}

  /**
   * Cancels a paid subscription, which frees its seats, and issues a credit note
   * if it was sold through Douz. Gives undefined, having changed nothing, for one
   * that is unpaid or already cancelled.
   */
  async refund(
    tx: Transaction,
    subscriptionId: string,
    terms: RefundTerms = {},
  ): Promise<{creditNoteId: string | null} | undefined> {
    const matches = eq(subscriptions.id, subscriptionId);
    const [unlocked] = await tx.select().from(subscriptions).where(matches);
    await lockAccountIfAny(tx, found(unlocked).accountId);
    const [cancelled] = await tx
      .update(subscriptions)
      .set({status: 'cancelled'})
      .where(and(matches, eq(subscriptions.status, 'active')))
      .returning();
    if (!cancelled) {
      return undefined;
    }

    const {orderId} = cancelled;
    const paid = orderId ? cancelled.price : 0;
    const {amount = paid} = terms;
    if (amount > paid) {
      throw invalidField('amount', 'invalid_amount');
    }
    return {
      creditNoteId:
        orderId && amount > 0
          ? await this.issuer.issueCreditNote(tx, {
              ...terms,
              orderId,
              subscriptionId,
              amount,
            })
          : null,
    };
  }

  /** Records that a processor gave back a payment of a locked order; false if we never had it. */
  async reverse(
    tx: Transaction,
    orderId: string,
    externalId: string,
  ): Promise<boolean> {
    const matches = and(
      eq(payments.orderId, orderId),
      eq(payments.externalId, externalId),
    );
    const [payment] = await tx.select().from(payments).where(matches);
    if (!payment) {
      return false;
    }
    const state = payment.state === 'applied' ? 'applied' : 'returned';
    const returnedAt = payment.returnedAt ?? this.clock.now();
    await tx.update(payments).set({state, returnedAt}).where(matches);
    if (state === 'applied') {
      const bought = await tx
        .select()
        .from(subscriptions)
        .where(eq(subscriptions.orderId, orderId));
      for (const {id} of bought) {
        await this.refund(tx, id);
      }
    }
    return true;
  }
}
