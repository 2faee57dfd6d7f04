import type {ImportRun} from '@douz/domain/contracts/imports';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  fetchImport,
  fetchPastImports,
  startImport,
} from '../../services/imports';

const POLL_EVERY = 700;

export const useStartImport = () =>
  useMutation({
    mutationFn: startImport,
    meta: {changesNothing: true},
    gcTime: 0,
  });

export const usePastImports = () =>
  useQuery({queryKey: ['pastImports'], queryFn: fetchPastImports});

/** Follows an import until it ends. */
export function useImportRun(started: ImportRun) {
  const client = useQueryClient();
  const query = useQuery({
    queryKey: ['import', started.id],
    queryFn: () => fetchImport(started.id),
    initialData: started,
    enabled: ({state}) => state.data?.status === 'running',
    refetchInterval: POLL_EVERY,
  });
  const isApplied = query.data.status === 'applied';
  useEffect(() => {
    if (isApplied) {
      void client.invalidateQueries();
    }
  }, [client, isApplied]);
  return query;
}
