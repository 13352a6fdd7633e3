import type { MessagePage } from '@runclub/contract/features/chat';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getQueryKey } from '../../backend/query-options';
import { useApi } from '../../backend/session';
import { useIsSubscribed } from '../../backend/use-is-subscribed';
import { isNotFoundError } from '../content/not-found';

const OPEN_POLL_INTERVAL_MS = 2500;
const CLOSED_POLL_INTERVAL_MS = 30_000;

function mergePages(held: MessagePage | undefined, page: MessagePage): MessagePage {
  if (!held || !page.isIncremental) return page;
  const messages = [...held.messages, ...page.messages];
  return { ...held, thread: page.thread, cursor: page.cursor, messages };
}

/** The latest `limit` messages and all that follow. Polls for new ones while the screen is focused. */
export function useMessages(practiceId: string, limit: number): UseQueryResult<MessagePage> {
  const api = useApi();
  return useQuery({
    queryKey: getQueryKey('messages', { practiceId, limit }),
    async queryFn({ client, queryKey }) {
      const held = client.getQueryData<MessagePage>(queryKey);
      const page = await api.call('messages', { practiceId, limit, cursor: held?.cursor });
      return mergePages(held, page);
    },
    // Keeps the messages on screen while a larger `limit` loads.
    placeholderData: (held) => (held?.thread.practiceId === practiceId ? held : undefined),
    subscribed: useIsSubscribed(),
    staleTime: 0,
    refetchInterval({ state: { data, error } }) {
      if (isNotFoundError(error)) return false;
      return data && data.thread.state !== 'open' ? CLOSED_POLL_INTERVAL_MS : OPEN_POLL_INTERVAL_MS;
    },
  });
}
