import {SECOND} from '@douz/domain/rules/time';
import {QueryClient} from '@tanstack/react-query';
import {SAVED} from './keys';

export function createQueryClient(): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      // Offline, a call fails and says why. It is never held back to go out
      // later, unseen, and only the member retries it.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        gcTime: 0,
      },
      // A mutation's variables may hold a password.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
  client.setQueryDefaults([SAVED], {staleTime: 10 * SECOND, gcTime: Infinity});
  return client;
}
