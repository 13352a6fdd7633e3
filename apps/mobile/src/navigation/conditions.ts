/** Hooks for a route's `if`. They decide which screens exist; the server still checks every call. */
import type { Permission } from '@runclub/domain/permissions';
import { useSession } from '../backend/session';

export function useIsSignedOut(): boolean {
  return useSession().account === null;
}

export function useNeedsName(): boolean {
  return useSession().account?.hasChosenName === false;
}

export function useIsSignedIn(): boolean {
  return useSession().account?.hasChosenName === true;
}

export function requirePermission(permission: Permission): () => boolean {
  return function useHasPermission() {
    return useSession().account?.permissions[permission] === true;
  };
}
