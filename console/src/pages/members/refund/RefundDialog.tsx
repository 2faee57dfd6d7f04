import {
  cancellationSchema,
  type Cancellation,
  type RefundOffer,
} from '@douz/domain/contracts/money';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Facts} from '../../../components/Card/Facts';
import {Chips} from '../../../components/Choice/Chips';
import {AmountField} from '../../../components/Field/AmountField';
import {FormDialog} from '../../../components/Form/FormDialog';
import {useSchemaForm} from '../../../components/Form/useSchemaForm';
import {Notice} from '../../../components/Notice/Notice';
import {toast} from '../../../components/Toast/toast';
import {useFormat} from '../../../i18n/useFormat';
import {useCancelSubscription} from '../../../utils/hooks/money';
import {RefundedDialog, type Refunded} from './RefundedDialog';

interface Props {
  title: string;
  subscriptionId: string;
  offer: RefundOffer;
  onClose: () => void;
}

export function RefundDialog({title, subscriptionId, offer, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const cancel = useCancelSubscription();
  const [refunded, setRefunded] = useState<Refunded>();
  const {paid, unused, daysLeft, tender} = offer;
  const form = useSchemaForm(cancellationSchema, {refund: unused});
  const typed = useWatch({control: form.control, name: 'refund'});
  const usualAmounts = [
    {value: paid, label: t('money.refund.all')},
    ...(unused > 0 && unused < paid
      ? [{value: unused, label: t('money.refund.unused')}]
      : []),
    {value: 0, label: t('money.refund.nothing')},
  ];

  async function submit({refund}: Cancellation) {
    const {creditNoteId} = await cancel.mutateAsync({
      id: subscriptionId,
      refund,
    });
    if (creditNoteId && tender) {
      setRefunded({creditNoteId, amount: refund, tender});
    } else {
      toast.success(t('money.refund.done'));
      onClose();
    }
  }

  if (refunded) {
    return <RefundedDialog {...refunded} onClose={onClose} />;
  }
  return (
    <FormDialog
      destructive
      staysOpen
      title={title}
      submitLabel={t('money.refund.confirm')}
      cancelLabel={t('money.refund.keep')}
      form={form}
      onSubmit={submit}
      onClose={onClose}
      className="flex flex-col gap-4">
      <p className="font-normal text-ink-soft">
        {t('money.refund.consequence')}
      </p>
      {tender && paid > 0 ? (
        <>
          <div className="surface p-4">
            <Facts
              facts={[
                {label: t('money.refund.paid'), value: format.amount(paid)},
                {label: t('money.method'), value: t(`tenders.${tender}`)},
                {label: t('money.refund.daysLeft'), value: daysLeft},
              ]}
            />
          </div>
          <div>
            <AmountField
              autoFocus
              control={form.control}
              name="refund"
              label={t('money.refund.amount')}
            />
            <Chips
              label={t('money.refund.usual')}
              options={usualAmounts}
              value={typed}
              onChange={refund =>
                form.setValue('refund', refund, {shouldValidate: true})
              }
            />
          </div>
        </>
      ) : (
        <Notice>{t('money.refund.nothingPaid')}</Notice>
      )}
    </FormDialog>
  );
}
