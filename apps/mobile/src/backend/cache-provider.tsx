import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { type KeyValueStore, useDevice } from '../device/device';
import { isStorable } from './offline-policy';

/** Increment when a stored output changes shape, so that devices drop their old cache. */
const CACHE_VERSION = '1';
const STALE_TIME_MS = 5000;
const WRITE_INTERVAL_MS = 250;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A device can report being offline while the server answers, so requests are always tried.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Drops expired entries, and the error of a failed refresh, which JSON does not preserve. */
function deserializeCache(json: string): PersistedClient {
  const cache = JSON.parse(json) as PersistedClient;
  cache.clientState.queries = cache.clientState.queries.filter(isStorable).map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, isInvalidated: true },
  }));
  return cache;
}

function createPersistOptions(
  storage: KeyValueStore,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    buster: CACHE_VERSION,
    // Entries expire one by one, in isStorable.
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isStorable, shouldDehydrateMutation: () => false },
    persister: createAsyncStoragePersister({
      storage,
      key: 'query-cache',
      throttleTime: WRITE_INTERVAL_MS,
      deserialize: deserializeCache,
      retry: removeOldestQuery,
    }),
  };
}

export function CacheProvider({ children }: PropsWithChildren): ReactNode {
  const { storage, subscribeToReconnect } = useDevice();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(storage));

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

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
