import type { RosterPreview } from '@runclub/contract/features/roster-import';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useApi } from '../../backend/session';
import type { Answers } from './answers';

export interface RosterFile {
  fileName: string;
  base64: string;
}

/** `file` must stay the same while the caller is mounted: it is too large to be part of the key. */
export function useRosterPreview(
  file: RosterFile,
  answers: Answers,
): UseQueryResult<RosterPreview> {
  const api = useApi();
  return useQuery({
    queryKey: ['previewRoster', useId(), answers],
    queryFn: () => api.call('previewRoster', { ...file, ...answers }),
    placeholderData: keepPreviousData,
    // A refetch uploads the file again, and the import compares with the roster anew in any case.
    staleTime: 'static',
    gcTime: 0,
  });
}
