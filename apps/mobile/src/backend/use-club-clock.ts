import type { Output } from '@runclub/contract';
import { type CalendarDate, serializeCalendarDate } from '@runclub/domain/calendar';
import { useQueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getQueryKey } from './query-options';

export interface ClubClock {
  /** The server's time: its last reading plus the time that has elapsed on the device since. */
  getNow: () => Date;
  getToday: () => CalendarDate;
}

export function useClubClock(): ClubClock {
  const queryClient = useQueryClient();

  return useMemo(() => {
    function readClock(): { nowMs: number; utcOffsetMin: number } {
      const state = queryClient.getQueryState<Output<'me'>>(getQueryKey('me', {}));
      if (!state?.data) return { nowMs: Date.now(), utcOffsetMin: 0 };
      const { now, utcOffsetMin } = state.data.clock;
      return { nowMs: Date.parse(now) + Date.now() - state.dataUpdatedAt, utcOffsetMin };
    }
    return {
      getNow: () => new Date(readClock().nowMs),
      getToday() {
        const { nowMs, utcOffsetMin } = readClock();
        return serializeCalendarDate(nowMs + utcOffsetMin * millisecondsInMinute);
      },
    };
  }, [queryClient]);
}

function subscribeToMinutes(listener: () => void): () => void {
  const interval = setInterval(listener, millisecondsInMinute);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** The club's date. Re-renders at the club's midnight, also offline. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToMinutes, useClubClock().getToday);
}
