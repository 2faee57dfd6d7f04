import type {Theme} from '@douz/domain/contracts/account';
import type {Language} from '@douz/domain/contracts/values';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import {savedAs} from './storage';

/** Each is null until it is chosen, and the phone's own setting applies. */
interface Preferences {
  theme: Theme | null;
  language: Language | null;
}

const unchosen: Preferences = {theme: null, language: null};

export const usePreferences = create<Preferences>()(
  persist(() => unchosen, savedAs('preferences', unchosen)),
);

export function useChosenTheme(): Theme {
  return usePreferences(({theme}) => theme ?? 'system');
}
