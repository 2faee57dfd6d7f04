import type {PassBatch} from '@douz/domain/contracts/access';
import {PASS_REFRESH} from '@douz/domain/rules/passes';
import {hasCard} from '@douz/domain/rules/subscriptions';
import {noop, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {loadPasses, savePasses} from '../../store/savedPasses';
import {keys} from '../query/keys';
import {refresh} from '../query/refresh';
import {useToday} from './clock';
import {useServices} from './services';
import {useSubscriptions} from './subscriptions';

/** The whole family's passes, fetched anew every 30 s while a card is shown. */
export function usePasses({isShown}: {isShown: boolean}) {
  return useQuery({
    queryKey: keys.passes,
    queryFn: useServices().passes.fetchBatch,
    refetchInterval: isShown && PASS_REFRESH,
  });
}

const asSet = (ids?: string[]) => ids && [...new Set(ids)].sort().join();

/** Keeps the passes ready for a gate with no signal, across restarts. */
export function usePassSync(): void {
  const client = useQueryClient();
  const today = useToday();
  const {data: batch} = usePasses({isShown: false});
  const {data: subscriptions} = useSubscriptions();

  // A keychain that is unavailable costs only the copy for the next launch.
  useEffect(() => {
    let isWanted = true;
    loadPasses().then(saved => {
      if (isWanted && !client.getQueryData(keys.passes)) {
        client.setQueryData<PassBatch>(keys.passes, saved);
      }
    }, noop);
    return () => {
      isWanted = false;
    };
  }, [client]);

  useEffect(() => {
    if (batch) {
      savePasses(batch).catch(noop);
    }
  }, [batch]);

  const held = asSet(batch?.passes.map(pass => pass.subscriptionId));
  const due = asSet(
    subscriptions?.filter(each => hasCard(each, today)).map(each => each.id),
  );
  useEffect(() => {
    // Something began, ended or was cancelled, and one of the two is behind.
    if (held !== undefined && due !== undefined && held !== due) {
      refresh(client, keys.passes, keys.subscriptions);
    }
  }, [client, held, due]);
}
