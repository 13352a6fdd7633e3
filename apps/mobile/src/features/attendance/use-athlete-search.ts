import type { ClubAthlete } from '@runclub/contract/features/attendance';
import { matchesSearch } from '@runclub/domain/text';
import { useMemo } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import type { QueryState } from '../../ui/query-status';

interface AthleteSearch {
  query: QueryState;
  /** Ordered by name. Empty `searchText` matches everyone. */
  athletes: ClubAthlete[];
}

/** Searches the whole club by name. It runs on the device, so it works offline. For coaches only. */
export function useAthleteSearch(searchText: string, { enabled = true } = {}): AthleteSearch {
  const query = useBackendQuery('listClubAthletes', {}, { enabled });
  const clubAthletes = enabled ? query.data?.athletes : undefined;
  const athletes = useMemo(
    () => clubAthletes?.filter(({ name }) => matchesSearch(name, searchText)) ?? [],
    [clubAthletes, searchText],
  );
  return { query, athletes };
}
