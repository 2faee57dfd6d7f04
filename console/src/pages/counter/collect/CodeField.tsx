import type {CashPayment} from '@douz/domain/contracts/counter';
import type {KeyboardEvent} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../../components/Field/TextField';
import {digitAt} from '../../../utils/scanner/layouts';

export function CodeField() {
  const {t} = useTranslation();
  const {control, setValue, clearErrors} = useFormContext<CashPayment>();

  /** AZERTY's top row types &é" without Shift. Here it types its digits either way. */
  function typeDigit(event: KeyboardEvent) {
    const {target: input, code, key, ctrlKey, altKey, metaKey} = event;
    const digit = digitAt(code);
    if (
      digit &&
      digit !== key &&
      !(ctrlKey || altKey || metaKey) &&
      input instanceof HTMLInputElement
    ) {
      event.preventDefault();
      input.setRangeText(
        digit,
        input.selectionStart ?? 0,
        input.selectionEnd ?? 0,
        'end',
      );
      setValue('paymentCode', input.value);
      clearErrors();
    }
  }

  return (
    <div className="min-w-0 flex-1 basis-56" onKeyDownCapture={typeDigit}>
      <TextField
        autoFocus
        control={control}
        name="paymentCode"
        label={t('counter.collect.code')}
        dir="ltr"
        inputMode="numeric"
        placeholder="000 000 0000"
        className="[&_input]:text-heading [&_input]:tracking-widest"
      />
    </div>
  );
}
