import { useQuery } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { useApi } from '../../backend/session';
import { useDevice } from '../../device/device';
import { usePushPermission } from './use-push-permission';

/**
 * Keeps the server's copy of the device's token current. It is a query, so that a failed attempt
 * is repeated when the app regains focus or a connection.
 */
export function usePushRegistration(): void {
  const api = useApi();
  const { push } = useDevice();
  const permission = usePushPermission();

  useQuery({
    queryKey: ['setPushToken', { permission }],
    queryFn: async () => api.call('setPushToken', { token: await push.getToken() }),
    // Disabled after a success, because every mutation would otherwise invalidate and repeat it.
    enabled: ({ state }) =>
      (permission === 'granted' || permission === 'denied') &&
      Date.now() - state.dataUpdatedAt > millisecondsInDay,
    gcTime: 0,
  });
}
