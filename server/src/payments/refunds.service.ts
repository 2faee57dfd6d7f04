import {found, Refusal} from '@douz/domain/failures/refusal';
import type {Centimes} from '@douz/domain/rules/money';
import {Injectable} from '@nestjs/common';
import {and, eq, isNull, sql} from 'drizzle-orm';
import {lockAccountIfAny} from '../accounts/lock-account';
import type {Transaction} from '../database/database';
import {InvoiceIssuer} from '../invoices/invoice-issuer';
import {enqueueJob} from '../jobs/enqueue';
import {subscriptions} from '../subscriptions/subscriptions.tables';
import {NetworkClock} from '../time/network-clock';
import {payments} from './payments.tables';

declare module '../jobs/enqueue' {
  interface JobPayloads {
    mail_cancelled: {
      accountId: string;
      subscriptionIds: string[];
      creditNoteIds: string[];
    };
  }
}

/** A subscription that has been cancelled, and what goes back for it. */
interface Withdrawal {
  subscriptionId: string;
  accountId: string | null;
  orderId: string | null;
  amount: Centimes;
  staffId?: string;
}

const withdrawn = {
  subscriptionId: subscriptions.id,
  accountId: subscriptions.accountId,
  orderId: subscriptions.orderId,
};

const notYetCredited = sql<Centimes>`price - (
  select coalesce(sum(amount), 0)::int from invoices where subscription_id = subscriptions.id
)`;

/** Cancels paid subscriptions, which frees their seats. */
@Injectable()
export class RefundsService {
  constructor(
    private readonly clock: NetworkClock,
    private readonly issuer: InvoiceIssuer,
  ) {}

  /** By a member of staff. Gives the credit note's id, if money goes back. */
  async refund(
    tx: Transaction,
    subscriptionId: string,
    terms: {amount: Centimes; staffId: string},
  ): Promise<string | null> {
    const matches = eq(subscriptions.id, subscriptionId);
    const [unlocked] = await tx.select().from(subscriptions).where(matches);
    await lockAccountIfAny(tx, found(unlocked).accountId);
    const [cancelled] = await tx
      .update(subscriptions)
      .set({status: 'cancelled'})
      .where(and(matches, eq(subscriptions.status, 'active')))
      .returning(withdrawn);
    if (!cancelled) {
      throw new Refusal('not_cancellable');
    }
    const [creditNoteId = null] = await this.creditAndTell(tx, [
      {...cancelled, ...terms},
    ]);
    return creditNoteId;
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
    const returned = await tx
      .update(payments)
      .set({
        state: sql`case state when 'applied' then state else 'returned' end`,
        returnedAt: this.clock.now(),
      })
      .where(and(matches, isNull(payments.returnedAt)))
      .returning();
    if (returned.some(({state}) => state === 'applied')) {
      // All the money has gone back, even for what staff or a deletion had cancelled.
      const bought = await tx
        .update(subscriptions)
        .set({status: 'cancelled'})
        .where(eq(subscriptions.orderId, orderId))
        .returning({...withdrawn, amount: notYetCredited});
      await this.creditAndTell(tx, bought);
    }
    return (await tx.$count(payments, matches)) > 0;
  }

  /** Issues the credit notes of one order, and queues one letter to its family. */
  private async creditAndTell(
    tx: Transaction,
    withdrawals: readonly Withdrawal[],
  ): Promise<string[]> {
    const creditNoteIds: string[] = [];
    for (const {orderId, ...refund} of withdrawals) {
      if (orderId && refund.amount > 0) {
        creditNoteIds.push(
          await this.issuer.issueCreditNote(tx, {...refund, orderId}),
        );
      }
    }
    const accountId = withdrawals[0]?.accountId;
    if (accountId) {
      await enqueueJob(tx, 'mail_cancelled', {
        accountId,
        subscriptionIds: withdrawals.map(each => each.subscriptionId),
        creditNoteIds,
      });
    }
    return creditNoteIds;
  }
}
