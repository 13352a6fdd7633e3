import { ApiError } from '@runclub/contract/errors';
import { getErrorMessage } from '../../backend/error-message';
import type { OutboxItem, OutboxStore } from './outbox-store';
import type { RosterChange } from './roster-change';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 8000;

interface OutboxOptions {
  store: OutboxStore;
  /** Resolves once the server has acknowledged `change`. */
  send: (change: RosterChange) => Promise<unknown>;
  /** Awaited between storing a new change and sending it. */
  waitForPaint?: () => Promise<void>;
  onRefusal: (message: string) => void;
  /** Called when the server has answered the last pending change. */
  onDrained: () => void;
}

/**
 * A coach's changes to rosters. Each is stored, then sent in order, and removed on acknowledgement.
 * A refused change stays listed until it is dismissed, and does not block the others.
 */
export class Outbox {
  private readonly options: OutboxOptions;
  private readonly listeners = new Set<() => void>();
  private items: OutboxItem[] = [];
  private isRunning = false;
  private lastFlush = Promise.resolve();
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;

  constructor(options: OutboxOptions) {
    this.options = options;
  }

  /** In the order of their taps. */
  readonly getItems = (): OutboxItem[] => this.items;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Starts sending, or retries without further delay. Resolves when that attempt has ended. */
  resume(): Promise<void> {
    this.isRunning = true;
    return this.enqueueFlush(() => {
      this.cancelRetry();
      return this.flush();
    });
  }

  /** Stops after the request in flight. Stored changes stay for the next outbox of this account. */
  pause(): void {
    this.isRunning = false;
    this.cancelRetry();
  }

  /** Lists `change` at once. Resolves when it is stored and any attempt to send it has ended. */
  async add(change: RosterChange): Promise<void> {
    // The suffix separates changes that share a tap time.
    const item = { key: `${change.input.at}/${Math.random()}`, change };
    const saving = this.options.store.save(item);
    this.setItems([...this.items, item]);
    await saving;
    await this.options.waitForPaint?.();
    await this.enqueueFlush(() => this.flush());
  }

  async remove(key: string): Promise<void> {
    this.setItems(this.items.filter((item) => item.key !== key));
    await this.options.store.remove(key);
  }

  async clear(): Promise<void> {
    await this.loadStoredItems();
    await Promise.all(this.items.map(({ key }) => this.remove(key)));
  }

  private setItems(items: OutboxItem[]): void {
    this.items = items;
    for (const listener of this.listeners) listener();
  }

  /** Adopts what an earlier run or another browser tab has stored. Sending a change twice is harmless. */
  private async loadStoredItems(): Promise<void> {
    const storedItems = await this.options.store.list();
    const newItems = storedItems.filter(({ key }) => !this.items.some((item) => item.key === key));
    if (newItems.length === 0) return;
    this.setItems([...this.items, ...newItems].sort((a, b) => (a.key < b.key ? -1 : 1)));
  }

  /** Flushes run one at a time, so that at most one request is in flight. */
  private enqueueFlush(flush: () => Promise<void>): Promise<void> {
    this.lastFlush = this.lastFlush.then(flush);
    return this.lastFlush;
  }

  private findPendingItem(): OutboxItem | undefined {
    return this.items.find((item) => !item.refusalMessage);
  }

  private async flush(): Promise<void> {
    if (this.retryTimeout !== undefined) return;
    await this.loadStoredItems();
    if (!this.findPendingItem()) return;

    for (let item = this.findPendingItem(); item; item = this.findPendingItem()) {
      await this.options.store.waitForWrites();
      if (!this.isRunning || !(await this.sendItem(item))) return;
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
    this.options.onDrained();
  }

  /** Returns false if `item` is still pending. */
  private async sendItem(item: OutboxItem): Promise<boolean> {
    try {
      await this.options.send(item.change);
      await this.remove(item.key);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError) || error.isTransient) {
        this.scheduleRetry();
        return false;
      }
      // The change waits for this account's next sign-in.
      if (error.status === 401) return false;
      await this.markRefused(item, getErrorMessage(error));
      return true;
    }
  }

  private async markRefused(item: OutboxItem, refusalMessage: string): Promise<void> {
    const refusedItem = { ...item, refusalMessage };
    this.setItems(this.items.map((other) => (other === item ? refusedItem : other)));
    this.options.onRefusal(refusalMessage);
    await this.options.store.save(refusedItem);
  }

  private scheduleRetry(): void {
    if (!this.isRunning) return;
    this.retryTimeout = setTimeout(() => void this.resume(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimeout);
    this.retryTimeout = undefined;
  }
}
