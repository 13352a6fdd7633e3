import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import type { RefusalReason } from './refusal-reason';

const OPEN_HOURS_BEFORE_START = 48;
const LOCK_HOURS_AFTER_END = 24;

export type ChatState = 'upcoming' | 'open' | 'readOnly';

export interface ChatWindow {
  opensAt: Date;
  locksAt: Date;
}

export function getThreadId(practiceId: string): string {
  return `practice_${practiceId}`;
}

/** Counts elapsed hours, so a daylight saving change shifts the wall-clock times. */
export function getChatWindow(practice: { startsAt: Date; durationMin: number }): ChatWindow {
  const endsAt = addMinutes(practice.startsAt, practice.durationMin);
  return {
    opensAt: subHours(practice.startsAt, OPEN_HOURS_BEFORE_START),
    locksAt: addHours(endsAt, LOCK_HOURS_AFTER_END),
  };
}

export function getChatState({ opensAt, locksAt }: ChatWindow, now: Date): ChatState {
  if (now < opensAt) return 'upcoming';
  return now < locksAt ? 'open' : 'readOnly';
}

export function checkSending(state: ChatState): RefusalReason | null {
  if (state === 'upcoming') {
    const message = `This chat opens ${OPEN_HOURS_BEFORE_START} hours before the practice`;
    return { code: 'chatNotOpen', message };
  }
  return state === 'readOnly' ? { code: 'chatReadOnly', message: 'This chat is read-only' } : null;
}
