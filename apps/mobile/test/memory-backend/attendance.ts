import type { MemoryFunctions, Store } from './store';

export function createAttendanceFunctions(_store: Store): MemoryFunctions {
  return {};
}
