import type {
  Subscription,
  SubscriptionRecord,
} from '@douz/domain/contracts/subscriptions';
import {monthOf, periodCovers} from '@douz/domain/rules/calendar';
import {standingAt} from '@douz/domain/rules/subscriptions';
import {dateAt, type Instant} from '@douz/domain/rules/time';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {serverNow} from '../../store/clock';
import {keys} from '../query/keys';
import {putInList, refresh} from '../query/refresh';
import {useNow, useZone} from './clock';
import {useServices} from './services';

/** With the time at which the server counted its sessions. */
type Counted<Item> = Item & {countedAt: Instant};

function counted<Item extends Subscription>(item: Item): Counted<Item> {
  return {...item, countedAt: serverNow()};
}

/** Brings a saved subscription's figures up to the present minute. */
function useJudge() {
  const now = useNow();
  const zone = useZone();
  return useCallback(
    <Item extends Subscription>(item: Counted<Item>): Item => {
      const month = monthOf(dateAt(item.countedAt, zone));
      const isSameMonth = periodCovers(month, dateAt(now, zone));
      return {
        ...item,
        ...standingAt(item, now, zone),
        sessionsThisMonth: isSameMonth ? item.sessionsThisMonth : 0,
      };
    },
    [now, zone],
  );
}

export function useSubscriptions() {
  const {subscriptions} = useServices();
  const judge = useJudge();
  return useQuery({
    queryKey: keys.subscriptions,
    queryFn: async () => (await subscriptions.list()).map(counted),
    select: useCallback(
      (list: Counted<Subscription>[]) => list.map(judge<Subscription>),
      [judge],
    ),
  });
}

export function useSubscription(id: string) {
  const {subscriptions} = useServices();
  const judge = useJudge();
  return useQuery({
    queryKey: keys.subscription(id),
    queryFn: async () => counted(await subscriptions.read(id)),
    select: judge<SubscriptionRecord>,
    staleTime: 0,
  });
}

export function useLinkRegistration() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: useServices().subscriptions.link,
    onSuccess(subscription) {
      putInList(client, keys.subscriptions, counted(subscription));
      refresh(
        client,
        keys.subscriptions,
        keys.beneficiaries,
        keys.invoices,
        keys.passes,
      );
    },
  });
}
