import type { FunctionName, Input, Output } from '@runclub/contract';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../device/device';
import { useErrorToast } from './use-error-toast';
import { useRetrySafeCall } from './use-retry-safe-call';

interface BackendMutationOptions {
  successMessage?: string;
  /** Suppresses the error toast, for a screen that shows the error itself. */
  hasInlineError?: boolean;
}

/**
 * Calls a function that changes data. It is sent once, and never queued for later.
 * Afterwards every query is stale: the focused screen refetches before the mutation settles and
 * other screens when they regain focus, so no mutation has to list what it affects.
 */
export function useBackendMutation<Name extends FunctionName>(
  name: Name,
  { successMessage, hasInlineError }: BackendMutationOptions = {},
): UseMutationResult<Output<Name>, Error, Input<Name>> {
  const callFunction = useRetrySafeCall(name);
  const queryClient = useQueryClient();
  const { showToast } = useDevice();
  const showError = useErrorToast();

  return useMutation({
    mutationFn: callFunction,
    async onSuccess() {
      if (successMessage) showToast({ kind: 'success', message: successMessage });
      await queryClient.invalidateQueries();
    },
    onError(error) {
      if (!hasInlineError) showError(error);
      // A refusal suggests stale data, and a lost reply may hide a change that succeeded.
      void queryClient.invalidateQueries();
    },
  });
}
