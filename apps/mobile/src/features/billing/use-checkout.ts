import type { Input } from '@runclub/contract';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useApi } from '../../backend/session';
import { useErrorToast } from '../../backend/use-error-toast';
import { useDevice } from '../../device/device';

/** Opens the payment page, and refetches once the member is back from it. */
export function useCheckout(
  name: 'createPayment' | 'updatePaymentMethod',
): UseMutationResult<void, Error, Input<'createPayment'>> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { openWebPage } = useDevice();
  const showError = useErrorToast();
  return useMutation({
    async mutationFn(input: Input<'createPayment'>) {
      const { url } = await api.call(name, { ...input, isInAppBrowser: Platform.OS !== 'web' });
      await openWebPage(url);
    },
    onError: showError,
    onSettled: () => queryClient.invalidateQueries(),
  });
}
