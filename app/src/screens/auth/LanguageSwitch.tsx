import {languages} from '@douz/domain/contracts/values';
import {languageNames} from '@douz/domain/format/language';
import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Text} from '../../components/Text/Text';
import {Directed} from '../../i18n/Directed';
import {useLanguage} from '../../i18n/useLanguage';
import {usePreferences} from '../../store/preferences';

/** It keeps its order in Arabic, so that no choice moves from under the thumb. */
export function LanguageSwitch() {
  const {t} = useTranslation();
  const {language: current} = useLanguage();
  return (
    <Directed
      direction="ltr"
      role="radiogroup"
      aria-label={t('profile.language')}
      className="max-w-full flex-row flex-wrap justify-center self-center rounded-[26px] border border-rim bg-card p-1">
      {languages.map(language => (
        <Pressable
          key={language}
          role="radio"
          aria-checked={language === current}
          onPress={() => usePreferences.setState({language})}
          className={clsx(
            'min-h-11 justify-center rounded-full px-4 active:opacity-70',
            language === current ? 'bg-action' : 'bg-transparent',
          )}>
          <Text
            variant="title"
            colour={language === current ? 'on-action' : 'ink-soft'}>
            {languageNames[language]}
          </Text>
        </Pressable>
      ))}
    </Directed>
  );
}
