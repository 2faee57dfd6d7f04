import type {Order} from '@douz/domain/contracts/orders';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button/Button';
import {ConfirmSheet} from '../../components/Sheet/ConfirmSheet';
import {FailureNotice} from '../../components/State/FailureNotice';
import {useOnline} from '../../utils/hooks/connection';
import {useCancelOrder} from '../../utils/hooks/orders';

export function CancelOrder({order}: {order: Order}) {
  const {t} = useTranslation();
  const isOnline = useOnline();
  const cancel = useCancelOrder();
  const [isAsking, setAsking] = useState(false);

  function ask() {
    cancel.reset();
    setAsking(true);
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('payment.cancel.action')}
        disabled={!isOnline}
        onPress={ask}
      />
      <ConfirmSheet
        destructive
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t('payment.cancel.title')}
        message={t('payment.cancel.message')}
        confirmLabel={t('payment.cancel.confirm')}
        cancelLabel={t('payment.cancel.keep')}
        busy={cancel.isPending}
        onConfirm={() => cancel.mutate(order.id)}>
        <FailureNotice error={cancel.error} />
      </ConfirmSheet>
    </>
  );
}
