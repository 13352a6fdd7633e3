import type { Input } from '@runclub/contract';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { getErrorMessage } from '../../backend/error-message';
import { useApi } from '../../backend/session';
import { useDevice } from '../../device/device';

/** Opens the payment page, and refetches once the member is back from it. */
export function useCheckout(
  name: 'createPayment' | 'updatePaymentMethod',
): UseMutationResult<void, Error, Input<'createPayment'>> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { openWebPage, showToast } = useDevice();
  return useMutation({
    async mutationFn(input: Input<'createPayment'>) {
      const { url } = await api.call(name, { ...input, isInAppBrowser: Platform.OS !== 'web' });
      await openWebPage(url);
    },
    onError: (error) => showToast({ kind: 'error', message: getErrorMessage(error) }),
    onSettled: () => queryClient.invalidateQueries(),
  });
}
