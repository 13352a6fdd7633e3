import type { MemoryFunctions, Store } from './store';

export function createGroupFunctions(_store: Store): MemoryFunctions {
  return {};
}
