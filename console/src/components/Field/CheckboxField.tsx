import {useController, type FieldValues} from 'react-hook-form';
import {Checkbox} from '../Choice/Checkbox';
import type {FieldProps} from './field';

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...checkbox
}: Omit<FieldProps<Values, Output>, 'hideLabel'>) {
  const {field} = useController({control, name});
  return (
    <Checkbox
      {...checkbox}
      detail={hint}
      isSelected={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
}
