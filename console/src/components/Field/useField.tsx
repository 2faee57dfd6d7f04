import {problemOf} from '@douz/domain/failures/fields';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {FieldProps} from './field';
import {FieldNote} from './FieldNote';

/** Binds a control to its form: the props that every unbound control takes. */
export function useField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...props
}: FieldProps<Values, Output>) {
  const {t} = useTranslation();
  const {
    field,
    fieldState: {error},
  } = useController({control, name});
  const {label, hideLabel, isDisabled, autoFocus, className} = props;
  // A schema's message is a key. The server's refusals come translated.
  const problem =
    error?.type === 'server'
      ? error.message
      : error && t(`fields.problems.${problemOf(error.message)}`);
  return {
    ...field,
    label,
    hideLabel,
    isDisabled,
    autoFocus,
    className,
    isInvalid: error !== undefined,
    note: <FieldNote hint={hint} problem={problem} />,
  };
}
