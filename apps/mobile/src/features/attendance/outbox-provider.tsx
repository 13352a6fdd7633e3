import type { PropsWithChildren, ReactNode } from 'react';

export function OutboxProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}

/** For the warning before signing out. `discard` is called once the user has confirmed. */
export function useUnsyncedChanges(): { count: number; discard: () => Promise<void> } {
  return { count: 0, discard: () => Promise.resolve() };
}
