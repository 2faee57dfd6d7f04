import type {FieldValues} from 'react-hook-form';
import type {FieldProps} from './field';
import {TextInput, type TypingProps} from './TextInput';
import {useField} from './useField';

export function TextField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & TypingProps,
) {
  const {control, hint, ...typing} = props;
  const field = useField(props);
  return <TextInput {...typing} {...field} value={field.value ?? ''} />;
}
