import type { FunctionName, Input, Output } from '@runclub/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isTransientError } from './error-message';
import { getQueryOptions } from './query-options';
import { useApi } from './session';
import { useIsSubscribed } from './use-is-subscribed';

const RETRY_INTERVAL_MS = 10_000;

interface BackendQueryOptions {
  enabled?: boolean;
  /** Polls while the screen is focused and the app is in the foreground. */
  pollIntervalMs?: number;
}

/** Reads a function's output through the cache. Only the focused screen fetches. */
export function useBackendQuery<Name extends FunctionName>(
  name: Name,
  input: Input<Name>,
  { enabled, pollIntervalMs }: BackendQueryOptions = {},
): UseQueryResult<Output<Name>> {
  return useQuery({
    ...getQueryOptions(useApi(), name, input),
    enabled,
    subscribed: useIsSubscribed(),
    refetchInterval: ({ state }) =>
      pollIntervalMs ?? (isTransientError(state.error) ? RETRY_INTERVAL_MS : false),
  });
}
