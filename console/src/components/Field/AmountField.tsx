import {currencyNames} from '@douz/domain/format/numbers';
import {readAmount} from '@douz/domain/text/decimal';
import type {FieldValues} from 'react-hook-form';
import {useLanguage} from '../../i18n/useLanguage';
import type {FieldProps} from './field';
import {NumberField} from './NumberField';

export function AmountField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & {placeholder?: string},
) {
  const language = useLanguage();
  return (
    <NumberField
      {...props}
      unit={currencyNames[language]}
      read={readAmount}
      decimals={2}
    />
  );
}
