import 'intl-pluralrules';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import ar from '../../translations/ar.json';
import en from '../../translations/en.json';
import fr from '../../translations/fr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = i18next.use(initReactI18next);

void i18n.init({
  lng: 'fr',
  fallbackLng: 'fr',
  initAsync: false,
  resources: {
    en: {translation: en},
    fr: {translation: fr satisfies typeof en},
    ar: {translation: ar satisfies typeof en},
  },
  // React never reads text as markup.
  interpolation: {escapeValue: false},
});
