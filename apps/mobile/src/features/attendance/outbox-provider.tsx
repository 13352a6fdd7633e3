import type { Roster } from '@runclub/contract/features/attendance';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';
import { getQueryKey } from '../../backend/query-options';
import { type Api, useApi, useSession } from '../../backend/session';
import { type Device, useDevice } from '../../device/device';
import { createRequiredContext } from '../../required-context';
import { getCachedClubAthletes } from './club-athletes';
import { Outbox } from './outbox';
import { createOutboxStore, type OutboxItem } from './outbox-store';
import { applyChange, type RosterChange } from './roster-change';
import { RosterPrefetcher } from './roster-prefetcher';

const STORAGE_ERROR_MESSAGE = 'This device can’t store changes. Keep the app open until they sync.';

const [OutboxContext, useOutbox] = createRequiredContext<Outbox>('OutboxContext');
export { useOutbox };

/** Keeps an acknowledged change on screen between leaving the outbox and the next fetch. */
async function applyToCachedRoster(queryClient: QueryClient, change: RosterChange): Promise<void> {
  const queryKey = getQueryKey('roster', { practiceId: change.input.practiceId });
  const state = queryClient.getQueryState(queryKey);
  if (!state?.data) return;

  // A response that is in flight may predate the change.
  await queryClient.cancelQueries({ queryKey });
  const clubAthletes = getCachedClubAthletes(queryClient);
  queryClient.setQueryData<Roster>(
    queryKey,
    (roster) => roster && applyChange(roster, change, clubAthletes),
    { updatedAt: state.dataUpdatedAt },
  );
}

function createOutbox(
  accountId: string,
  api: Api,
  { storage, showToast }: Device,
  queryClient: QueryClient,
): Outbox {
  const showError = (message: string): void => showToast({ kind: 'error', message });
  return new Outbox({
    store: createOutboxStore(storage, accountId, () => showError(STORAGE_ERROR_MESSAGE)),
    async send(change) {
      await api.call(change.name, change.input);
      await applyToCachedRoster(queryClient, change);
    },
    // Ends the tap's task, so that starting the request does not delay the tap's frame.
    waitForPaint: () => new Promise((resolve) => setTimeout(resolve, 0)),
    onRefusal: (message) => showError(`A roster change wasn’t saved. ${message}`),
    onDrained() {
      // Online, this follows every tap. So only the roster refetches now, and reports when next shown.
      void queryClient.invalidateQueries({ refetchType: 'none' });
      void queryClient.invalidateQueries({ queryKey: ['roster'] });
    },
  });
}

/** Runs the signed-in account's outbox on every screen, and fetches ahead for a coach. */
export function OutboxProvider({ children }: PropsWithChildren): ReactNode {
  const api = useApi();
  const device = useDevice();
  const queryClient = useQueryClient();
  const { account } = useSession();
  const accountId = account?.id;

  const outbox = useMemo(
    () => (accountId ? createOutbox(accountId, api, device, queryClient) : null),
    [accountId, api, device, queryClient],
  );

  useEffect(() => {
    if (!outbox) return;
    void outbox.resume();
    const unsubscribe = device.subscribeToReconnect(() => void outbox.resume());
    const subscription = AppState.addEventListener('change', () => void outbox.resume());
    return () => {
      unsubscribe();
      subscription.remove();
      outbox.pause();
    };
  }, [device, outbox]);

  return (
    <OutboxContext value={outbox}>
      {children}
      {account?.permissions.coach && <RosterPrefetcher />}
    </OutboxContext>
  );
}

export function useOutboxItems(): OutboxItem[] {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.getItems);
}

/** For the warning before signing out. `discard` is called once the user has confirmed. */
export function useUnsyncedChanges(): { count: number; discard: () => Promise<void> } {
  const outbox = useOutbox();
  const pendingItems = useOutboxItems().filter((item) => !item.refusalMessage);
  return { count: pendingItems.length, discard: () => outbox.clear() };
}
