import type {FieldValues} from 'react-hook-form';
import type {Offer} from '../Choice/choice';
import {Select} from '../Choice/Select';
import type {FieldProps} from './field';
import {useField} from './useField';

export function SelectField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & Offer,
) {
  return (
    <Select
      {...useField(props)}
      options={props.options}
      placeholder={props.placeholder}
    />
  );
}
