import { setImmediate } from 'node:timers/promises';

export const BATCH_SIZE = 500;

/** Yields slices of `items`, and lets the event loop serve other requests between them. */
export async function* iterateBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
    await setImmediate();
  }
}

/** `Array.map` for a list so long that one synchronous pass would delay other requests. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  convert: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for await (const batch of iterateBatches(items)) {
    for (const item of batch) results.push(convert(item, results.length));
  }
  return results;
}
