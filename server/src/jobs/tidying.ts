import {LINK_LOCK} from '@douz/domain/rules/linking';
import {Injectable} from '@nestjs/common';
import {lte} from 'drizzle-orm';
import {Database} from '../database/database';
import {expireLapsedOrders} from '../orders/order-state';
import {linkMismatches} from '../subscriptions/subscriptions.tables';
import {NetworkClock} from '../time/network-clock';
import {Scheduled} from './on-job';

/** Changes no answer: reads judge these deadlines themselves. */
@Injectable()
export class Tidying {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
  ) {}

  @Scheduled('expire_lapsed_orders', 5)
  expireOrders(): Promise<void> {
    return expireLapsedOrders(this.db, this.clock.now());
  }

  @Scheduled('forget_link_mismatches', 30)
  async forgetMismatches(): Promise<void> {
    await this.db
      .delete(linkMismatches)
      .where(lte(linkMismatches.lastAt, this.clock.now() - LINK_LOCK));
  }
}
