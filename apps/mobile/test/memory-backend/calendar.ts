import type { MemoryFunctions, Store } from './store';

export function createCalendarFunctions(_store: Store): MemoryFunctions {
  return {};
}
