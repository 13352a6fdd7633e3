import { findPractice, listSeries } from './practices';
import type { MemoryFunctions, Store } from './store';

export function createBookingFunctions(store: Store): MemoryFunctions {
  function bookPractice({ practiceId, athleteId }) {
    const practice = findPractice(store, practiceId);
    practice.bookedAthleteIds.push(athleteId);
    practice.spotsLeft -= 1;
  }

  return {
    book: bookPractice,
    bookSeries({ practiceId, athleteId }) {
      const series = listSeries(store, practiceId);
      for (const { id } of series) bookPractice({ practiceId: id, athleteId });
      return { results: series.map(({ id, date }) => ({ practiceId: id, date, refusal: null })) };
    },
    cancel({ practiceId, athleteId }) {
      const practice = findPractice(store, practiceId);
      practice.bookedAthleteIds = practice.bookedAthleteIds.filter((id) => id !== athleteId);
      practice.spotsLeft += 1;
    },
  };
}
