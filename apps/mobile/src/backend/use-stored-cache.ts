import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { useQueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  persistQueryClient,
  persistQueryClientSave,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { type KeyValueStore, useDevice } from '../device/device';
import { isStorable } from './offline-policy';

/** Increment when a stored output changes shape, so that devices drop their old cache. */
const CACHE_VERSION = 1;
const WRITE_INTERVAL_MS = 250;

/** Enough of a token's signature to tell sessions apart, and too little to rebuild the token. */
const FINGERPRINT_LENGTH = 8;

/** Drops expired entries, and the error of a failed refresh, which JSON does not preserve. */
function deserializeCache(json: string): PersistedClient {
  const cache = JSON.parse(json) as PersistedClient;
  cache.clientState.queries = cache.clientState.queries.filter(isStorable).map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, isInvalidated: true },
  }));
  return cache;
}

function createPersister(storage: KeyValueStore): Persister {
  return createAsyncStoragePersister({
    storage,
    key: 'query-cache',
    throttleTime: WRITE_INTERVAL_MS,
    deserialize: deserializeCache,
    retry: removeOldestQuery,
  });
}

/**
 * Keeps the query cache on the device, and returns whether it has been restored.
 * A cache that another session wrote is discarded unread. `token` is undefined until it is known.
 */
export function useStoredCache(token: string | null | undefined): boolean {
  const queryClient = useQueryClient();
  const { storage } = useDevice();
  const [persister] = useState(() => createPersister(storage));
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    if (token === undefined) return;
    const options = {
      queryClient,
      persister,
      buster: `${CACHE_VERSION}:${token?.slice(-FINGERPRINT_LENGTH) ?? ''}`,
      // Entries expire one by one, in isStorable.
      maxAge: Infinity,
      dehydrateOptions: { shouldDehydrateQuery: isStorable, shouldDehydrateMutation: () => false },
    };
    const [unsubscribe, restoration] = persistQueryClient(options);
    // An unreadable cache is removed, and the app starts without one.
    void Promise.allSettled([restoration]).then(() => {
      setRestored(true);
      return persistQueryClientSave(options);
    });
    return unsubscribe;
  }, [persister, queryClient, token]);

  return isRestored;
}
