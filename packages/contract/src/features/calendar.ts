import { object } from 'yup';
import { declareOutput, type FeatureContract } from '../define';
import { id } from '../fields';

/** The address of an iCalendar file. It is signed, because a calendar app sends no token. */
const CALENDAR_LINK = declareOutput<{ url: string }>();

export const calendarContract = {
  getCalendarFeed: { access: 'account', input: object({}), output: CALENDAR_LINK },
  /** Returns a new address, and disables the previous one. */
  resetCalendarFeed: { access: 'account', input: object({}), output: CALENDAR_LINK },
  getCalendarEvent: {
    access: 'account',
    input: object({ practiceId: id() }),
    output: CALENDAR_LINK,
  },
} as const satisfies FeatureContract;
