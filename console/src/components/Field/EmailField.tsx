import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {FieldProps} from './field';
import {TextField} from './TextField';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, 'label'> & {
    autoComplete?: 'username';
  },
) {
  const {t} = useTranslation();
  return (
    <TextField {...props} label={t('fields.email')} type="email" dir="ltr" />
  );
}
