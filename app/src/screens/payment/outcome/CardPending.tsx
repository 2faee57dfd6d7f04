import type {Order} from '@douz/domain/contracts/orders';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {OnlineButton} from '../../../components/Button/OnlineButton';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {useFormat} from '../../../i18n/useFormat';
import {useZone} from '../../../utils/hooks/clock';
import type {usePaymentWatch} from '../../../utils/hooks/payment';
import {CancelOrder} from '../CancelOrder';
import {Waiting} from '../Waiting';
import {Outcome} from './Outcome';

interface Props {
  order: Order;
  /** The payer finished on the hosted page, so must not be urged to pay again. */
  returned: boolean;
  watch: ReturnType<typeof usePaymentWatch>;
}

export function CardPending({order, returned, watch}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const zone = useZone();

  if (returned && watch.isWatching) {
    return (
      <ScrollScreen title={t('payment.title')}>
        <Waiting
          title={t('payment.confirming.title')}
          message={t('payment.confirming.message')}
        />
      </ScrollScreen>
    );
  }
  return (
    <Outcome
      order={order}
      outcome="pending"
      title={t('payment.pending.title')}
      message={t(
        returned ? 'payment.pending.unconfirmed' : 'payment.pending.unfinished',
      )}
      facts={[
        {
          label: t('payment.pending.heldUntil'),
          value: format.instant(order.expiresAt, zone, 'dayAndMonth'),
        },
      ]}>
      {returned ? (
        <Button label={t('payment.pending.check')} onPress={watch.watchAgain} />
      ) : (
        <OnlineButton
          label={t('payment.pending.resume')}
          offlineReason={t('payment.offline')}
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('CardPayment', {orderId: order.id}),
            )
          }
        />
      )}
      <CancelOrder order={order} />
    </Outcome>
  );
}
