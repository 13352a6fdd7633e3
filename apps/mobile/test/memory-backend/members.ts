import type { MemoryFunctions, Store } from './store';

export function createMemberFunctions(_store: Store): MemoryFunctions {
  return {};
}
