import {languages, type Language} from '@douz/domain/contracts/values';
import {createInstance} from 'i18next';

type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';
type WithoutPlural<Key> = Key extends `${infer Stem}_${PluralForm}`
  ? Stem
  : Key;

/** Translates to plain text. Whoever puts it in a page escapes it. */
export function defineTexts<Key extends string>(catalogue: {
  en: Record<Key, string>;
  fr: Record<NoInfer<Key>, string> & Record<string, string>;
  ar: Record<NoInfer<Key>, string> & Record<string, string>;
}) {
  const i18n = createInstance();
  void i18n.init({
    initAsync: false,
    fallbackLng: 'fr',
    interpolation: {escapeValue: false},
    resources: Object.fromEntries(
      languages.map(language => [language, {translation: catalogue[language]}]),
    ),
  });
  return (lng: Language) =>
    (key: WithoutPlural<Key>, values: Record<string, unknown> = {}): string =>
      i18n.t(String(key), {...values, lng});
}
