import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 200;

/** Maps `items` in order and yields to the event loop between batches, so that other requests are served. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    if (results.length % BATCH_SIZE === 0) await setImmediate();
  }
  return results;
}
