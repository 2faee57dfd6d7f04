// Each answer has an entry of its own: Android reads no entry over 2 MB, and a
// small answer should not cost a new copy of every facility and photo.
import {DAY} from '@douz/domain/rules/time';
import {
  matchQuery,
  noop,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import * as z from 'zod';
import type {KeyValueStore} from '../../device/storage';
import {STORAGE_VERSION} from '../../store/storage';
import {keys, SAVED} from './keys';

const INDEX_KEY = 'answers';
const KEPT_FOR = 90 * DAY;

const entrySchema = z.object({
  version: z.literal(STORAGE_VERSION),
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number().refine(time => Date.now() - time < KEPT_FOR),
});

async function savedKeys(storage: KeyValueStore): Promise<string[]> {
  return (await storage.getItem(INDEX_KEY))?.split('\n') ?? [];
}

export async function restoreAnswers(
  client: QueryClient,
  storage: KeyValueStore,
): Promise<void> {
  async function restore(key: string) {
    const entry = entrySchema.parse(
      JSON.parse((await storage.getItem(key)) ?? ''),
    );
    client.setQueryData(entry.queryKey, entry.data, {
      updatedAt: entry.updatedAt,
    });
  }
  await Promise.all(
    (await savedKeys(storage)).map(key =>
      restore(key).catch(() => storage.removeItem(key)),
    ),
  );
  // A launch asks again for all but photos, which never change at one address.
  await client.invalidateQueries({
    predicate: query => !matchQuery({queryKey: keys.photos}, query),
    refetchType: 'none',
  });
}

export function keepSavingAnswers(
  client: QueryClient,
  storage: KeyValueStore,
): () => void {
  const cache = client.getQueryCache();

  async function save({queryHash, queryKey, state}: Query) {
    const index = cache
      .findAll({queryKey: [SAVED]})
      .map(each => each.queryHash);
    const entry: z.infer<typeof entrySchema> = {
      version: STORAGE_VERSION,
      queryKey: [...queryKey],
      data: state.data,
      updatedAt: state.dataUpdatedAt,
    };
    await Promise.all([
      storage.setItem(INDEX_KEY, index.join('\n')),
      storage.setItem(queryHash, JSON.stringify(entry)),
    ]);
  }

  // A full disk costs only the offline copy.
  return cache.subscribe(event => {
    if (event.query.queryKey[0] !== SAVED) {
      return;
    }
    if (event.type === 'updated' && event.action.type === 'success') {
      save(event.query).catch(noop);
    } else if (event.type === 'removed') {
      storage.removeItem(event.query.queryHash).catch(noop);
    }
  });
}

export async function forgetAnswers(
  client: QueryClient,
  storage: KeyValueStore,
): Promise<void> {
  // The sign-in screens are using the description of the network.
  client.removeQueries({
    predicate: query => !matchQuery({queryKey: keys.network}, query),
  });
  const saved = await savedKeys(storage);
  await Promise.all(saved.map(key => storage.removeItem(key)));
  await storage.removeItem(INDEX_KEY);
}
