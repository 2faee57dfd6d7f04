import {parsed} from '@douz/domain/client/answers';
import {
  activitySchema,
  facilityOfferSchema,
} from '@douz/domain/contracts/catalogue';
import {
  counterOrderSchema,
  onSiteSaleSchema,
  tillSchema,
  type OnSiteRequest,
  type TillQuery,
} from '@douz/domain/contracts/counter';
import {quoteSchema} from '@douz/domain/contracts/orders';
import {deskPaths as paths} from '../routes/desk';
import {http} from './http/client';

export const findOrder = (paymentCode: string) =>
  parsed(counterOrderSchema, http.post(paths.orderLookup, {paymentCode}));

export const takeCash = (paymentCode: string) =>
  parsed(counterOrderSchema, http.post(paths.cashPayments, {paymentCode}));

export const fetchOffer = (facilityId: string) =>
  parsed(facilityOfferSchema, http.get(paths.offer(facilityId)));

export const fetchActivities = () =>
  parsed(activitySchema.array(), http.get(paths.activities));

export const fetchQuote = (request: OnSiteRequest) =>
  parsed(quoteSchema, http.post(paths.quotes, request));

export function sellOnSite(request: OnSiteRequest, idempotencyKey: string) {
  const path =
    'subscriptionId' in request ? paths.renewals : paths.registrations;
  const headers = {'Idempotency-Key': idempotencyKey};
  return parsed(onSiteSaleSchema, http.post(path, request, {headers}));
}

export const fetchTill = (params: TillQuery) =>
  parsed(tillSchema, http.get(paths.till, {params}));
