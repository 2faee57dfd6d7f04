import {SECOND} from '@douz/domain/rules/time';
import {MutationCache, QueryClient} from '@tanstack/react-query';
import {useSession} from '../../store/session';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {changesNothing?: boolean};
  }
}

export const queryClient: QueryClient = new QueryClient({
  // With no network a call fails at once and says so, instead of waiting.
  defaultOptions: {
    queries: {
      retry: false,
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 5 * SECOND,
    },
    mutations: {networkMode: 'always'},
  },
  mutationCache: new MutationCache({
    // Any change may show on any page, and a page has few queries.
    onSuccess(_data, _variables, _result, mutation) {
      if (!mutation.meta?.changesNothing) {
        queryClient.removeQueries({type: 'inactive'});
        void queryClient.invalidateQueries();
      }
    },
  }),
});

useSession.subscribe(({token}, before) => {
  if (before.token && token !== before.token) {
    queryClient.clear();
  }
});
