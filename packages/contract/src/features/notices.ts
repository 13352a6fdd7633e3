import type { CalendarDate, Instant } from '@runclub/domain/calendar';
import { NOTICE_KINDS, type NoticeKind } from '@runclub/domain/notice';
import { array, boolean, object } from 'yup';
import { declareOutput, type FeatureContract, NO_OUTPUT } from '../define';
import { checkedString, choice, id, requestId, text } from '../fields';

export const MAX_LISTED_NOTICES = 100;

const PUSH_TOKEN_PATTERN = /^Expo(nent)?PushToken\[[\w-]{1,200}\]$/;

export interface Notice {
  id: string;
  kind: NoticeKind;
  title: string;
  body: string;
  /** The address of the screen that the notice opens. */
  path: string;
  /** How many notices were gathered into this one. */
  count: number;
  createdAt: Instant;
  isRead: boolean;
}

/** A muted notice is listed, but not pushed, mailed or shown as a banner. */
export interface NoticeSettings {
  isEnabled: boolean;
  mutedKinds: NoticeKind[];
}

/** What a push carries besides its text. */
export interface PushData {
  noticeId: string;
  path: string;
  practiceId?: string;
}

export interface Announcement {
  id: string;
  text: string;
  authorName: string;
  createdAt: Instant;
  /** Null for an announcement to the whole club. */
  practice: { id: string; title: string; date: CalendarDate } | null;
}

export const noticesContract = {
  /** Newest first. */
  listNotices: {
    access: 'account',
    input: object({}),
    output: declareOutput<{ notices: Notice[] }>(),
    offlineDays: 7,
  },
  /** `banner` is the newest unread notice that is neither muted nor expired. */
  getUnreadNotices: {
    access: 'account',
    input: object({}),
    output: declareOutput<{ unreadCount: number; banner: Notice | null }>(),
  },
  markNoticesRead: {
    access: 'account',
    input: object({ noticeIds: array(id()).required().max(MAX_LISTED_NOTICES) }),
    output: NO_OUTPUT,
  },
  getNoticeSettings: {
    access: 'account',
    input: object({}),
    output: declareOutput<NoticeSettings>(),
  },
  /** Without `kind`, sets the main toggle. */
  updateNoticeSetting: {
    access: 'account',
    input: object({ kind: choice(NOTICE_KINDS).optional(), isEnabled: boolean().required() }),
    output: NO_OUTPUT,
  },
  /** Sets the token of the session's device. Null says that push cannot reach the device. */
  setPushToken: {
    access: 'account',
    input: object({
      token: checkedString(
        (token) => PUSH_TOKEN_PATTERN.test(token),
        'This is not an Expo push token',
      ).nullable(),
    }),
    output: NO_OUTPUT,
  },
  listAnnouncements: {
    access: 'account',
    input: object({}),
    output: declareOutput<{ announcements: Announcement[] }>(),
    offlineDays: 7,
  },
  /** With `practiceId`, goes to those booked for that practice instead of the whole club. */
  createAnnouncement: {
    access: 'coach',
    input: object({
      text: text(1000).min(1, 'Write your announcement'),
      practiceId: id().optional(),
      requestId: requestId(),
    }),
    output: declareOutput<{ id: string }>(),
    isDeduplicated: true,
  },
  deleteAnnouncement: {
    access: 'coach',
    input: object({ id: id() }),
    output: NO_OUTPUT,
  },
} as const satisfies FeatureContract;
