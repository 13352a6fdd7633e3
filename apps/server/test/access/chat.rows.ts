import { addOpenThread } from '../support/community';
import { type AccessRows, COACHES, CURRENT_MEMBERS } from './access-row';

export default {
  listThreads: { allowed: CURRENT_MEMBERS, arrange: () => ({}) },
  getThread: {
    allowed: CURRENT_MEMBERS,
    arrange: async (club) => ({ practiceId: await club.addPractice() }),
  },
  messages: {
    allowed: ['member', 'suspended', ...COACHES],
    arrange: async (club, member) => ({ practiceId: await addOpenThread(club, [member]) }),
  },
  sendMessage: {
    allowed: ['member', ...COACHES],
    arrange: async (club, member) => ({
      practiceId: await addOpenThread(club, [member]),
      text: 'Hello',
    }),
  },
} satisfies AccessRows;
