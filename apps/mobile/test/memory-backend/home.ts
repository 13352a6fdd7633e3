import type { MemoryFunctions, Store } from './store';

export function createHomeFunctions(store: Store): MemoryFunctions {
  return {
    home: () => ({
      bookedPractices: store.practices.filter((practice) => practice.bookedAthleteIds.length > 0),
      todaysWorkout: store.workouts[0] ?? null,
      unreadChats: 0,
    }),
  };
}
