import { TIME_FORMAT_MESSAGE, type TimeTrialResult } from '@runclub/contract/features/results';
import { formatDuration } from '@runclub/domain/duration';
import type { Distance } from '@runclub/domain/paces';
import { checkResultTime } from '@runclub/domain/race-time';
import { parseTypedTime } from '@runclub/domain/typed-time';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { EMPTY_DRAFT, type TimeTrialDraft, useTimeTrialDraft } from './use-time-trial-draft';

interface Runner {
  athleteId: string;
  name: string;
}

export interface TimeTrialEntry extends Runner {
  text: string;
  /** Null while the text is empty or is no time. */
  timeSec: number | null;
  error: string | null;
  isChanged: boolean;
  /** Whether saving would move a saved result to another distance. */
  hasNewDistance: boolean;
  isNewRecord: boolean;
}

interface TimeTrial {
  entries: TimeTrialEntry[];
  distance: Distance;
  setDistance: (distance: Distance) => void;
  setText: (athleteId: string, text: string) => void;
  saveChanges: (options: { updatePaces: boolean }) => void;
  discardChanges: () => void;
  isSaving: boolean;
}

function createEntry(
  { athleteId, name }: Runner,
  saved: TimeTrialResult | undefined,
  draft: TimeTrialDraft,
  distance: Distance,
): TimeTrialEntry {
  const savedText = saved ? formatDuration(saved.timeSec) : '';
  const text = draft.texts[athleteId] ?? savedText;
  const timeSec = parseTypedTime(text, distance);
  const hasNewDistance = Boolean(saved && draft.distance && draft.distance !== saved.distance);
  const isChanged = text !== savedText || hasNewDistance;
  const error = timeSec === null ? TIME_FORMAT_MESSAGE : checkResultTime({ distance, timeSec });
  return {
    athleteId,
    name,
    text,
    timeSec,
    error: isChanged && text.trim() !== '' ? error : null,
    isChanged,
    hasNewDistance,
    isNewRecord: !isChanged && saved?.isNewRecord === true,
  };
}

/** Overlays the coach's unsaved input on a practice's saved results. */
export function useTimeTrial(practiceId: string, runners: Runner[]): TimeTrial {
  const savedResults = useBackendQuery('getTimeTrial', { practiceId }).data?.results ?? [];
  const mutation = useBackendMutation('saveTimeTrial', { successMessage: 'Times saved' });
  const [draft, setDraft] = useTimeTrialDraft(practiceId);

  const distance = draft.distance ?? savedResults[0]?.distance ?? '5k';
  const resultsByAthlete = new Map(savedResults.map((result) => [result.athleteId, result]));
  const entries = runners.map((runner) =>
    createEntry(runner, resultsByAthlete.get(runner.athleteId), draft, distance),
  );

  function saveChanges({ updatePaces }: { updatePaces: boolean }): void {
    const sentEntries = entries
      .filter(({ isChanged, timeSec }) => isChanged || (updatePaces && timeSec !== null))
      .map(({ athleteId, timeSec }) => ({ athleteId, timeSec }));
    mutation.mutate(
      { practiceId, distance, entries: sentEntries, updatePaces },
      // Input that was typed during the request is kept.
      { onSuccess: () => setDraft((current) => (current === draft ? EMPTY_DRAFT : current)) },
    );
  }

  return {
    entries,
    distance,
    setDistance: (value) => setDraft((current) => ({ ...current, distance: value })),
    setText: (athleteId, text) =>
      setDraft((current) => ({ ...current, texts: { ...current.texts, [athleteId]: text } })),
    saveChanges,
    discardChanges: () => setDraft(EMPTY_DRAFT),
    isSaving: mutation.isPending,
  };
}
