import type { ClubAthlete, ClubAthletePage } from '@runclub/contract/features/attendance';
import { sortByName } from '@runclub/domain/name-order';
import { type QueryClient, type QueryFunctionContext, useQuery } from '@tanstack/react-query';
import { getQueryKey, type QueryKey } from '../../backend/query-options';
import { type Api, useApi } from '../../backend/session';

const QUERY_KEY = getQueryKey('listClubAthletes', {});

interface ClubAthletesOptions {
  queryKey: QueryKey<'listClubAthletes'>;
  queryFn: (context: Pick<QueryFunctionContext, 'client'>) => Promise<ClubAthletePage>;
}

export function mergeAthletePages(
  held: ClubAthletePage | undefined,
  page: ClubAthletePage,
): ClubAthletePage {
  if (!held || !page.isIncremental) return page;
  const staleIds = new Set([
    ...page.removedIds,
    ...page.athletes.map(({ athleteId }) => athleteId),
  ]);
  const unchanged = held.athletes.filter(({ athleteId }) => !staleIds.has(athleteId));
  const athletes = staleIds.size > 0 ? sortByName([...unchanged, ...page.athletes]) : held.athletes;
  return { ...held, athletes, cursor: page.cursor };
}

/** The whole club. A refetch downloads only what has changed. */
export function getClubAthletesOptions(api: Api): ClubAthletesOptions {
  return {
    queryKey: QUERY_KEY,
    async queryFn({ client }) {
      const held = client.getQueryData<ClubAthletePage>(QUERY_KEY);
      return mergeAthletePages(held, await api.call('listClubAthletes', { cursor: held?.cursor }));
    },
  };
}

export function getCachedClubAthletes(queryClient: QueryClient): ClubAthlete[] | undefined {
  return queryClient.getQueryData<ClubAthletePage>(QUERY_KEY)?.athletes;
}

/** Fetches nothing. */
export function useCachedClubAthletes(): ClubAthlete[] | undefined {
  return useQuery({ ...getClubAthletesOptions(useApi()), enabled: false }).data?.athletes;
}
