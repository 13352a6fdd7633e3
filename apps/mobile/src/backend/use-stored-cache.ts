import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDevice } from '../device/device';
import { restoreQueries, storeQueries } from './stored-queries';

/**
 * Keeps the session's query cache on the device, and returns whether it has been restored.
 * `token` is undefined until it is known.
 */
export function useStoredCache(token: string | null | undefined): boolean {
  const queryClient = useQueryClient();
  const { storage } = useDevice();
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    if (token === undefined) return undefined;
    // With unreadable storage, the app starts without a cache.
    const finishRestore = (): void => setRestored(true);
    restoreQueries(queryClient, storage, token).then(finishRestore, finishRestore);
    return token === null ? undefined : storeQueries(queryClient, storage, token);
  }, [queryClient, storage, token]);

  return isRestored;
}
