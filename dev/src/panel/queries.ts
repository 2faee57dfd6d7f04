import {useSession} from '@douz/app/src/store/session';
import {SECOND} from '@douz/domain/rules/time';
import {skipToken, useMutation, useQuery} from '@tanstack/react-query';
import {actAsMember} from '../backstage/member';
import {readClock} from '../backstage/time';

const {backstage} = window.douz;
const refetchInterval = 2 * SECOND;

export function useServerClock() {
  return useQuery({
    queryKey: ['clock'],
    queryFn: () => readClock(backstage),
    refetchInterval,
  }).data;
}

export function useInbox() {
  return (
    useQuery({queryKey: ['inbox'], queryFn: backstage.inbox, refetchInterval})
      .data ?? []
  );
}

/** What the holder who is signed in on the phone has, and still owes. */
export function useHolder() {
  const token = useSession(session => session.token);
  const member = token ? actAsMember(backstage, token) : undefined;
  const {data} = useQuery({
    queryKey: ['holder', token],
    queryFn: member
      ? async () => ({
          subscriptions: await member.subscriptions(),
          orders: await member.openOrders(),
        })
      : skipToken,
    refetchInterval,
  });
  return data ?? {subscriptions: [], orders: []};
}

/** Runs one of a tool's actions, and keeps its failure to show. */
export function useAction() {
  return useMutation({mutationFn: (act: () => Promise<unknown>) => act()});
}
