import type { MemoryFunctions, Store } from './store';

export function createPrivacyFunctions(_store: Store): MemoryFunctions {
  return {};
}
