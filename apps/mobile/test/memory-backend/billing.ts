import type { MemoryFunctions, Store } from './store';

export function createBillingFunctions(_store: Store): MemoryFunctions {
  return {};
}
