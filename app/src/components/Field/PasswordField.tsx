import Eye from 'iconsax-react-native/dist/esm/Eye';
import EyeSlash from 'iconsax-react-native/dist/esm/EyeSlash';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../Button/IconButton';
import {TextField, type TextFieldProps} from './TextField';

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...field
}: TextFieldProps<Values, Output> & {isNew?: boolean}) {
  const {t} = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      ltr
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('fields.newPasswordHint') : undefined}
      end={
        <IconButton
          variant="plain"
          glyph={isShown ? EyeSlash : Eye}
          label={t(isShown ? 'fields.hideCharacters' : 'fields.showCharacters')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...field}
    />
  );
}
