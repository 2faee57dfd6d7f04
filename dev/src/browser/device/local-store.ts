import type {KeyValueStore} from '@douz/app/src/device/storage';

/** A named part of `localStorage`, so that a reload is the app's restart. */
export function localStore(name: string): KeyValueStore {
  const prefix = `douz.${name}.`;
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    clear: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .forEach(key => localStorage.removeItem(key)),
  };
}

/** One JSON value that a stand-in keeps across reloads. */
export function keptValue<Value>(name: string) {
  const key = `douz.${name}`;
  return {
    read: (): Value | undefined =>
      JSON.parse(localStorage.getItem(key) ?? 'null') ?? undefined,
    write: (value: Value) => localStorage.setItem(key, JSON.stringify(value)),
  };
}
