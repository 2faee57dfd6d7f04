import type {Subscription} from '@douz/domain/contracts/subscriptions';
import Timer from 'iconsax-react-native/dist/esm/Timer';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice/Notice';
import {useFormat} from '../../../i18n/useFormat';
import {useSubscriptionTexts} from '../../../i18n/useSubscriptionTexts';
import {endingSoon} from '../../../models/renewals';
import {useToday} from '../../../utils/hooks/clock';
import {useOnline} from '../../../utils/hooks/connection';
import {useBeginRenewal} from '../../registrations/renewal/useBeginRenewal';

export function RenewalBanners({
  subscriptions,
}: {
  subscriptions: Subscription[];
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const texts = useSubscriptionTexts();
  const today = useToday();
  const isOnline = useOnline();
  const beginRenewal = useBeginRenewal(subscriptions);

  return endingSoon(subscriptions, today).map(party => {
    const [first] = party;
    const activity = format.name(first.activity.names);
    const count = first.daysRemaining;
    return (
      <Notice
        key={first.id}
        tone="warning"
        glyph={Timer}
        title={
          count === 0
            ? t('home.renewal.endsToday', {activity})
            : t('home.renewal.endsIn', {activity, count})
        }
        message={
          isOnline
            ? t('home.renewal.message', {names: texts.party(party)})
            : t('renewal.offline')
        }
        action={{
          label: t('subscription.renew'),
          disabled: !isOnline,
          onPress: () => beginRenewal(first),
        }}
      />
    );
  });
}
