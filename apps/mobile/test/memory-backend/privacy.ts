import type { MemoryFunctions, Store } from './store';

export function createPrivacyFunctions(store: Store): MemoryFunctions {
  return {
    deleteAccount: () => ({}),
    signOutEverywhere: () => ({}),
    exportMyData: () => ({
      name: 'my-data.json',
      mimeType: 'application/json',
      encoding: 'utf8',
      content: JSON.stringify(store.account),
    }),
  };
}
