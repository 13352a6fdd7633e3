import type { Athlete } from '@runclub/contract/features/accounts';
import type { RaceResult, TimeTrialResult } from '@runclub/contract/features/results';
import { getFiveKEquivalent } from '@runclub/domain/paces';
import { convertToPaceTime } from '@runclub/domain/race-time';
import { listRecords } from '@runclub/domain/records';
import { findPractice } from './practices';
import { createId, type MemoryFunctions, type Store } from './store';

export function findAthlete(store: Store, athleteId: string): Athlete {
  return store.account.athletes.find(({ id }) => id === athleteId);
}

export function createResultFunctions(store: Store): MemoryFunctions {
  const results = new Map<string, RaceResult & { athleteId: string }>();
  const timeTrialResults = new Map<string, TimeTrialResult>();
  let nextIdIndex = 600;

  function saveResult({ id = createId(nextIdIndex++), athleteId, distance, timeSec, date }) {
    const fiveKSec = getFiveKEquivalent({ distance, timeSec });
    results.set(id, { id, athleteId, distance, timeSec, date, fiveKSec, source: 'self' });
    return { id, isNewRecord: listRecords(listResults(athleteId)).includes(results.get(id)) };
  }

  function listResults(athleteId: string) {
    return [...results.values()].filter((result) => result.athleteId === athleteId);
  }

  return {
    setRaceTime({ athleteId, distance, timeSec, date }) {
      findAthlete(store, athleteId).raceTime = convertToPaceTime({ distance, timeSec });
      return date ? saveResult({ athleteId, distance, timeSec, date }) : { isNewRecord: false };
    },
    addResult: saveResult,
    updateResult: (input) => void saveResult({ ...results.get(input.id), ...input }),
    deleteResult: ({ id }) => void results.delete(id),
    athleteHistory: ({ athleteId }) => ({
      athlete: findAthlete(store, athleteId),
      records: listRecords(listResults(athleteId)),
      progress: listResults(athleteId),
      attendedCount: store.practices.length,
      recentPractices: store.practices,
    }),
    listAttendedPractices: () => ({ practices: store.practices, nextCursor: null }),
    getTimeTrial: () => ({ results: [...timeTrialResults.values()] }),
    saveTimeTrial({ practiceId, distance, entries }) {
      const { date } = findPractice(store, practiceId);
      for (const entry of entries) {
        if (entry.timeSec === null) timeTrialResults.delete(entry.athleteId);
        else timeTrialResults.set(entry.athleteId, { ...entry, distance, date, isNewRecord: true });
      }
    },
  };
}
