import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {isEndingSoon} from '@douz/domain/rules/subscriptions';
import Flash from 'iconsax-react-native/dist/esm/Flash';
import Timer from 'iconsax-react-native/dist/esm/Timer';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../../i18n/useFormat';
import {useToday} from '../../../utils/hooks/clock';
import {StatusTile} from '../StatusTile';

interface Props {
  /** The one whose days are counted. */
  subscription: Subscription;
  sessions: number;
  daysDetail?: string;
  sessionsDetail?: string;
}

export function UsageTiles({
  subscription,
  sessions,
  daysDetail,
  sessionsDetail,
}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {status, endDate, daysRemaining} = subscription;
  const toneWhileActive = isEndingSoon(subscription, today)
    ? 'warning'
    : 'plain';

  return (
    <View className="flex-row gap-4">
      <StatusTile
        icon={Timer}
        tone={status === 'expired' ? 'danger' : toneWhileActive}
        label={t(
          endDate === today
            ? 'subscription.lastDay'
            : 'subscription.daysRemaining',
        )}
        value={format.number(daysRemaining)}
        detail={daysDetail}
      />
      <StatusTile
        icon={Flash}
        label={t('subscription.sessionsThisMonth')}
        value={format.number(sessions)}
        detail={sessionsDetail}
      />
    </View>
  );
}
