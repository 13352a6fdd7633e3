import type { FunctionName, Input, Output } from '@runclub/contract';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { getQueryKey } from './query-options';
import { useApi } from './session';
import { useIsSubscribed } from './use-is-subscribed';

type PagedFunctionName = {
  [Name in FunctionName]: Output<Name> extends { nextCursor: string | null } ? Name : never;
}[FunctionName];

interface BackendPages<Page> {
  query: UseInfiniteQueryResult<InfiniteData<Page>>;
  /** Does nothing on the last page or during a fetch, so it suits a list's `onEndReached`. */
  loadNextPage: () => void;
}

interface BackendPagesOptions {
  /** Polls until a second page is loaded, because a refetch requests every loaded page. */
  pollIntervalMs?: number;
  /** Keeps the previous input's pages on screen while those of a new input load. */
  keepsPreviousPages?: boolean;
}

/** Reads a function that takes the previous page's `nextCursor` as its `cursor`. */
export function useBackendPages<Name extends PagedFunctionName>(
  name: Name,
  input: Input<Name>,
  { pollIntervalMs, keepsPreviousPages }: BackendPagesOptions = {},
): BackendPages<Output<Name>> {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: getQueryKey(name, input),
    queryFn: ({ pageParam }) => api.call(name, { ...input, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Output<PagedFunctionName>) => page.nextCursor,
    placeholderData: keepsPreviousPages ? keepPreviousData : undefined,
    subscribed: useIsSubscribed(),
    refetchInterval: ({ state }) => (state.data?.pages[1] ? false : pollIntervalMs),
  });

  function loadNextPage(): void {
    // fetchNextPage would cancel a running refetch, and so keep stale pages.
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return { query, loadNextPage };
}
