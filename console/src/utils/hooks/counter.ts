import type {Activity, Plan} from '@douz/domain/contracts/catalogue';
import type {OnSiteRequest, TillQuery} from '@douz/domain/contracts/counter';
import type {Quote} from '@douz/domain/contracts/orders';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import * as service from '../../services/counter';
import {drawAttemptKey} from '../helpers/attempts';

const meta = {changesNothing: true};

export const useFindOrder = () =>
  useMutation({mutationFn: service.findOrder, meta});

export const useTakeCash = () => useMutation({mutationFn: service.takeCash});

export type PlanOnSale = Plan & {activity: Activity};

async function plansOnSale(facilityId: string): Promise<PlanOnSale[]> {
  const [{plans}, activities] = await Promise.all([
    service.fetchOffer(facilityId),
    service.fetchActivities(),
  ]);
  return activities.flatMap(activity =>
    plans
      .filter(plan => plan.activityId === activity.id)
      .map(plan => ({...plan, activity})),
  );
}

export const usePlansOnSale = (facilityId: string) =>
  useQuery({
    queryKey: ['plans-on-sale', facilityId],
    queryFn: () => plansOnSale(facilityId),
  });

/** The app sells the same seats, so a refusal may mean that the page is behind. */
function useRefresh() {
  const client = useQueryClient();
  return () => {
    void client.invalidateQueries();
  };
}

/** A sale that is priced and waits for its cash. Every try to make it carries one key. */
export interface PricedSale {
  request: OnSiteRequest;
  quote: Quote;
  key: string;
}

async function price(request: OnSiteRequest): Promise<PricedSale> {
  return {
    request,
    quote: await service.fetchQuote(request),
    key: drawAttemptKey(),
  };
}

export const usePriceSale = () =>
  useMutation({mutationFn: price, onError: useRefresh(), meta});

export function useMakeSale() {
  return useMutation({
    mutationFn: ({request, quote, key}: PricedSale) =>
      service.sellOnSite({...request, expectedTotal: quote.total}, key),
    onError: useRefresh(),
  });
}

export const useTill = (query: TillQuery) =>
  useQuery({
    queryKey: ['till', query],
    queryFn: () => service.fetchTill(query),
  });
