import type { Announcement, Notice, NoticeSettings } from '@runclub/contract/features/notices';
import { createId, type MemoryFunctions, type Store } from './store';

export function createNoticeFunctions(store: Store): MemoryFunctions {
  const settings: NoticeSettings = { isEnabled: true, mutedKinds: [] };
  const notices: Notice[] = [
    {
      id: createId(800),
      kind: 'reminder',
      title: 'Practice coming up',
      body: 'Tue 6:00 PM Track night at Riverside Stadium',
      path: `/practices/${store.practices[0].id}`,
      count: 1,
      createdAt: store.now,
      isRead: false,
    },
  ];
  let announcements: Announcement[] = [];

  return {
    listNotices: () => ({ notices }),
    getUnreadNotices: () => ({
      unreadCount: notices.filter((notice) => !notice.isRead).length,
      banner: null,
    }),
    markNoticesRead({ noticeIds }) {
      for (const notice of notices) notice.isRead ||= noticeIds.includes(notice.id);
    },
    getNoticeSettings: () => settings,
    updateNoticeSetting({ kind, isEnabled }) {
      if (!kind) settings.isEnabled = isEnabled;
      else if (isEnabled)
        settings.mutedKinds = settings.mutedKinds.filter((muted) => muted !== kind);
      else settings.mutedKinds.push(kind);
    },
    setPushToken: jest.fn(),
    listAnnouncements: () => ({ announcements }),
    createAnnouncement({ text, practiceId }) {
      const id = createId(810 + announcements.length);
      announcements.unshift({
        id,
        text,
        authorName: store.account.displayName,
        createdAt: store.now,
        practice: store.practices.find((practice) => practice.id === practiceId) ?? null,
      });
      return { id };
    },
    deleteAnnouncement({ id }) {
      announcements = announcements.filter((announcement) => announcement.id !== id);
    },
  };
}
