import './i18n';
import {directionOf} from '@douz/domain/format/language';
import {useLayoutEffect, type PropsWithChildren} from 'react';
import {I18nProvider} from 'react-aria-components';
import {useLanguage} from './useLanguage';

// Each gives the day before the month, the digits 0–9, and weeks from Monday.
const LOCALES = {fr: 'fr-MA', ar: 'ar-MA', en: 'en-GB'};

export function Translated({children}: PropsWithChildren) {
  const language = useLanguage();
  useLayoutEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.dir = directionOf(language);
  }, [language]);
  return <I18nProvider locale={LOCALES[language]}>{children}</I18nProvider>;
}
