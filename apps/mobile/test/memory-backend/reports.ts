import type { MemoryFunctions, Store } from './store';

export function createReportFunctions(_store: Store): MemoryFunctions {
  return {};
}
