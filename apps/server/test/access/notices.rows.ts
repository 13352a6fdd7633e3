import { randomUUID } from 'node:crypto';
import { type AccessRows, COACHES, SIGNED_IN } from './access-row';

export default {
  listNotices: { allowed: SIGNED_IN, arrange: () => ({}) },
  getUnreadNotices: { allowed: SIGNED_IN, arrange: () => ({}) },
  markNoticesRead: { allowed: SIGNED_IN, arrange: () => ({ noticeIds: [randomUUID()] }) },
  getNoticeSettings: { allowed: SIGNED_IN, arrange: () => ({}) },
  updateNoticeSetting: { allowed: SIGNED_IN, arrange: () => ({ kind: 'chat', isEnabled: false }) },
  setPushToken: { allowed: SIGNED_IN, arrange: () => ({ token: 'ExponentPushToken[phone]' }) },
  listAnnouncements: { allowed: SIGNED_IN, arrange: () => ({}) },
  createAnnouncement: {
    allowed: COACHES,
    arrange: async (club) => ({ text: 'Bring spikes', practiceId: await club.addPractice() }),
  },
  deleteAnnouncement: {
    allowed: COACHES,
    async arrange(club) {
      const author = await club.addUser({ role: 'coach' });
      return author.call('createAnnouncement', { text: 'Bring spikes' });
    },
  },
} satisfies AccessRows;
