// PostgreSQL takes 65,535 parameters a statement.
const BATCH_ROWS = 1000;

export function* batchesOf<Item>(
  items: readonly Item[],
  size = BATCH_ROWS,
): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}
