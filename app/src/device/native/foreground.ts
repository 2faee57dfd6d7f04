import {AppState, type AppStateStatus} from 'react-native';
import type {ForegroundState, Signal} from '../signals';

// iOS says `unknown` for a moment at launch.
function known(state: AppStateStatus): ForegroundState {
  return state === 'background' || state === 'inactive' ? state : 'active';
}

export const foreground: Signal<ForegroundState> = {
  current: () => known(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(known(state)),
    );
    return () => subscription.remove();
  },
};
