import {create} from 'zustand';
import {persist} from 'zustand/middleware';

const STORAGE_KEY = 'douz.console.session';

interface Session {
  token: string | null;
  ended: 'expired' | 'signed_out' | null;
}

export const useSession = create<Session>()(
  persist((): Session => ({token: null, ended: null}), {name: STORAGE_KEY}),
);

// Signing in or out in one tab does so in all of them.
window.addEventListener('storage', ({key}) => {
  if (key === STORAGE_KEY) {
    void useSession.persist.rehydrate();
  }
});

export function startSession(token: string): void {
  useSession.setState({token, ended: null});
}

export function endSession(ended: 'expired' | 'signed_out'): void {
  useSession.setState({token: null, ended});
}
