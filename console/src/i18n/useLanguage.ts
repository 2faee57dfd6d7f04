import type {Language} from '@douz/domain/contracts/values';
import {usePreferences} from '../store/preferences';

export function useLanguage(): Language {
  return usePreferences(state => state.language);
}
