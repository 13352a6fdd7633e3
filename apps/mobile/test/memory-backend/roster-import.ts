import type { MemoryFunctions, Store } from './store';

export function createRosterImportFunctions(_store: Store): MemoryFunctions {
  return {};
}
