import type { TestClub, TestUser } from '../support/test-club';
import { type AccessRows, COACHES, OWNER } from './access-row';

async function arrangeFullPractice(club: TestClub, member: TestUser) {
  const practiceId = await club.addPractice({ program: 'youth', capacity: 1 });
  await member.call('book', { practiceId, athleteId: await club.addChild(member) });
  return { practiceId, athleteId: await club.addChild(member, { name: 'Leo Lund' }) };
}

export default {
  joinWaitlist: {
    allowed: ['member'],
    refused: { lapsed: 'membershipInactive' },
    arrange: arrangeFullPractice,
  },
  leaveWaitlist: {
    allowed: OWNER,
    async arrange(club, member) {
      const key = await arrangeFullPractice(club, member);
      await member.call('joinWaitlist', key);
      return key;
    },
  },
  listWaitlist: {
    allowed: COACHES,
    arrange: async (club) => ({ practiceId: await club.addPractice() }),
  },
} satisfies AccessRows;
