import {parsed} from '@douz/domain/client/answers';
import {
  cancelledSchema,
  fillReportSchema,
  refundOfferSchema,
  strayPaymentSchema,
  takingsReportSchema,
  visitsReportSchema,
  type Cancellation,
  type ReportQuery,
  type Scope,
} from '@douz/domain/contracts/money';
import {managementPaths as paths} from '../routes/management';
import {http} from './http/client';

export const fetchTakings = (params: ReportQuery) =>
  parsed(takingsReportSchema, http.get(paths.report('takings'), {params}));

export const fetchVisits = (params: ReportQuery) =>
  parsed(visitsReportSchema, http.get(paths.report('visits'), {params}));

export const fetchFill = (params: Scope) =>
  parsed(fillReportSchema, http.get(paths.report('fill'), {params}));

export const fetchStrayPayments = (params: Scope) =>
  parsed(strayPaymentSchema.array(), http.get(paths.strayPayments, {params}));

export const markReturned = (id: string) =>
  http.post(paths.paymentReturned(id));

export const fetchRefundOffer = (id: string) =>
  parsed(refundOfferSchema, http.get(paths.refundOffer(id)));

export const cancelSubscription = ({
  id,
  ...terms
}: Cancellation & {id: string}) =>
  parsed(cancelledSchema, http.post(paths.cancellation(id), terms));
