/** Decides which cached outputs may stay on the device, from the contract's declarations. */
import { contract } from '@runclub/contract';
import type { FeatureContract, FunctionDefinition } from '@runclub/contract/define';
import type { Permissions } from '@runclub/domain/permissions';
import type { QueryClient, QueryKey, QueryState } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

function findDefinition(queryKey: QueryKey): FunctionDefinition | undefined {
  return (contract as FeatureContract)[queryKey[0] as string];
}

export function isStorable({
  queryKey,
  state,
}: {
  queryKey: QueryKey;
  state: QueryState;
}): boolean {
  const offlineDays = findDefinition(queryKey)?.offlineDays;
  if (offlineDays === undefined || state.data === undefined) return false;
  return Date.now() - state.dataUpdatedAt < offlineDays * millisecondsInDay;
}

/** `permissions` is undefined while signed out, which leaves only public data. */
export function removeForbiddenQueries(
  queryClient: QueryClient,
  permissions: Permissions | undefined,
): void {
  queryClient.removeQueries({
    predicate({ queryKey }) {
      const access = findDefinition(queryKey)?.access ?? 'account';
      return access !== 'public' && !permissions?.[access];
    },
  });
}
