import {plusDays} from '@douz/domain/rules/calendar';
import {ENDING_SOON_DAYS} from '@douz/domain/rules/subscriptions';
import {DAY} from '@douz/domain/rules/time';
import {Injectable} from '@nestjs/common';
import {
  and,
  between,
  eq,
  isNotNull,
  lte,
  ne,
  notExists,
  sql,
  type Column,
} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {Database, type Transaction} from '../../database/database';
import {enqueueJobs} from '../../jobs/enqueue';
import {Scheduled} from '../../jobs/on-job';
import {isPayableAt} from '../../orders/order-state';
import {orders} from '../../orders/orders.tables';
import {subscriptions} from '../../subscriptions/subscriptions.tables';
import {NetworkClock} from '../../time/network-clock';
import {reminders} from './reminders.tables';

declare module '../../jobs/enqueue' {
  interface JobPayloads {
    mail_code_expiring: {orderId: string};
    mail_ending_soon: {accountId: string; subscriptionIds: string[]};
  }
}

const CODE_WARNING = DAY;
// The rest wait for the next run, which spreads a crowded day's mail.
const MOST_LETTERS_A_RUN = 5000;

/** Queues each reminder once: of two runs that overlap, the second fails on the key of `reminders`. */
@Injectable()
export class ReminderPlanner {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
  ) {}

  @Scheduled('plan_code_reminders', 5)
  planForCodes(): Promise<void> {
    const now = this.clock.now();
    return this.db.transaction(async tx => {
      const due = await tx
        .select({orderId: orders.id})
        .from(orders)
        .where(
          and(
            isPayableAt(now),
            isNotNull(orders.paymentCode),
            lte(orders.expiresAt, now + CODE_WARNING),
            this.isUnreminded(orders.id),
          ),
        )
        .limit(MOST_LETTERS_A_RUN);
      await this.record(
        tx,
        due.map(({orderId}) => orderId),
      );
      await enqueueJobs(tx, 'mail_code_expiring', due);
    });
  }

  /** One letter a family, for all its subscriptions that fall due together. */
  @Scheduled('plan_renewal_reminders', 30)
  planForRenewals(): Promise<void> {
    const today = this.clock.today();
    const next = alias(subscriptions, 'next');
    return this.db.transaction(async tx => {
      const renewal = tx
        .select()
        .from(next)
        .where(
          and(
            eq(next.renewedFromId, subscriptions.id),
            ne(next.status, 'cancelled'),
          ),
        );
      const due = await tx
        .select({
          accountId: sql<string>`${subscriptions.accountId}`,
          subscriptionIds: sql<string[]>`array_agg(${subscriptions.id})`,
        })
        .from(subscriptions)
        .where(
          and(
            eq(subscriptions.status, 'active'),
            between(
              subscriptions.endDate,
              today,
              plusDays(today, ENDING_SOON_DAYS),
            ),
            isNotNull(subscriptions.accountId),
            notExists(renewal),
            this.isUnreminded(subscriptions.id),
          ),
        )
        .groupBy(subscriptions.accountId)
        .limit(MOST_LETTERS_A_RUN);
      await this.record(
        tx,
        due.flatMap(({subscriptionIds}) => subscriptionIds),
      );
      await enqueueJobs(tx, 'mail_ending_soon', due);
    });
  }

  @Scheduled('forget_old_reminders', 30)
  async forgetOld(): Promise<void> {
    await this.db
      .delete(reminders)
      .where(
        lte(reminders.queuedAt, this.clock.now() - 2 * ENDING_SOON_DAYS * DAY),
      );
  }

  private isUnreminded(subjectId: Column) {
    return notExists(
      this.db
        .select()
        .from(reminders)
        .where(eq(reminders.subjectId, subjectId)),
    );
  }

  private async record(tx: Transaction, ids: string[]): Promise<void> {
    const subjectId = sql`unnest(${sql.param(ids)}::uuid[])`;
    await tx.insert(reminders).values({subjectId, queuedAt: this.clock.now()});
  }
}
