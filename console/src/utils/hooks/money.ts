import type {Scope} from '@douz/domain/contracts/money';
import type {Period} from '@douz/domain/rules/calendar';
import {useMutation, useQuery} from '@tanstack/react-query';
import * as service from '../../services/money';
import {useWorkplace} from './workplaces';

/** A query about the facility chosen in the frame. */
function useScopedQuery<Params, Data>(
  name: string,
  fetch: (params: Params & Scope) => Promise<Data>,
  params: Params,
) {
  const scoped = {...params, facilityId: useWorkplace()?.id};
  return useQuery({
    queryKey: ['money', name, scoped],
    queryFn: () => fetch(scoped),
  });
}

export const useTakingsReport = (period: Period) =>
  useScopedQuery('takings', service.fetchTakings, period);

export const useVisitsReport = (period: Period) =>
  useScopedQuery('visits', service.fetchVisits, period);

export const useFillReport = () =>
  useScopedQuery('fill', service.fetchFill, {});

export const useStrayPayments = () =>
  useScopedQuery('strays', service.fetchStrayPayments, {});

export const useMarkReturned = () =>
  useMutation({mutationFn: service.markReturned});

/** Asked once for each dialog: after the cancellation there is no offer. */
export function useRefundOffer(id: string) {
  return useQuery({
    queryKey: ['refund-offer', id],
    queryFn: () => service.fetchRefundOffer(id),
    staleTime: 'static',
    gcTime: 0,
  });
}

export const useCancelSubscription = () =>
  useMutation({mutationFn: service.cancelSubscription});
