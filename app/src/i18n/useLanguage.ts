import type {Language} from '@douz/domain/contracts/values';
import {directionOf} from '@douz/domain/format/language';
import {createContext, use} from 'react';

export const LanguageContext = createContext<Language>('fr');

export function useLanguage() {
  const language = use(LanguageContext);
  const direction = directionOf(language);
  return {language, direction, isRtl: direction === 'rtl'};
}
