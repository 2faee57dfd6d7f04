import {create} from 'zustand';
import {getDevice} from '../device/DeviceProvider';

const TOKEN_KEY = 'session';
// The keychain outlives an uninstall and plain storage does not, so a token
// counts only with this mark beside it.
const MARK_KEY = 'signed-in';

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
  const isMarked = await storage.getItem(MARK_KEY);
  return isMarked ? secureStorage.getItem(TOKEN_KEY) : null;
}

export async function restoreSession(): Promise<void> {
  const token = await storedToken().catch(() => null);
  useSession.setState({token, ended: null});
}

export async function beginSession(token: string): Promise<void> {
  const {storage, secureStorage} = getDevice();
  // Without a keychain, the session lasts until the app is closed.
  await Promise.allSettled([
    secureStorage.setItem(TOKEN_KEY, token),
    storage.setItem(MARK_KEY, 'yes'),
  ]);
  useSession.setState({token, ended: null});
}

export function endSession(ended: SessionEnd): void {
  useSession.setState({token: null, ended});
}

/** The token, and all else that the keychain holds. */
export async function eraseSecrets(): Promise<void> {
  const {storage, secureStorage} = getDevice();
  await Promise.all([storage.removeItem(MARK_KEY), secureStorage.clear()]);
}
