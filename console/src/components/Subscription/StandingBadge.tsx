import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../utils/hooks/clock';
import {Badge} from '../Badge/Badge';

const TONES = {
  active: 'success',
  upcoming: 'sky',
  pending_payment: 'warning',
  expired: 'danger',
  cancelled: 'neutral',
} as const;

export function StandingBadge({
  status,
  startDate,
}: Pick<Subscription, 'status' | 'startDate'>) {
  const {t} = useTranslation();
  const isAhead = startDate > useToday();
  const standing = status === 'active' && isAhead ? 'upcoming' : status;
  return (
    <Badge tone={TONES[standing]}>{t(`members.standing.${standing}`)}</Badge>
  );
}
