import type { TestClub } from '../support/test-club';
import { type AccessRows, COACHES, CURRENT_MEMBERS } from './access-row';

function arrangeWeek() {
  return { weekStart: '2027-03-08' };
}

async function arrangeWorkout(club: TestClub) {
  return { workoutId: await club.addWorkout() };
}

export default {
  listWeekWorkouts: { allowed: CURRENT_MEMBERS, arrange: arrangeWeek },
  exportWorkout: {
    allowed: ['member', 'suspended'],
    arrange: async (club, member) => ({
      ...(await arrangeWorkout(club)),
      athleteId: await club.addChild(member),
    }),
  },
  getWeekPlan: { allowed: COACHES, arrange: arrangeWeek },
  getWorkout: { allowed: COACHES, arrange: arrangeWorkout },
  saveWorkout: {
    allowed: COACHES,
    arrange: async (club) => ({
      ...arrangeWeek(),
      title: 'Hill repeats',
      date: '2027-03-09',
      steps: [{ type: 'run', reps: 6, distanceM: 400, durationSec: null, zone: 'interval' }],
      practiceIds: [await club.addPractice()],
    }),
  },
  deleteWorkout: { allowed: COACHES, arrange: arrangeWorkout },
  assignWorkout: {
    allowed: COACHES,
    arrange: async (club) => ({
      ...(await arrangeWorkout(club)),
      practiceId: await club.addPractice(),
    }),
  },
  copyPreviousWeek: { allowed: COACHES, arrange: arrangeWeek },
} satisfies AccessRows;
