import type { calendarContract } from '@runclub/contract/features/calendar';
import type { Handlers } from '../../http/handler';
import { getCalendarEvent, getCalendarFeed, resetCalendarFeed } from './links';

export const calendarHandlers: Handlers<typeof calendarContract> = {
  getCalendarFeed,
  resetCalendarFeed,
  getCalendarEvent,
};
