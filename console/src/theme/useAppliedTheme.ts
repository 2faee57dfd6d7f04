import {useLayoutEffect} from 'react';
import {usePreferences} from '../store/preferences';

export function useAppliedTheme(): void {
  const theme = usePreferences(state => state.theme);
  useLayoutEffect(() => {
    document.documentElement.dataset.theme = theme;
  }, [theme]);
}
