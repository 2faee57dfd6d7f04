import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import ar from '../../translations/ar.json';
import en from '../../translations/en.json';
import fr from '../../translations/fr.json';
import {usePreferences} from '../store/preferences';

export type Texts = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Texts};
  }
}

void i18next.use(initReactI18next).init({
  lng: usePreferences.getState().language,
  initAsync: false,
  resources: {
    en: {translation: en},
    fr: {translation: fr satisfies Texts},
    ar: {translation: ar satisfies Texts},
  },
  // React never reads text as markup.
  interpolation: {escapeValue: false},
});

usePreferences.subscribe(({language}, before) => {
  if (language !== before.language) {
    void i18next.changeLanguage(language);
  }
});
