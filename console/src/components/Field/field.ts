import type {Control, FieldValues, Path} from 'react-hook-form';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: NoInfer<Path<Values>>;
  label: string;
  /** The label is then for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  isDisabled?: boolean;
  autoFocus?: boolean;
  className?: string;
}
