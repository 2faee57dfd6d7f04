import type {Visit} from '@douz/domain/contracts/access';
import type {MemberRecord} from '@douz/domain/contracts/members';
import {MOST_VISITS_LISTED} from '@douz/domain/contracts/subscriptions';
import {and, inArray, isNull, or} from 'drizzle-orm';
import {latestVisitsOfChain} from '../../access/visit.queries';
import type {Queryable} from '../../database/database';
import {invoices} from '../../invoices/invoices.tables';
import {isPayableAt} from '../../orders/order-state';
import {orders} from '../../orders/orders.tables';
import {subscriptionsWithIds} from '../../subscriptions/subscription.queries';
import type {Moment} from '../../time/network-clock';
import {vouchersWhere} from '../counter/voucher.queries';
import type {MemberFile} from './subscriber.queries';

async function latestVisits(
  db: Queryable,
  {held}: MemberFile,
): Promise<Visit[]> {
  const visits: Visit[] = [];
  for (const chainId of new Set(held.map(each => each.chainId))) {
    visits.push(...(await latestVisitsOfChain(db, chainId)));
  }
  return visits
    .sort((a, b) => Date.parse(b.at) - Date.parse(a.at))
    .slice(0, MOST_VISITS_LISTED);
}

export async function historyOf(
  db: Queryable,
  file: MemberFile,
  moment: Moment,
): Promise<
  Pick<MemberRecord, 'subscriptions' | 'visits' | 'vouchers' | 'paymentCodes'>
> {
  const ids = file.held.map(({id}) => id);
  const subscriptions = await subscriptionsWithIds(db, ids, moment);
  const orderIds = subscriptions.flatMap(({orderId}) => orderId ?? []);
  const payable = await db
    .select({id: orders.id, code: orders.paymentCode})
    .from(orders)
    .where(and(inArray(orders.id, orderIds), isPayableAt(moment.now)));
  return {
    subscriptions,
    visits: await latestVisits(db, file),
    vouchers: await vouchersWhere(
      db,
      and(
        inArray(invoices.orderId, orderIds),
        // The family shares a receipt, but a credit note is one person's.
        or(
          isNull(invoices.subscriptionId),
          inArray(invoices.subscriptionId, ids),
        ),
      ),
    ),
    paymentCodes: Object.fromEntries(
      payable.flatMap(({id, code}) => (code ? [[id, code]] : [])),
    ),
  };
}
