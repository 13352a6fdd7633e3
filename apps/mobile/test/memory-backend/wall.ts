import type { MemoryFunctions, Store } from './store';

export function createWallFunctions(_store: Store): MemoryFunctions {
  return {};
}
