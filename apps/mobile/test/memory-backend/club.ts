import type { MemoryFunctions, Store } from './store';

export function createClubFunctions(store: Store): MemoryFunctions {
  return {
    getClub: () => store.account.club,
    updateClub: (input) => void Object.assign(store.account.club, input),
  };
}
