import type { TestClub, TestUser } from '../support/test-club';
import { type AccessRows, COACHES, OWNER } from './access-row';

const FAMILY_AND_COACHES = [...OWNER, ...COACHES];

const RESULT_FIELDS = { distance: '5k', timeSec: 1500, date: '2027-02-20' } as const;

async function arrangeChild(club: TestClub, member: TestUser) {
  return { athleteId: await club.addChild(member) };
}

async function arrangeNewResult(club: TestClub, member: TestUser) {
  return { ...(await arrangeChild(club, member)), ...RESULT_FIELDS };
}

async function arrangeSavedResult(club: TestClub, member: TestUser) {
  const { id } = await member.call('addResult', await arrangeNewResult(club, member));
  return { id, ...RESULT_FIELDS };
}

export default {
  setRaceTime: { allowed: FAMILY_AND_COACHES, arrange: arrangeNewResult },
  addResult: { allowed: FAMILY_AND_COACHES, arrange: arrangeNewResult },
  updateResult: { allowed: FAMILY_AND_COACHES, arrange: arrangeSavedResult },
  deleteResult: { allowed: FAMILY_AND_COACHES, arrange: arrangeSavedResult },
  athleteHistory: { allowed: FAMILY_AND_COACHES, arrange: arrangeChild },
  listAttendedPractices: { allowed: FAMILY_AND_COACHES, arrange: arrangeChild },
  getTimeTrial: {
    allowed: COACHES,
    arrange: async (club) => ({ practiceId: await club.addPractice() }),
  },
  saveTimeTrial: {
    allowed: COACHES,
    arrange: async (club, member) => ({
      practiceId: await club.addPractice({ date: '2027-03-01' }),
      distance: '5k',
      entries: [{ athleteId: member.athleteId, timeSec: 1500 }],
    }),
  },
} satisfies AccessRows;
