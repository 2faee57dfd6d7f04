import {createContext, use} from 'react';

export const LockedContext = createContext(false);

/** For what the lock screen cannot cover, such as a dialog of the system's. */
export function useLocked(): boolean {
  return use(LockedContext);
}
