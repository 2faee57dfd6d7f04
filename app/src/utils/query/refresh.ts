import type {QueryClient, QueryKey} from '@tanstack/react-query';

/** Fetches these answers again in the background; what is on screen stays meanwhile. */
export function refresh(client: QueryClient, ...queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys) {
    void client.invalidateQueries({queryKey});
  }
}

/** Puts a saved item into its cached list, so that the change shows at once. */
export function putInList<Item extends {id: string}>(
  client: QueryClient,
  queryKey: QueryKey,
  item: Item,
): void {
  client.setQueryData<Item[]>(queryKey, list =>
    list?.some(({id}) => id === item.id)
      ? list.map(each => (each.id === item.id ? item : each))
      : list && [...list, item],
  );
}
