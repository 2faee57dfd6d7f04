import {passRequestSchema, type PassBatch} from '@douz/domain/contracts/access';
import {
  linkRequestSchema,
  MOST_VISITS_LISTED,
  type SubscriptionRecord,
} from '@douz/domain/contracts/subscriptions';
import {parseInput} from '@douz/domain/failures/fields';
import {passWindows} from '@douz/domain/rules/passes';
import {hasCard} from '@douz/domain/rules/subscriptions';
import {toIso} from '@douz/domain/rules/time';
import {writeToken} from '../gate';
import {linkRegistration} from '../linking';
import {forMember, type MemberCall, type RouteTable} from '../route';
import {invoiceView, subscriptionView, visitsOf} from '../views';
import {byId, ownedBy} from '../world';

const heldBy = (call: MemberCall) =>
  ownedBy(call.account, call.records.subscriptions);

export const subscriptionRoutes: RouteTable = {
  'GET /subscriptions': forMember(call =>
    heldBy(call)
      .map(row => subscriptionView(call, row))
      .reverse(),
  ),

  'GET /subscriptions/:id': forMember((call): SubscriptionRecord => {
    const row = byId(heldBy(call), call.id);
    return {
      ...subscriptionView(call, row),
      visits: visitsOf(call, row).slice(0, MOST_VISITS_LISTED),
      payments: ownedBy(call.account, call.records.invoices)
        .filter(
          ({orderId, kind}) => orderId === row.orderId && kind !== 'invoice',
        )
        .map(invoice => invoiceView(call, invoice)),
    };
  }),

  'POST /registrations/link': forMember(call => {
    const request = parseInput(linkRequestSchema, call.body);
    return subscriptionView(call, linkRegistration(call, request));
  }),

  'GET /access-tokens': forMember((call): PassBatch => {
    const {count} = parseInput(passRequestSchema, call.query);
    const passes = heldBy(call)
      .filter(row => hasCard(row, call.today))
      .flatMap(row =>
        passWindows(call.now, count).map(({start, end}) => ({
          beneficiaryId: row.beneficiaryId,
          subscriptionId: row.id,
          token: writeToken(row, end),
          issuedAt: toIso(start),
          expiresAt: toIso(end),
        })),
      );
    return {serverTime: toIso(call.now), passes};
  }),
};
