import type {FieldValues} from 'react-hook-form';
import type {Offer} from '../Choice/choice';
import {Combo} from '../Choice/Combo';
import type {FieldProps} from './field';
import {useField} from './useField';

export function ComboField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & Offer,
) {
  return (
    <Combo
      {...useField(props)}
      options={props.options}
      placeholder={props.placeholder}
    />
  );
}
