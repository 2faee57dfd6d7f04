import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {useTranslation} from 'react-i18next';
import {ActivityLine} from '../../../components/cards/subscription/ActivityLine';
import {useFormat} from '../../../i18n/useFormat';

/** Which gate a card opens, and until when. */
export function Validity({subscription}: {subscription: Subscription}) {
  const {t} = useTranslation();
  const date = useFormat().date(subscription.endDate);
  return (
    <ActivityLine
      purchased={subscription}
      note={t('cards.validUntil', {date})}
    />
  );
}
