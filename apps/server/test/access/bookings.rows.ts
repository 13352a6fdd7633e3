import type { TestClub, TestUser } from '../support/test-club';
import { type AccessRows, OWNER } from './access-row';

async function arrangeBookingKey(club: TestClub, member: TestUser) {
  return {
    practiceId: await club.addPractice({ program: 'youth' }),
    athleteId: await club.addChild(member),
  };
}

export default {
  book: {
    allowed: ['member'],
    refused: { lapsed: 'membershipInactive' },
    arrange: arrangeBookingKey,
  },
  bookSeries: { allowed: ['member', 'lapsed'], arrange: arrangeBookingKey },
  cancel: {
    allowed: OWNER,
    async arrange(club, member) {
      const key = await arrangeBookingKey(club, member);
      await member.call('book', key);
      return key;
    },
  },
} satisfies AccessRows;
