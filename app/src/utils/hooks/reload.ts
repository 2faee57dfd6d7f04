import {useQueryClient, type QueryKey} from '@tanstack/react-query';

/** For pull to refresh: settles once these answers are in. */
export function useReload(...queryKeys: QueryKey[]): () => Promise<unknown> {
  const client = useQueryClient();
  return () =>
    Promise.all(
      queryKeys.map(queryKey => client.invalidateQueries({queryKey})),
    );
}
