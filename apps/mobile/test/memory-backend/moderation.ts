import type { MemoryFunctions, Store } from './store';

export function createModerationFunctions(_store: Store): MemoryFunctions {
  return {};
}
