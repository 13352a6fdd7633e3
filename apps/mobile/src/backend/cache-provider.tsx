import { ApiError } from '@runclub/contract/errors';
import { focusManager, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/device';

const STALE_TIME_MS = 5000;

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // A failure keeps cached data, unless the server says that it is gone or no longer ours to see.
      onError(error, query) {
        if (error instanceof ApiError && (error.status === 403 || error.status === 404)) {
          query.setState({ data: undefined });
        }
      },
    }),
    defaultOptions: {
      // A device can report being offline while the server answers, so requests are always tried.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function CacheProvider({ children }: PropsWithChildren): ReactNode {
  const { subscribeToReconnect } = useDevice();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      subscribeToReconnect(() => void queryClient.invalidateQueries({}, { cancelRefetch: false })),
    [queryClient, subscribeToReconnect],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
