import {themes} from '@douz/domain/contracts/account';
import {languages} from '@douz/domain/contracts/values';
import {languageNames} from '@douz/domain/format/language';
import Global from 'iconsax-react-native/dist/esm/Global';
import Moon from 'iconsax-react-native/dist/esm/Moon';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../i18n/useLanguage';
import {useChosenTheme, usePreferences} from '../../store/preferences';
import {ChoiceRow} from './ChoiceRow';

export function LanguageRow() {
  const {t} = useTranslation();
  const {language: chosen} = useLanguage();
  return (
    <ChoiceRow
      glyph={Global}
      label={t('profile.language')}
      choices={languages}
      chosen={chosen}
      nameOf={language => languageNames[language]}
      onChoose={language => usePreferences.setState({language})}
    />
  );
}

export function ThemeRow() {
  const {t} = useTranslation();
  const chosen = useChosenTheme();
  return (
    <ChoiceRow
      glyph={Moon}
      label={t('profile.theme.title')}
      choices={themes}
      chosen={chosen}
      nameOf={theme => t(`profile.theme.${theme}`)}
      onChoose={theme => usePreferences.setState({theme})}
    />
  );
}
