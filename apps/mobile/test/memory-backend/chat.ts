import type { ThreadSummary } from '@runclub/contract/features/chat';
import { getChatState, getChatWindow, getThreadId } from '@runclub/domain/chat';
import { addContent, listContents } from './content';
import { findPractice } from './practices';
import type { MemoryFunctions, Store } from './store';

export function createChatFunctions(store: Store): MemoryFunctions {
  function buildThread(practiceId: string): ThreadSummary {
    const { title, date, time, cancelled, startsAt, durationMin } = findPractice(store, practiceId);
    const chatWindow = getChatWindow({ startsAt: new Date(startsAt), durationMin });
    return {
      id: getThreadId(practiceId),
      practiceId,
      title,
      date,
      time,
      cancelled,
      state: getChatState(chatWindow, new Date(store.now)),
      opens: { date: '2027-03-07', time },
      unreadCount: 0,
      latestMessage: listContents(store, 'message', practiceId).at(-1) ?? null,
    };
  }

  function listBookedThreads() {
    return store.practices
      .filter((practice) => practice.program === 'adult' && practice.bookedAthleteIds.length > 0)
      .map((practice) => buildThread(practice.id));
  }

  return {
    listThreads: () => ({ threads: listBookedThreads() }),
    getThread: ({ practiceId }) => ({
      thread: listBookedThreads().find((thread) => thread.practiceId === practiceId) ?? null,
    }),
    // The cursor is the number of messages that the client holds.
    messages({ practiceId, cursor }) {
      const messages = listContents(store, 'message', practiceId);
      const isIncremental = Number(cursor) <= messages.length;
      return {
        thread: buildThread(practiceId),
        messages: isIncremental ? messages.slice(Number(cursor)) : messages,
        isIncremental,
        hasEarlier: false,
        cursor: String(messages.length),
      };
    },
    sendMessage: ({ practiceId, text }) =>
      addContent(store, { type: 'message', text, parentId: practiceId }),
  };
}
