import {
  DownloadError,
  type FileCache,
  type KeyValueStore,
} from '@douz/app/src/device/storage';
import axios, {isAxiosError, type AxiosAdapter} from 'axios';
import {base64} from 'rfc4648';

export function memoryStore(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    clear: async () => items.clear(),
  };
}

/** Keeps each file as a `data:` address, which is also its `uri`. */
export function fileCacheOn(
  store: KeyValueStore,
  adapter: AxiosAdapter,
): FileCache {
  async function keep(name: string, type: string, bytes: Uint8Array) {
    const uri = `data:${type};base64,${base64.stringify(bytes)}`;
    await store.setItem(name, uri);
    return {name, uri};
  }

  return {
    async find(name) {
      const uri = await store.getItem(name);
      return uri ? {name, uri} : undefined;
    },
    async download(name, {url, headers}) {
      const answer = await axios
        .get<ArrayBuffer>(url, {adapter, headers, responseType: 'arraybuffer'})
        .catch((error: unknown) => {
          throw new DownloadError(
            isAxiosError(error) ? error.response?.status : undefined,
          );
        });
      return keep(
        name,
        String(answer.headers['content-type']),
        new Uint8Array(answer.data),
      );
    },
    writeText: (name, text) =>
      keep(name, 'text/plain;charset=utf-8', new TextEncoder().encode(text)),
    wipe: () => store.clear(),
  };
}
