import type { TestClub, TestUser } from '../support/test-club';
import { type AccessRows, COACHES } from './access-row';

async function arrangeMark(club: TestClub, member: TestUser) {
  const key = { practiceId: await club.addPractice(), athleteId: member.athleteId };
  await member.call('book', key);
  return { ...key, at: club.clock.getNow().toISOString() };
}

export default {
  roster: { allowed: COACHES, arrange: async (club) => ({ practiceId: await club.addPractice() }) },
  listClubAthletes: { allowed: COACHES, arrange: () => ({}) },
  listPastPractices: { allowed: COACHES, arrange: () => ({ before: '2027-03-01' }) },
  checkIn: {
    allowed: COACHES,
    arrange: async (club, member) => ({ ...(await arrangeMark(club, member)), attended: true }),
  },
  checkOut: {
    allowed: COACHES,
    arrange: async (club, member) => ({ ...(await arrangeMark(club, member)), checkedOut: true }),
  },
} satisfies AccessRows;
