import type {Theme} from '@douz/domain/contracts/account';
import type {Language} from '@douz/domain/contracts/values';
import {preferredLanguage} from '@douz/domain/format/language';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';

interface Preferences {
  theme: Theme;
  language: Language;
  /** The language was picked while signed out, so it replaces the account's. */
  languageIsUnsaved: boolean;
  /** The facility that an administrator works on; null for all of them. */
  facilityId: string | null;
}

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      theme: 'system',
      language: preferredLanguage(navigator.languages),
      languageIsUnsaved: false,
      facilityId: null,
    }),
    {name: 'douz.console.preferences'},
  ),
);

export function chooseFacility(facilityId: string | null): void {
  usePreferences.setState({facilityId});
}

/** Colleagues share a computer, so each brings their own language. */
export function adoptLanguage(language: Language): void {
  usePreferences.setState(state => (state.languageIsUnsaved ? {} : {language}));
}
