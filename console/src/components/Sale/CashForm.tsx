import {dirhamsSchema} from '@douz/domain/contracts/values';
import {changeFrom, likelyPayments, MOST_CHANGE} from '@douz/domain/rules/cash';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useFormat} from '../../i18n/useFormat';
import {KeyHint} from '../Button/KeyHint';
import {Chips} from '../Choice/Chips';
import {AmountField} from '../Field/AmountField';
import {Form} from '../Form/Form';
import {SubmitButton} from '../Form/SubmitButton';
import {useSchemaForm} from '../Form/useSchemaForm';
import {ChangeDue} from './ChangeDue';

interface Props {
  total: number;
  onConfirm: (change: number) => Promise<unknown>;
}

/** The amount has to be given, so that a stray Enter never records a payment. */
export function CashForm({total, onConfirm}: Props) {
  const {t} = useTranslation();
  const {number} = useFormat();
  const receivedSchema = dirhamsSchema.max(total + MOST_CHANGE, 'invalid');
  const form = useSchemaForm(z.object({received: receivedSchema}), {
    received: total === 0 ? 0 : undefined,
  });
  const typed = useWatch({control: form.control, name: 'received'});
  const {data: received} = receivedSchema.safeParse(typed);

  async function confirm(cash: {received: number}) {
    const change = changeFrom(cash.received, total);
    if (change < 0) {
      form.setError(
        'received',
        {type: 'server', message: t('counter.cash.tooLittle')},
        {shouldFocus: true},
      );
    } else {
      await onConfirm(change);
    }
  }

  function choose(amount: number) {
    form.setValue('received', amount, {shouldValidate: true});
    form.setFocus('received');
  }

  return (
    <Form form={form} onSubmit={confirm} className="flex flex-col">
      <AmountField
        autoFocus
        control={form.control}
        name="received"
        label={t('counter.cash.received')}
      />
      <Chips
        label={t('counter.cash.likely')}
        options={likelyPayments(total).map(value => ({
          value,
          label: value === total ? t('counter.cash.exact') : number(value),
        }))}
        value={received}
        onChange={choose}
        className="mb-4"
      />
      <ChangeDue
        change={
          received === undefined ? undefined : changeFrom(received, total)
        }
      />
      <SubmitButton className="mt-4 min-h-12">
        {t('counter.cash.confirm')}
        <KeyHint>{t('counter.keys.enter')}</KeyHint>
      </SubmitButton>
    </Form>
  );
}
