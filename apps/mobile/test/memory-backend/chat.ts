import type { MemoryFunctions, Store } from './store';

export function createChatFunctions(_store: Store): MemoryFunctions {
  return {};
}
