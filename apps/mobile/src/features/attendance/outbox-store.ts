import type { ListableStore } from '../../device/device';
import type { RosterChange } from './roster-change';

export interface OutboxItem {
  /** Keys sort by tap time. */
  key: string;
  change: RosterChange;
  /** Set once the server has refused the change. */
  refusalMessage?: string;
}

/** Operations run in the order of their calls, and never reject. */
export interface OutboxStore {
  list: () => Promise<OutboxItem[]>;
  save: (item: OutboxItem) => Promise<void>;
  remove: (key: string) => Promise<void>;
  waitForWrites: () => Promise<void>;
}

/**
 * One account's items. Each has a storage key of its own, so two browser tabs never overwrite each
 * other's. A failed operation goes to `onError`, and the outbox carries on from memory.
 */
export function createOutboxStore(
  storage: ListableStore,
  accountId: string,
  onError: (error: unknown) => void,
): OutboxStore {
  const prefix = `outbox/${accountId}/`;
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation).catch(onError);
    return lastOperation;
  }

  return {
    async list() {
      const items: OutboxItem[] = [];
      await enqueueOperation(async () => {
        const storageKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
        for (const storageKey of storageKeys) {
          const json = await storage.getItem(storageKey);
          // Another tab may have removed the item since the keys were listed.
          if (json) items.push(JSON.parse(json) as OutboxItem);
        }
      });
      return items;
    },
    save: (item) =>
      enqueueOperation(() => storage.setItem(prefix + item.key, JSON.stringify(item))),
    remove: (key) => enqueueOperation(() => storage.removeItem(prefix + key)),
    waitForWrites: () => lastOperation,
  };
}
