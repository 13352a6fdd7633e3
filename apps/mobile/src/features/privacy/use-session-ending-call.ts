import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi, useSession } from '../../backend/session';
import { useErrorToast } from '../../backend/use-error-toast';
import { useDevice } from '../../device/device';
import { useUnsyncedChanges } from '../attendance/outbox-provider';

/** Calls a function that revokes this device's session, and then signs out locally. */
export function useSessionEndingCall(
  name: 'deleteAccount' | 'signOutEverywhere',
  successMessage: string,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { signOut } = useSession();
  const { showToast } = useDevice();
  const showError = useErrorToast();
  const unsynced = useUnsyncedChanges();
  return useMutation({
    async mutationFn() {
      await api.call(name, {});
      await unsynced.discard();
      await signOut();
      showToast({ kind: 'success', message: successMessage });
    },
    onError: showError,
  });
}
