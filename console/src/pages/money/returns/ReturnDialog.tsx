import type {StrayPayment} from '@douz/domain/contracts/money';
import {useTranslation} from 'react-i18next';
import {Facts} from '../../../components/Card/Facts';
import {ConfirmDialog} from '../../../components/Dialog/ConfirmDialog';
import {toast} from '../../../components/Toast/toast';
import {useFormat} from '../../../i18n/useFormat';
import {useMarkReturned} from '../../../utils/hooks/money';

export function ReturnDialog({
  payment,
  onClose,
}: {
  payment: StrayPayment;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const mark = useMarkReturned();

  async function confirm() {
    await mark.mutateAsync(payment.id);
    toast.success(t('money.returns.done'));
  }

  return (
    <ConfirmDialog
      title={t('money.returns.confirmTitle')}
      message={t('money.returns.confirmMessage')}
      confirmLabel={t('money.returns.mark')}
      onConfirm={confirm}
      onClose={onClose}>
      <div className="surface p-4">
        <Facts
          facts={[
            {label: t('money.method'), value: t(`tenders.${payment.tender}`)},
            {label: t('money.returns.transaction'), value: payment.externalId},
            {label: t('money.amount'), value: format.amount(payment.amount)},
          ]}
        />
      </div>
    </ConfirmDialog>
  );
}
