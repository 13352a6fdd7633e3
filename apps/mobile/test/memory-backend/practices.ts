import { ATHLETE_KIND_BY_PROGRAM } from '@runclub/domain/practice';
import { createId, type MemoryFunctions, type Store } from './store';

export function findPractice(store: Store, practiceId: string) {
  return store.practices.find((practice) => practice.id === practiceId);
}

/** The practices with the same title. */
export function listSeries(store: Store, practiceId: string) {
  const { title } = findPractice(store, practiceId);
  return store.practices.filter((practice) => practice.title === title);
}

export function createPracticeFunctions(store: Store): MemoryFunctions {
  return {
    schedule: () => ({ practices: store.practices }),
    listLaterPractices: () => ({ practices: [] }),
    getPractice({ practiceId }) {
      const practice = findPractice(store, practiceId);
      const options = store.account.athletes
        .filter((athlete) => athlete.kind === ATHLETE_KIND_BY_PROGRAM[practice.program])
        .map(({ id, name }) => ({
          athleteId: id,
          name,
          refusal: null,
          waitlistPosition: practice.isWaitlisted ? 1 : null,
          startsTrial: store.account.membership?.status === 'trial',
          canBookSeries: listSeries(store, practiceId).length > 1,
          ...(practice.bookedAthleteIds.includes(id)
            ? { status: 'booked', action: 'cancel' }
            : { status: null, action: 'book' }),
        }));
      return {
        ...practice,
        description: '',
        hasFollowing: false,
        waitlistCount: practice.isWaitlisted ? 1 : 0,
        workout: store.workouts[0] ?? null,
        options,
      };
    },
    createPractice(input) {
      const id = createId(100 + store.practices.length);
      const startsAt = `${input.date}T${input.time}:00-05:00`;
      store.practices.push({
        ...input,
        id,
        startsAt,
        spotsLeft: input.capacity,
        cancelled: false,
        bookedAthleteIds: [],
      });
      return { practices: [{ id, startsAt }] };
    },
    updatePractice: (input) => void Object.assign(findPractice(store, input.practiceId), input),
    cancelPractice({ practiceId }) {
      findPractice(store, practiceId).cancelled = true;
    },
  };
}
