import type { MemoryFunctions, Store } from './store';

export const SESSION_TOKEN = 'memory-token';

export function createAccountFunctions(store: Store): MemoryFunctions {
  return {
    requestCode: () => ({}),
    verifyCode: () => ({ token: SESSION_TOKEN }),
    me: () => ({ ...store.account, clock: { now: store.now, utcOffsetMin: -300 } }),
    updateProfile(input) {
      Object.assign(store.account, input, input.displayName && { hasChosenName: true });
    },
    signOut: () => ({}),
  };
}
