import type { Input } from '@runclub/contract';
import type { Roster } from '@runclub/contract/features/attendance';
import { getTapTime } from '@runclub/domain/attendance';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { getQueryKey } from '../../backend/query-options';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useClubClock } from '../../backend/use-club-clock';
import type { QueryState } from '../../ui/query-status';
import { useCachedClubAthletes } from './club-athletes';
import { useOutbox, useOutboxItems } from './outbox-provider';
import {
  applyChange,
  type ChangeName,
  getChangedAthleteId,
  type RosterChange,
} from './roster-change';

/** How soon another coach's changes show. */
const POLL_INTERVAL_MS = 3000;

export const PENDING_LABEL = 'Waiting to sync';

export interface LiveRoster {
  query: QueryState;
  /** The server's roster with this device's pending changes applied. */
  roster: Roster | undefined;
  isPending: (athleteId: string) => boolean;
}

export function useRoster(practiceId: string): LiveRoster {
  const query = useBackendQuery('roster', { practiceId }, { pollIntervalMs: POLL_INTERVAL_MS });
  const clubAthletes = useCachedClubAthletes();
  const outboxItems = useOutboxItems();
  const serverRoster = query.data;

  const overlay = useMemo(() => {
    const changes = outboxItems
      .filter(
        ({ change, refusalMessage }) => !refusalMessage && change.input.practiceId === practiceId,
      )
      .map(({ change }) => change);
    const pendingIds = new Set(changes.map(getChangedAthleteId));
    return {
      roster:
        serverRoster &&
        changes.reduce((roster, change) => applyChange(roster, change, clubAthletes), serverRoster),
      isPending: (athleteId: string) => pendingIds.has(athleteId),
    };
  }, [clubAthletes, outboxItems, practiceId, serverRoster]);

  return { query, ...overlay };
}

type QueueChange = <Name extends ChangeName>(
  name: Name,
  fields: Omit<Input<Name>, 'practiceId' | 'at'>,
) => void;

/** Returns a stable function that dates a change to the practice's roster and adds it to the outbox. */
export function useQueueChange(practiceId: string): QueueChange {
  const outbox = useOutbox();
  const clock = useClubClock();
  const queryClient = useQueryClient();

  return useCallback(
    (name, fields) => {
      const knownTimes = outbox.getItems().map(({ change }) => change.input.at);
      const roster = queryClient.getQueryData<Roster>(getQueryKey('roster', { practiceId }));
      if (roster) knownTimes.push(roster.asOf);
      const input = { ...fields, practiceId, at: getTapTime(clock.getNow(), knownTimes) };
      // `QueueChange` has already matched `fields` to `name`.
      void outbox.add({ name, input } as RosterChange);
    },
    [clock, outbox, practiceId, queryClient],
  );
}
