import {languages, type Language, type Localized} from '../contracts/values';

/** Each language's name for itself. */
export const languageNames: Record<Language, string> = {
  fr: 'Français',
  ar: 'العربية',
  en: 'English',
};

/** The first of a device's language tags that Douz speaks, else French. */
export function preferredLanguage(tags: readonly string[]): Language {
  const spoken = tags.flatMap(tag =>
    languages.filter(
      language => tag.trim().toLowerCase().split(/[-_;]/)[0] === language,
    ),
  );
  return spoken[0] ?? 'fr';
}

export function directionOf(language: Language): 'rtl' | 'ltr' {
  return language === 'ar' ? 'rtl' : 'ltr';
}

export function inLanguage(text: Localized, language: Language): string {
  return text[language] || text.fr;
}

/** Keeps a phone number or a code in order inside Arabic text. */
export function leftToRight(text: string, language: Language): string {
  return language === 'ar' ? `\u2066${text}\u2069` : text;
}
