import type { ClubAthlete, Roster } from '@runclub/contract/features/attendance';
import { applyChange, type RosterChange } from '../../src/features/attendance/roster-change';
import { findPractice } from './practices';
import { createId, type MemoryFunctions, type Store } from './store';

function createAthlete(index: number, fields: Partial<ClubAthlete>): ClubAthlete {
  return {
    athleteId: createId(400 + index),
    kind: 'self',
    emergencyPhone: null,
    fiveKSec: null,
    coverage: 'active',
    isFirstTime: false,
    hasCurrentConsent: true,
    guardianNames: [],
    ...fields,
  };
}

const BOOKED_ATHLETES = [
  createAthlete(0, { name: 'Ben Okafor', fiveKSec: 1200, emergencyPhone: '(212) 555-0142' }),
  createAthlete(1, { name: 'Cleo Marsh', fiveKSec: 1500, coverage: 'trial', isFirstTime: true }),
];
const CLUB_ATHLETES = [
  ...BOOKED_ATHLETES,
  createAthlete(2, { name: 'Zoë Park', coverage: 'pastDue' }),
];

const rostersByStore = new WeakMap<Store, Record<string, Roster>>();

export function getRoster(store: Store, practiceId: string): Roster {
  return (
    rostersByStore.get(store)?.[practiceId] ?? {
      asOf: store.now,
      practice: findPractice(store, practiceId),
      workout: store.workouts[0] ?? null,
      entries: BOOKED_ATHLETES.map((athlete) => ({
        ...athlete,
        status: 'booked',
        isWalkIn: false,
        isCheckedOut: false,
      })),
      groups: [],
    }
  );
}

export function changeRoster(store: Store, change: RosterChange) {
  const { practiceId } = change.input;
  const roster = applyChange(getRoster(store, practiceId), change, CLUB_ATHLETES);
  rostersByStore.set(store, { ...rostersByStore.get(store), [practiceId]: roster });
}

export function createAttendanceFunctions(store: Store): MemoryFunctions {
  return {
    roster: ({ practiceId }) => getRoster(store, practiceId),
    listClubAthletes: () => ({
      athletes: CLUB_ATHLETES,
      isIncremental: false,
      removedIds: [],
      cursor: '1.1',
    }),
    listPastPractices: ({ before }) => ({
      practices: store.practices
        .filter(({ date }) => date < before)
        .map((practice) => ({ ...practice, attendedCount: 0 })),
    }),
    checkIn: (input) => changeRoster(store, { name: 'checkIn', input }),
    checkOut: (input) => changeRoster(store, { name: 'checkOut', input }),
  };
}
