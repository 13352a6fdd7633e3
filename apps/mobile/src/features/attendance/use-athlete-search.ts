import type { ClubAthlete } from '@runclub/contract/features/attendance';
import { matchesSearch } from '@runclub/domain/text';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../../backend/session';
import { useIsSubscribed } from '../../backend/use-is-subscribed';
import type { QueryState } from '../../ui/query-status';
import { getClubAthletesOptions } from './club-athletes';

interface AthleteSearch {
  query: QueryState;
  /** Ordered by name. Empty `searchText` matches everyone. */
  athletes: ClubAthlete[];
}

/** Searches the whole club by name. It runs on the device, so it works offline. For coaches only. */
export function useAthleteSearch(searchText: string, { enabled = true } = {}): AthleteSearch {
  const query = useQuery({
    ...getClubAthletesOptions(useApi()),
    enabled,
    subscribed: useIsSubscribed(),
  });
  const clubAthletes = enabled ? query.data?.athletes : undefined;
  const athletes = useMemo(
    () => clubAthletes?.filter(({ name }) => matchesSearch(name, searchText)) ?? [],
    [clubAthletes, searchText],
  );
  return { query, athletes };
}
