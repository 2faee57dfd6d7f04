import type {Facility, Promotion} from '@douz/domain/contracts/catalogue';
import {isRunning} from '@douz/domain/rules/promotions';
import {MINUTE} from '@douz/domain/rules/time';
import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {keys} from '../query/keys';
import {useToday} from './clock';
import {useServices} from './services';

// The whole catalogue is large and seldom changes, and mobile data is dear.
const SPARINGLY = {
  staleTime: 15 * MINUTE,
  refetchOnReconnect: true,
  refetchOnWindowFocus: true,
};

export function useActivities() {
  const {catalogue} = useServices();
  return useQuery({
    queryKey: keys.activities,
    queryFn: catalogue.activities,
    ...SPARINGLY,
  });
}

/** A facility's activities, and the one to show: the preferred, else its main one. */
export function useActivitiesAt(facility: Facility, preferredId?: string) {
  const {data: known = []} = useActivities();
  const activities = facility.activityIds.flatMap(id =>
    known.filter(activity => activity.id === id),
  );
  const shown = activities.find(({id}) => id === preferredId) ?? activities[0];
  return {activities, shown};
}

export function useFacilities() {
  const {catalogue} = useServices();
  return useQuery({
    queryKey: keys.facilities,
    queryFn: catalogue.facilities,
    ...SPARINGLY,
  });
}

/** A facility with its plans and their seats, which change by the second. */
export function useFacilityOffer(facilityId: string) {
  const {catalogue} = useServices();
  return useQuery({
    queryKey: keys.offer(facilityId),
    queryFn: () => catalogue.facility(facilityId),
    staleTime: 0,
  });
}

export function usePromotions() {
  const {catalogue} = useServices();
  const today = useToday();
  return useQuery({
    queryKey: keys.promotions,
    queryFn: catalogue.promotions,
    select: useCallback(
      (promotions: Promotion[]) =>
        promotions
          .filter(promotion => isRunning(promotion, today))
          .sort((a, b) => b.percentOff - a.percentOff),
      [today],
    ),
  });
}
