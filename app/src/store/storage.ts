import {noop} from '@tanstack/react-query';
import {createJSONStorage, type PersistOptions} from 'zustand/middleware';
import {getDevice} from '../device/DeviceProvider';

/** Raise it when a stored shape changes: what older versions wrote is dropped. */
export const STORAGE_VERSION = 1;

/** Options for a store that is saved on the phone. `rehydrate()` loads it. */
export function savedAs<State extends object>(
  name: string,
  initial: State,
): PersistOptions<State> {
  return {
    name,
    version: STORAGE_VERSION,
    skipHydration: true,
    storage: createJSONStorage(() => ({
      getItem: key => getDevice().storage.getItem(key),
      // On a full disk, the store still works until the app is closed.
      setItem: (key, value) =>
        getDevice().storage.setItem(key, value).catch(noop),
      removeItem: key => getDevice().storage.removeItem(key),
    })),
    migrate: () => initial,
    merge: saved => Object.assign({}, initial, saved),
  };
}
