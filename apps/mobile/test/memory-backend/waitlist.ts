import type { MemoryFunctions, Store } from './store';

export function createWaitlistFunctions(_store: Store): MemoryFunctions {
  return {};
}
