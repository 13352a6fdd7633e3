import type { MemoryFunctions, Store } from './store';

export function createNoticeFunctions(_store: Store): MemoryFunctions {
  return {};
}
