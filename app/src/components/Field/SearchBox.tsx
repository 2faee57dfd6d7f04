import {clsx} from 'clsx';
import SearchNormal1 from 'iconsax-react-native/dist/esm/SearchNormal1';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../Button/IconButton';
import {Icon} from '../Icon/Icon';
import {Cross} from '../Icon/marks';
import {BareInput} from './BareInput';
import {boxClasses} from './field';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({label, value, onChangeText}: Props) {
  const {t} = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View className={clsx(boxClasses({invalid: false, focused}), 'ps-4')}>
      <View className="-me-1">
        <Icon
          glyph={SearchNormal1}
          size={20}
          colour="ink-hint"
          variant="Linear"
        />
      </View>
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          glyph={Cross}
          label={t('fields.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
