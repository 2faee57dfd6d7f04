import {useIsFocused} from '@react-navigation/native';
import Lock from 'iconsax-react-native/dist/esm/Lock';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../components/Icon/IconDisc';
import {Screen} from '../../components/Screen/Screen';
import {useHardwareBack} from '../../components/Screen/useHardwareBack';
import {ConfirmSheet} from '../../components/Sheet/ConfirmSheet';
import type {ScreenProps} from '../../navigation/params';
import {setPayingOrder} from '../../store/wizard';
import {useHostedPageUrl} from '../../utils/hooks/payment';
import {ProcessorPage} from './ProcessorPage';

export function CardPaymentScreen({
  route,
  navigation,
}: ScreenProps<'CardPayment'>) {
  const {orderId} = route.params;
  const {t} = useTranslation();
  const url = useHostedPageUrl(orderId);
  const [isLeaving, setLeaving] = useState(false);
  const askToLeave = () => setLeaving(true);
  useHardwareBack(useIsFocused(), askToLeave);

  useEffect(() => setPayingOrder(orderId), [orderId]);

  const hasNoPage = url.data === null;
  useEffect(() => {
    if (hasNoPage) {
      navigation.replace('Order', {orderId});
    }
  }, [hasNoPage, navigation, orderId]);

  return (
    <Screen
      title={t('payment.page.title')}
      headerEnd={<IconDisc glyph={Lock} tone="success" />}
      onBack={askToLeave}>
      <ProcessorPage
        url={url}
        onReturn={() => navigation.replace('Order', {orderId, returned: true})}
      />
      <ConfirmSheet
        open={isLeaving}
        onClose={() => setLeaving(false)}
        title={t('payment.page.leave.title')}
        message={t('payment.page.leave.message')}
        confirmLabel={t('payment.page.leave.confirm')}
        cancelLabel={t('payment.page.leave.stay')}
        onConfirm={() => navigation.replace('Order', {orderId})}
      />
    </Screen>
  );
}
