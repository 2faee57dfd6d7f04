import type {FieldValues} from 'react-hook-form';
import {DateInput} from './DateInput';
import type {FieldProps} from './field';
import {useField} from './useField';

export function DateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  return <DateInput {...useField(props)} />;
}
