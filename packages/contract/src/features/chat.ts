import type { CalendarDate, WallTime } from '@runclub/domain/calendar';
import type { ChatState } from '@runclub/domain/chat';
import { object } from 'yup';
import { type Content, contentFields } from '../content';
import { declareOutput, type FeatureContract } from '../define';
import { cursor, id, integer } from '../fields';

export interface Thread {
  /** `practice_<practiceId>` */
  id: string;
  practiceId: string;
  title: string;
  date: CalendarDate;
  time: WallTime;
  cancelled: boolean;
  state: ChatState;
  opens: { date: CalendarDate; time: WallTime };
}

export interface ThreadSummary extends Thread {
  unreadCount: number;
  latestMessage: Pick<Content, 'author' | 'text'> | null;
}

export interface MessagePage {
  thread: Thread;
  /** Oldest first. */
  messages: Content[];
  /** True if `messages` follow those that the input's `cursor` covers; false if they replace them. */
  isIncremental: boolean;
  /** Whether `limit` cut off earlier messages. Always false in an incremental page. */
  hasEarlier: boolean;
  cursor: string;
}

export const MESSAGE_PAGE_SIZE = 200;

const CURSOR_PATTERN = /^\d{1,15}(\.\d{1,15}){2}$/;

export const chatContract = {
  /** The caller's threads of recent and coming practices, in the order of their start. */
  listThreads: {
    access: 'readChat',
    input: object({}),
    output: declareOutput<{ threads: ThreadSummary[] }>(),
  },
  /** Null if the practice has no thread or the caller is not one of its members. */
  getThread: {
    access: 'readChat',
    input: object({ practiceId: id() }),
    output: declareOutput<{ thread: ThreadSummary | null }>(),
  },
  /** The latest `limit` messages, or with `cursor` only what is new. Marks them as read. */
  messages: {
    access: 'readChat',
    input: object({
      practiceId: id(),
      cursor: cursor(CURSOR_PATTERN),
      limit: integer(1, 10_000).optional(),
    }),
    output: declareOutput<MessagePage>(),
  },
  sendMessage: {
    access: 'writeChat',
    input: object({ practiceId: id(), ...contentFields }),
    output: declareOutput<{ id: string }>(),
    refusals: ['chatNotOpen', 'chatReadOnly'],
    isDeduplicated: true,
  },
} as const satisfies FeatureContract;
