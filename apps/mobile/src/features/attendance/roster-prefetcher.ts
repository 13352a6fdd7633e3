import { addDays } from '@runclub/domain/calendar';
import { noop, useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { getQueryOptions } from '../../backend/query-options';
import { useApi } from '../../backend/session';
import { useToday } from '../../backend/use-club-clock';
import { getClubAthletesOptions } from './club-athletes';

const PREFETCH_INTERVAL_MS = 5 * millisecondsInMinute;

/** Whenever the schedule is fetched, stores what today's and tomorrow's practices need offline. */
export function RosterPrefetcher(): null {
  const api = useApi();
  const queryClient = useQueryClient();
  const today = useToday();
  const { data: schedule, dataUpdatedAt } = useQuery({
    ...getQueryOptions(api, 'schedule', {}),
    refetchInterval: PREFETCH_INTERVAL_MS,
  });

  useEffect(() => {
    const dates = [today, addDays(today, 1)];
    const practices = schedule?.practices.filter(({ date }) => dates.includes(date)) ?? [];
    for (const practice of practices) {
      queryClient.query(getQueryOptions(api, 'roster', { practiceId: practice.id })).catch(noop);
    }
    if (practices.length > 0) queryClient.query(getClubAthletesOptions(api)).catch(noop);
  }, [api, dataUpdatedAt, queryClient, schedule, today]);

  return null;
}
