import { type AccessRows, SIGNED_IN } from './access-row';

export default {
  getCalendarFeed: { allowed: SIGNED_IN, arrange: () => ({}) },
  resetCalendarFeed: { allowed: SIGNED_IN, arrange: () => ({}) },
  getCalendarEvent: {
    allowed: SIGNED_IN,
    arrange: async (club) => ({ practiceId: await club.addPractice() }),
  },
} satisfies AccessRows;
