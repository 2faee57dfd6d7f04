import {MINUTE, SECOND, type Instant} from '@douz/domain/rules/time';
import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {serverNow} from '../../../store/clock';
import {useNow} from '../../../utils/hooks/clock';
import {SAVED} from '../../../utils/query/keys';

const queryKey = [SAVED, 'link-lock'];

/** The server's last word on the lock, saved so that the form stays locked when reopened. */
export function useLinkLock() {
  const client = useQueryClient();
  const now = useNow(SECOND);
  const {data: lockedUntil = 0} = useQuery<Instant>({
    queryKey,
    queryFn: skipToken,
  });

  return {
    minutesLeft: Math.max(0, Math.ceil((lockedUntil - now) / MINUTE)),
    lockFor(seconds: number) {
      const presentSecond = Math.floor(serverNow() / SECOND);
      client.setQueryData(queryKey, (presentSecond + seconds) * SECOND);
    },
  };
}
