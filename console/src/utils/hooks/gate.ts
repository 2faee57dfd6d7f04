import {SECOND} from '@douz/domain/rules/time';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import * as service from '../../services/gate';
import {usePeopleSearch} from './search';

// Turnstiles and colleagues let people in too.
const refetchInterval = 30 * SECOND;

export function useJudgeEntry() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: service.judgeEntry,
    // Scans come every few seconds, so they refresh the roster alone.
    meta: {changesNothing: true},
    onSuccess({result}) {
      client.setQueryData(['server-up'], true);
      if (result === 'granted') {
        void client.invalidateQueries({queryKey: ['gate']});
      }
    },
  });
}

export function useServerIsUp(): boolean {
  const {data = true} = useQuery({
    queryKey: ['server-up'],
    queryFn: service.isServerUp,
    refetchInterval: 10 * SECOND,
  });
  return data;
}

export const useEntrantSearch = (typed: string) =>
  usePeopleSearch('gate', service.searchEntrants, typed);

export const useRoster = (facilityId: string) =>
  useQuery({
    queryKey: ['gate', 'roster', facilityId],
    queryFn: () => service.fetchRoster({facilityId}),
    refetchInterval,
  });

export const useAttendees = (facilityId: string, sessionId: string) =>
  useQuery({
    queryKey: ['gate', 'roster', facilityId, sessionId],
    queryFn: () => service.fetchAttendees(sessionId, {facilityId}),
    refetchInterval,
  });

export const useGates = (facilityId: string) =>
  useQuery({
    queryKey: ['gate-keys', facilityId],
    queryFn: () => service.fetchGates({facilityId}),
  });

/** The key leaves memory with the dialog that shows it. */
export const useAddGate = () =>
  useMutation({mutationFn: service.addGate, gcTime: 0});

export const useRevokeGate = () =>
  useMutation({mutationFn: service.revokeGate});
