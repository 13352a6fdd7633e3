import { PRACTICE_FIELDS, type TestClub } from '../support/test-club';
import { type AccessRows, COACHES, SIGNED_IN } from './access-row';

async function arrangePractice(club: TestClub) {
  return { practiceId: await club.addPractice() };
}

export default {
  schedule: { allowed: SIGNED_IN, arrange: () => ({}) },
  listLaterPractices: { allowed: COACHES, arrange: () => ({}) },
  getPractice: { allowed: SIGNED_IN, arrange: arrangePractice },
  createPractice: { allowed: COACHES, arrange: () => PRACTICE_FIELDS },
  updatePractice: {
    allowed: COACHES,
    arrange: async (club) => ({ ...PRACTICE_FIELDS, ...(await arrangePractice(club)) }),
  },
  cancelPractice: { allowed: COACHES, arrange: arrangePractice },
} satisfies AccessRows;
