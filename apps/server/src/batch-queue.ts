import { setImmediate } from 'node:timers/promises';

const MAX_BATCH_SIZE = 100;

interface Entry<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Processes one batch at a time for each key, in order of arrival. The items that arrive meanwhile
 * form the next batch, so a lone item does not wait. `processBatch` returns one result per item.
 */
export function createBatchQueue<Item, Result>(
  processBatch: (key: string, items: [Item, ...Item[]]) => Promise<Result[]>,
): (key: string, item: Item) => Promise<Result> {
  const queues = new Map<string, Entry<Item, Result>[]>();

  async function drainQueue(key: string, queue: Entry<Item, Result>[]): Promise<void> {
    while (queue.length > 0) {
      // Lets the requests that have already been received join the batch.
      await setImmediate();
      const batch = queue.splice(0, MAX_BATCH_SIZE);
      try {
        const results = await processBatch(key, batch.map(({ item }) => item) as [Item, ...Item[]]);
        results.forEach((result, index) => batch[index]?.resolve(result));
      } catch (error) {
        for (const entry of batch) entry.reject(error);
      }
    }
    queues.delete(key);
  }

  return (key, item) =>
    new Promise((resolve, reject) => {
      const queue = queues.get(key) ?? [];
      queue.push({ item, resolve, reject });
      if (queues.has(key)) return;
      queues.set(key, queue);
      void drainQueue(key, queue);
    });
}
