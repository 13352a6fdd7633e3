import { useDeferredValue } from 'react';

/**
 * True when a component mounts, and false in a background render that follows at once.
 * A screen leaves out its content below the fold meanwhile, so that its top is painted sooner.
 */
export function useIsInitialRender(): boolean {
  return useDeferredValue(false, true);
}
