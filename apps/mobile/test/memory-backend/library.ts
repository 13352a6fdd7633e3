import type { MemoryFunctions, Store } from './store';

export function createLibraryFunctions(_store: Store): MemoryFunctions {
  return {};
}
