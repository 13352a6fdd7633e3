import { addOpenThread, addPost } from '../support/community';
import type { TestClub } from '../support/test-club';
import { type AccessRows, COACHES, OWNER, SIGNED_IN } from './access-row';

async function arrangeUserKey(club: TestClub) {
  return { userId: (await club.addUser()).id };
}

export default {
  deleteContent: { allowed: OWNER, arrange: (_club, member) => addPost(member) },
  report: {
    allowed: ['member', 'suspended', ...COACHES],
    async arrange(club, member) {
      const author = await club.addUser();
      const practiceId = await addOpenThread(club, [member, author]);
      const { id } = await author.call('sendMessage', { practiceId, text: 'Hello' });
      return { targetType: 'message', targetId: id, reason: 'Spam' };
    },
  },
  block: { allowed: SIGNED_IN, arrange: arrangeUserKey },
  unblock: { allowed: SIGNED_IN, arrange: arrangeUserKey },
  listBlockedUsers: { allowed: SIGNED_IN, arrange: () => ({}) },
  getModerationQueue: { allowed: COACHES, arrange: () => ({}) },
  listHiddenContent: { allowed: COACHES, arrange: () => ({}) },
  reviewContent: {
    allowed: COACHES,
    arrange: async (_club, member) => ({ ...(await addPost(member)), decision: 'hide' }),
  },
  suspendUser: {
    allowed: COACHES,
    arrange: async (club) => ({ ...(await arrangeUserKey(club)), reason: 'Spam' }),
  },
  liftSuspension: { allowed: COACHES, arrange: (_club, member) => ({ userId: member.id }) },
  listSuspensions: { allowed: COACHES, arrange: () => ({}) },
} satisfies AccessRows;
