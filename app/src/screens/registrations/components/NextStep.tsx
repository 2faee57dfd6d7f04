import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {useFormat} from '../../../i18n/useFormat';
import {nextPeriodId, renewalIn} from '../../../models/renewals';
import {useToday} from '../../../utils/hooks/clock';
import {useOnline} from '../../../utils/hooks/connection';
import {useBeginRenewal, useOpenWizard} from '../renewal/useBeginRenewal';
import {GuardedButton} from './GuardedButton';

interface Props {
  subscription: Subscription;
  family: Subscription[];
}

/** The one thing to do about a registration: pay it, renew it, or start afresh. */
export function NextStep({subscription, family}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const beginRenewal = useBeginRenewal(family);
  const openWizard = useOpenWizard();
  const renewal = renewalIn(family, subscription, useToday());
  const offline = useOnline() ? undefined : t('renewal.offline');
  const subscriptionId = nextPeriodId(subscription, family);
  const {status, orderId} = subscription;

  if (status === 'pending_payment' && orderId) {
    return (
      <Button
        label={t('registrations.finishPaying')}
        onPress={() => navigation.navigate('Order', {orderId})}
      />
    );
  }
  if (subscriptionId) {
    return (
      <Button
        variant="secondary"
        label={t('renewal.seeRenewal')}
        onPress={() => navigation.navigate('Registration', {subscriptionId})}
      />
    );
  }
  if (renewal.state === 'closed') {
    return (
      <GuardedButton
        label={t('renewal.registerAgain')}
        obstacle={offline}
        onPress={() => openWizard('today', [subscription])}
      />
    );
  }
  return (
    <GuardedButton
      label={t('subscription.renew')}
      obstacle={
        renewal.state === 'not_yet'
          ? t('renewal.opensOn', {date: format.date(renewal.opensOn, 'long')})
          : offline
      }
      onPress={() => beginRenewal(subscription)}
    />
  );
}
