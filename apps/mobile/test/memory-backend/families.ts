import type { MemoryFunctions, Store } from './store';

export function createFamilyFunctions(_store: Store): MemoryFunctions {
  return {};
}
