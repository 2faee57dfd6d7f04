import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {OnlineButton} from '../../../components/Button/OnlineButton';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import {nextPeriodId, renewalIn} from '../../../models/renewals';
import {useToday} from '../../../utils/hooks/clock';
import {useBeginRenewal, useOpenWizard} from '../renewal/useBeginRenewal';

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
  const subscriptionId = nextPeriodId(subscription, family);
  const {status, orderId} = subscription;
  const renew = {
    label: t('subscription.renew'),
    onPress: () => beginRenewal(subscription),
  };
  const registerAgain = {
    label: t('renewal.registerAgain'),
    onPress: () => openWizard('today', [subscription]),
  };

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
  if (renewal.state === 'not_yet') {
    return (
      <>
        <Text variant="small" colour="ink-soft" centred>
          {t('renewal.opensOn', {date: format.date(renewal.opensOn, 'long')})}
        </Text>
        <Button {...renew} disabled />
      </>
    );
  }
  return (
    <OnlineButton
      offlineReason={t('renewal.offline')}
      {...(renewal.state === 'closed' ? registerAgain : renew)}
    />
  );
}
