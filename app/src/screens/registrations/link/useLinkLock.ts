import {MINUTE, SECOND, type Instant} from '@douz/domain/rules/time';
import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {serverNow} from '../../../store/clock';
import {useNow} from '../../../utils/hooks/clock';
import {keys} from '../../../utils/query/keys';

/** The server's last word on the lock, saved so that the form stays locked when reopened. */
export function useLinkLock() {
  const client = useQueryClient();
  const now = useNow(SECOND);
  const {data: lockedUntil = 0} = useQuery<Instant>({
    queryKey: keys.linkLock,
    queryFn: skipToken,
  });

  return {
    minutesLeft: Math.max(0, Math.ceil((lockedUntil - now) / MINUTE)),
    lockFor(seconds: number) {
      const presentSecond = Math.floor(serverNow() / SECOND);
      client.setQueryData(keys.linkLock, (presentSecond + seconds) * SECOND);
    },
  };
}
