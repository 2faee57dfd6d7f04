import {Refusal} from '@douz/domain/failures/refusal';
import {Injectable} from '@nestjs/common';
import {eq, inArray, or, sql} from 'drizzle-orm';
import {unlinkRegistrations} from '../../beneficiaries/holdings';
import {Database} from '../../database/database';
import {countUnpaidOrders, expireLapsedOrders} from '../../orders/order-state';
import {subscriptions} from '../../subscriptions/subscriptions.tables';
import {NetworkClock} from '../../time/network-clock';
import {accounts} from '../accounts.tables';
import {challenges} from '../codes/challenges.tables';
import {lockAccount, type AccountRow} from '../lock-account';

/** Codes asked for the holder's contacts, and a sign-up abandoned under a mistyped address. */
function mentions({fullName, email, phone}: AccountRow) {
  return or(
    inArray(challenges.contact, [email, phone]),
    sql`${challenges.applicant} @> ${JSON.stringify({fullName, phone})}`,
  );
}

@Injectable()
export class AccountEraser {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
  ) {}

  erase(accountId: string): Promise<void> {
    return this.db.transaction(async tx => {
      const account = await lockAccount(tx, accountId);
      const now = this.clock.now();
      if (await countUnpaidOrders(tx, accountId, now)) {
        throw new Refusal('order_pending');
      }
      await expireLapsedOrders(tx, now, accountId);

      const isOwn = eq(subscriptions.accountId, accountId);
      await unlinkRegistrations(tx, isOwn);
      await tx.update(subscriptions).set({status: 'cancelled'}).where(isOwn);

      await tx.delete(challenges).where(mentions(account));
      // People, photos and sessions go with it. Orders and invoices stay.
      await tx.delete(accounts).where(eq(accounts.id, accountId));
    });
  }
}
