import type {Order} from '@douz/domain/contracts/orders';
import MoneyRecive from 'iconsax-react-native/dist/esm/MoneyRecive';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice/Notice';

export function RefundNotice({order}: {order: Order}) {
  const {t} = useTranslation();
  return (
    order.refundDue && (
      <Notice
        tone="sky"
        glyph={MoneyRecive}
        title={t('payment.refund.title')}
        message={t(
          order.status === 'paid'
            ? 'payment.refund.twice'
            : 'payment.refund.unused',
        )}
      />
    )
  );
}
