import type {Order} from '@douz/domain/contracts/orders';
import {isUnpaid} from '@douz/domain/rules/orders';
import {useTranslation} from 'react-i18next';
import {ScrollScreen} from '../../components/Screen/ScrollScreen';
import {QueryView} from '../../components/State/QueryView';
import type {ScreenProps} from '../../navigation/params';
import {useOrder} from '../../utils/hooks/orders';
import {useEndOfPayment, usePaymentWatch} from '../../utils/hooks/payment';
import {PaymentCode} from './code/PaymentCode';
import {CardPending} from './outcome/CardPending';
import {Failure} from './outcome/Failure';
import {Outcome} from './outcome/Outcome';
import {Success} from './outcome/Success';

function UnpaidOrder({order, returned}: {order: Order; returned: boolean}) {
  const {t} = useTranslation();
  const watch = usePaymentWatch(order);
  const code = order.fatourati?.reference ?? order.paymentCode;

  if (watch.isOverdue) {
    // Someone may have paid just in time, so only the server can say "expired".
    return (
      <Outcome
        order={order}
        outcome="pending"
        title={t('payment.overdue.title')}
        message={t('payment.overdue.message')}
      />
    );
  }
  return code ? (
    <PaymentCode {...{order, code}} />
  ) : (
    <CardPending {...{order, returned, watch}} />
  );
}

export function OrderScreen({route}: ScreenProps<'Order'>) {
  const {orderId, returned = false} = route.params;
  const {t} = useTranslation();
  const query = useOrder(orderId);
  const order = query.data;
  useEndOfPayment(order !== undefined && !isUnpaid(order.status));

  if (!order) {
    return (
      <ScrollScreen title={t('payment.title')}>
        <QueryView query={query} />
      </ScrollScreen>
    );
  }
  if (isUnpaid(order.status)) {
    return <UnpaidOrder key={orderId} {...{order, returned}} />;
  }
  return order.status === 'paid' ? (
    <Success order={order} />
  ) : (
    <Failure order={order} />
  );
}
