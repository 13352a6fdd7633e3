import type { MemoryFunctions, Store } from './store';

export function createResultFunctions(_store: Store): MemoryFunctions {
  return {};
}
