import type { Distance } from '@runclub/domain/paces';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';
import { getQueryKey } from '../../backend/query-options';

/** What the coach has entered since the last save. */
export interface TimeTrialDraft {
  distance?: Distance;
  /** The typed text, by athlete id. */
  texts: Record<string, string>;
}

export const EMPTY_DRAFT: TimeTrialDraft = { texts: {} };

function getDraftKey(practiceId: string): QueryKey {
  return [...getQueryKey('getTimeTrial', { practiceId }), 'draft'];
}

/**
 * State that survives a restart, because a track may have no signal. It is mirrored to the query
 * cache, which stores it on the device and drops it at sign-out or with the coach role.
 */
export function useTimeTrialDraft(
  practiceId: string,
): [TimeTrialDraft, Dispatch<SetStateAction<TimeTrialDraft>>] {
  const queryClient = useQueryClient();
  const [draft, setDraft] = useState(
    () => queryClient.getQueryData<TimeTrialDraft>(getDraftKey(practiceId)) ?? EMPTY_DRAFT,
  );

  useEffect(() => {
    queryClient.setQueryData(getDraftKey(practiceId), draft);
  }, [draft, practiceId, queryClient]);

  return [draft, setDraft];
}
