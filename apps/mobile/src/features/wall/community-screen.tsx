import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { useBackendQuery } from '../../backend/use-backend-query';
import { parseView, ViewSwitcher } from '../../ui/view-switcher';
import { ThreadList } from '../chat/thread-list';
import { WallFeed } from './wall-feed';

const THREAD_LIST_POLL_INTERVAL_MS = 20_000;

export function CommunityScreen({
  route,
}: StaticScreenProps<{ view?: 'wall' | 'chats' } | undefined>): ReactNode {
  const { readChat } = useAccount().permissions;
  const threadQuery = useBackendQuery(
    'listThreads',
    {},
    { enabled: readChat, pollIntervalMs: THREAD_LIST_POLL_INTERVAL_MS },
  );
  if (!readChat) return <WallFeed />;

  const unreadCount = threadQuery.data?.threads.reduce(
    (sum, thread) => sum + thread.unreadCount,
    0,
  );
  const labels = { wall: 'Wall', chats: unreadCount ? `Chats (${unreadCount})` : 'Chats' };
  const view = parseView(labels, route.params?.view);
  return (
    <>
      <ViewSwitcher labels={labels} view={view} />
      {view === 'chats' ? <ThreadList query={threadQuery} /> : <WallFeed />}
    </>
  );
}
