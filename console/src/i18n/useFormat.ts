import {formatsIn} from '@douz/domain/format/formats';
import {useMemo} from 'react';
import {useLanguage} from './useLanguage';

/** The domain's formats, in the language on screen. */
export function useFormat() {
  const language = useLanguage();
  return useMemo(() => formatsIn(language), [language]);
}
