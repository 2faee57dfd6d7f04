import {Eye, EyeSlash} from 'iconsax-reactjs';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../Button/IconButton';
import type {FieldProps} from './field';
import {TextField} from './TextField';

export function PasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & {
    autoComplete: 'current-password' | 'new-password';
  },
) {
  const {t} = useTranslation();
  const [isShown, setShown] = useState(false);
  const toggle = (
    <IconButton
      glyph={isShown ? EyeSlash : Eye}
      label={t(isShown ? 'fields.hideCharacters' : 'fields.showCharacters')}
      onPress={() => setShown(!isShown)}
      className="-me-3"
    />
  );
  return (
    <TextField
      {...props}
      type={isShown ? 'text' : 'password'}
      dir="ltr"
      end={toggle}
    />
  );
}
