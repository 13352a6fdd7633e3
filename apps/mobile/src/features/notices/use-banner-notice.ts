import type { Notice } from '@runclub/contract/features/notices';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getQueryOptions } from '../../backend/query-options';
import { useApi } from '../../backend/session';
import { type KeyValueStore, useDevice } from '../../device/device';

const POLL_INTERVAL_MS = 20_000;
const BANNER_DURATION_MS = 8000;
const LAST_BANNER_KEY = 'last-banner-created-at';

/** Resolves to false if this device has already shown this notice or a newer one. */
async function claimBanner(storage: KeyValueStore, createdAt: string): Promise<boolean> {
  const lastCreatedAt = await storage.getItem(LAST_BANNER_KEY);
  if (lastCreatedAt !== null && lastCreatedAt >= createdAt) return false;
  await storage.setItem(LAST_BANNER_KEY, createdAt);
  return true;
}

/** Polls for notices, and returns each new one for a few seconds. */
export function useBannerNotice(isEnabled: boolean): {
  notice: Notice | null;
  dismissBanner: () => void;
} {
  const { storage } = useDevice();
  const queryClient = useQueryClient();
  const [visibleCreatedAt, setVisibleCreatedAt] = useState<string | null>(null);
  const { data } = useQuery({
    ...getQueryOptions(useApi(), 'getUnreadNotices', {}),
    enabled: isEnabled,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const newest = isEnabled && data ? data.banner : null;
  const createdAt = newest?.createdAt;

  useEffect(() => {
    if (!createdAt) return;
    void claimBanner(storage, createdAt)
      // With unusable storage, repeating a banner is better than losing one.
      .catch(() => true)
      .then(async (isNew) => {
        if (!isNew) return;
        setVisibleCreatedAt(createdAt);
        // A notice reports a change, which the open screen may not show yet.
        await queryClient.invalidateQueries({}, { cancelRefetch: false });
      });
  }, [createdAt, queryClient, storage]);

  useEffect(() => {
    if (!visibleCreatedAt) return;
    const timeout = setTimeout(() => setVisibleCreatedAt(null), BANNER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [visibleCreatedAt]);

  return {
    notice: createdAt === visibleCreatedAt ? newest : null,
    dismissBanner: () => setVisibleCreatedAt(null),
  };
}
