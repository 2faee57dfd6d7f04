import {noop} from '@tanstack/react-query';
import {create} from 'zustand';
import {getDevice} from '../device/DeviceProvider';

const TOKEN_KEY = 'session';
const INSTALLED_KEY = 'installed';

type SessionEnd = 'signed_out' | 'expired' | 'deleted';

interface Session {
  token: string | null;
  /** Why the last session ended, for Welcome to say. */
  ended: SessionEnd | null;
}

export const useSession = create<Session>(() => ({token: null, ended: null}));

export function useSignedIn(): boolean {
  return useSession(session => session.token !== null);
}

async function storedToken(): Promise<string | null> {
  const {storage, secureStorage} = getDevice();
  if (!(await storage.getItem(INSTALLED_KEY))) {
    // The keychain outlives an uninstall, and the phone may have changed hands.
    await secureStorage.clear();
    await storage.setItem(INSTALLED_KEY, 'yes');
  }
  return secureStorage.getItem(TOKEN_KEY);
}

export async function restoreSession(): Promise<void> {
  const token = await storedToken().catch(() => null);
  useSession.setState({token, ended: null});
}

export async function beginSession(token: string): Promise<void> {
  // Without a keychain, the session lasts until the app is closed.
  await getDevice().secureStorage.setItem(TOKEN_KEY, token).catch(noop);
  useSession.setState({token, ended: null});
}

export function endSession(ended: SessionEnd): void {
  useSession.setState({token: null, ended});
}

/** For a store that holds the family's data in memory. */
export function onSignOut(forget: () => void): () => void {
  return useSession.subscribe((session, before) => {
    if (session.ended && before.token) {
      forget();
    }
  });
}
