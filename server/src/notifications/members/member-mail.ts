import {found} from '@douz/domain/failures/refusal';
import {isUnpaid} from '@douz/domain/rules/orders';
import {isEndingSoon} from '@douz/domain/rules/subscriptions';
import {Injectable} from '@nestjs/common';
import {eq, inArray} from 'drizzle-orm';
import {isOnSale} from '../../catalogue/plan.queries';
import {Database} from '../../database/database';
import {onlyRow} from '../../database/rows';
import {invoices, type InvoiceRow} from '../../invoices/invoices.tables';
import {PdfPrinter} from '../../invoices/pdf/pdf-printer';
import type {JobPayloads} from '../../jobs/enqueue';
import {OnJob} from '../../jobs/on-job';
import {OrderReader} from '../../orders/order-reader';
import {payments} from '../../payments/payments.tables';
import {subscriptionsWithIds} from '../../subscriptions/subscription.queries';
import {NetworkClock, type Moment} from '../../time/network-clock';
import type {Letter} from '../letter';
import {HolderMail} from './holder-mail';
import {
  cancelledLetter,
  codeExpiringLetter,
  endingLetter,
  receiptLetter,
  refundLetter,
  type Ending,
} from './letters';

/** A job can wait for hours, so each one checks that its letter is still true. */
@Injectable()
export class MemberMail {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly holders: HolderMail,
    private readonly orders: OrderReader,
    private readonly printer: PdfPrinter,
  ) {}

  @OnJob('mail_receipt')
  async receipt({
    orderId,
    accountId,
  }: JobPayloads['mail_receipt']): Promise<void> {
    const {receiptId} = await this.orders.withId(orderId);
    await this.holders.send(accountId, async language => {
      const receipts = await this.documents([found(receiptId)]);
      return this.attaching(
        receipts,
        receiptLetter(onlyRow(receipts), language),
      );
    });
  }

  @OnJob('mail_refund_due')
  async refundDue({paymentId}: JobPayloads['mail_refund_due']): Promise<void> {
    const payment = onlyRow(
      await this.db.select().from(payments).where(eq(payments.id, paymentId)),
    );
    const {accountId} = await this.orders.withId(payment.orderId);
    await this.holders.send(accountId, language =>
      refundLetter(payment, this.clock.zone, language),
    );
  }

  @OnJob('mail_code_expiring')
  async codeExpiring(job: JobPayloads['mail_code_expiring']): Promise<void> {
    const order = await this.orders.withId(job.orderId);
    if (isUnpaid(order.status)) {
      await this.holders.send(order.accountId, language =>
        codeExpiringLetter(order, this.clock.zone, language),
      );
    }
  }

  @OnJob('mail_ending_soon')
  async endingSoon(job: JobPayloads['mail_ending_soon']): Promise<void> {
    const moment = this.clock.read();
    const ending: Ending[] = [];
    for (const held of await this.stillOwn(job, moment)) {
      if (isEndingSoon(held, moment.today)) {
        ending.push({
          ...held,
          isOnSale: await isOnSale(this.db, held, moment.now),
        });
      }
    }
    if (ending.length > 0) {
      await this.holders.send(job.accountId, language =>
        endingLetter(ending, language),
      );
    }
  }

  @OnJob('mail_cancelled')
  async cancelled(job: JobPayloads['mail_cancelled']): Promise<void> {
    const cancelled = await this.stillOwn(job, this.clock.read());
    const creditNotes = await this.documents(job.creditNoteIds);
    await this.holders.send(job.accountId, language =>
      this.attaching(
        creditNotes,
        cancelledLetter(cancelled, creditNotes, language),
      ),
    );
  }

  private async stillOwn(
    job: {accountId: string; subscriptionIds: string[]},
    moment: Moment,
  ) {
    const named = await subscriptionsWithIds(
      this.db,
      job.subscriptionIds,
      moment,
    );
    return named.filter(({accountId}) => accountId === job.accountId);
  }

  private documents(ids: string[]): Promise<InvoiceRow[]> {
    return this.db
      .select()
      .from(invoices)
      .where(inArray(invoices.id, ids))
      .orderBy(invoices.number);
  }

  private async attaching(
    documents: InvoiceRow[],
    letter: Letter,
  ): Promise<Letter> {
    const attachments = [];
    for (const document of documents) {
      const content = await this.printer.print(document, letter.language);
      attachments.push({filename: `${document.number}.pdf`, content});
    }
    return {...letter, attachments};
  }
}
