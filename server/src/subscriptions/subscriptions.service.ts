import type {
  Subscription,
  SubscriptionRecord,
} from '@douz/domain/contracts/subscriptions';
import {found} from '@douz/domain/failures/refusal';
import {Injectable} from '@nestjs/common';
import {latestVisitsOfChain} from '../access/visit.queries';
import {Database} from '../database/database';
import {InvoicesService} from '../invoices/invoices.service';
import {NetworkClock} from '../time/network-clock';
import {
  subscriptionsOfAccount,
  subscriptionsWithIds,
} from './subscription.queries';

@Injectable()
export class SubscriptionsService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly invoices: InvoicesService,
  ) {}

  list(accountId: string): Promise<Subscription[]> {
    return subscriptionsOfAccount(this.db, accountId, this.clock.read());
  }

  async one(accountId: string, id: string): Promise<Subscription> {
    const matches = await subscriptionsWithIds(
      this.db,
      [id],
      this.clock.read(),
    );
    return found(matches.find(match => match.accountId === accountId));
  }

  async record(accountId: string, id: string): Promise<SubscriptionRecord> {
    return {
      ...(await this.one(accountId, id)),
      visits: await latestVisitsOfChain(this.db, id),
      payments: await this.invoices.paymentsOfChain(accountId, id),
    };
  }
}
