import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../../i18n/useFormat';
import {useToday} from '../../../utils/hooks/clock';
import {Badge} from '../../Badge/Badge';
import {MemberChip} from './MemberChip';

const TONES = {
  pending_payment: 'warning',
  active: 'success',
  expired: 'danger',
  cancelled: 'neutral',
} as const;

function StatusBadge({subscription}: {subscription: Subscription}) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {status, startDate} = subscription;

  return status === 'active' && startDate > today ? (
    <Badge
      tone="sky"
      label={t('subscription.startsOn', {
        date: format.date(startDate, 'dayAndMonth'),
      })}
    />
  ) : (
    <Badge tone={TONES[status]} label={t(`subscription.status.${status}`)} />
  );
}

/** Whose subscription it is, and where it stands. */
export function MemberStatus({subscription}: {subscription: Subscription}) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View className="grow basis-36">
        <MemberChip subscription={subscription} />
      </View>
      <StatusBadge subscription={subscription} />
    </View>
  );
}
