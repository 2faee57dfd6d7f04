import type {Language} from '@douz/domain/contracts/values';
import {isUnpaid} from '@douz/domain/rules/orders';
import {isEndingSoon} from '@douz/domain/rules/subscriptions';
import {Injectable} from '@nestjs/common';
import {and, eq} from 'drizzle-orm';
import {accountWithId} from '../../accounts/account.queries';
import {Database} from '../../database/database';
import {onlyRow} from '../../database/rows';
import {invoices} from '../../invoices/invoices.tables';
import {PdfPrinter} from '../../invoices/pdf/pdf-printer';
import type {JobPayloads} from '../../jobs/enqueue';
import {OnJob} from '../../jobs/on-job';
import {OrderReader} from '../../orders/order-reader';
import {payments} from '../../payments/payments.tables';
import {subscriptionsOfAccount} from '../../subscriptions/subscription.queries';
import {NetworkClock} from '../../time/network-clock';
import type {Letter} from '../letter';
import {Mailer} from '../mailer';
import {
  codeExpiringLetter,
  endingLetter,
  receiptLetter,
  refundLetter,
} from './letters';
import {memberTexts} from './member.texts';

/** A job can wait for hours, so each one checks that its letter is still true. */
@Injectable()
export class MemberMail {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly mailer: Mailer,
    private readonly orders: OrderReader,
    private readonly printer: PdfPrinter,
  ) {}

  @OnJob('mail_receipt')
  async receipt({orderId}: JobPayloads['mail_receipt']): Promise<void> {
    const {accountId} = await this.orders.withId(orderId);
    await this.toHolder(accountId, async language => {
      const receipt = onlyRow(
        await this.db
          .select()
          .from(invoices)
          .where(
            and(eq(invoices.orderId, orderId), eq(invoices.kind, 'receipt')),
          ),
      );
      const pdf = await this.printer.print(receipt, language);
      return receiptLetter(receipt, pdf, language);
    });
  }

  @OnJob('mail_refund_due')
  async refundDue({paymentId}: JobPayloads['mail_refund_due']): Promise<void> {
    const payment = onlyRow(
      await this.db.select().from(payments).where(eq(payments.id, paymentId)),
    );
    const {accountId} = await this.orders.withId(payment.orderId);
    await this.toHolder(accountId, language =>
      refundLetter(payment, this.clock.zone, language),
    );
  }

  @OnJob('mail_code_expiring')
  async codeExpiring(job: JobPayloads['mail_code_expiring']): Promise<void> {
    const order = await this.orders.withId(job.orderId);
    if (isUnpaid(order.status)) {
      await this.toHolder(order.accountId, language =>
        codeExpiringLetter(order, this.clock.zone, language),
      );
    }
  }

  @OnJob('mail_ending_soon')
  async endingSoon(job: JobPayloads['mail_ending_soon']): Promise<void> {
    const moment = this.clock.read();
    const held = await subscriptionsOfAccount(this.db, job.accountId, moment);
    const ending = held.filter(
      each =>
        job.subscriptionIds.includes(each.id) &&
        isEndingSoon(each, moment.today),
    );
    if (ending.length > 0) {
      await this.toHolder(job.accountId, language =>
        endingLetter(ending, language),
      );
    }
  }

  /** Sends nothing for a sale made on site or a deleted account. */
  private async toHolder(
    accountId: string | null,
    write: (language: Language) => Letter | Promise<Letter>,
  ): Promise<void> {
    const [holder] = await accountWithId(this.db).execute({id: accountId});
    if (holder) {
      const {email, language, fullName: name} = holder;
      const letter = await write(language);
      await this.mailer.send(email, {
        ...letter,
        paragraphs: [
          memberTexts(language)('greeting', {name}),
          ...letter.paragraphs,
        ],
      });
    }
  }
}
