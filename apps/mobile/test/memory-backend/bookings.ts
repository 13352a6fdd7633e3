import { findPractice } from './practices';
import type { MemoryFunctions, Store } from './store';

export function createBookingFunctions(store: Store): MemoryFunctions {
  return {
    book({ practiceId, athleteId }) {
      const practice = findPractice(store, practiceId);
      practice.bookedAthleteIds.push(athleteId);
      practice.spotsLeft -= 1;
    },
    cancel({ practiceId, athleteId }) {
      const practice = findPractice(store, practiceId);
      practice.bookedAthleteIds = practice.bookedAthleteIds.filter((id) => id !== athleteId);
      practice.spotsLeft += 1;
    },
  };
}
