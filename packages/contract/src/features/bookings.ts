import { BOOKING_REFUSAL_CODES } from '@runclub/domain/booking';
import type { CalendarDate } from '@runclub/domain/calendar';
import type { RefusalReason } from '@runclub/domain/refusal-reason';
import { object } from 'yup';
import { declareOutput, type FeatureContract, NO_OUTPUT } from '../define';
import { id } from '../fields';

export const bookingKey = object({ practiceId: id(), athleteId: id() });

export interface SeriesBookingResult {
  practiceId: string;
  date: CalendarDate;
  /** Null if the athlete now has a spot. */
  refusal: RefusalReason | null;
}

export const bookingsContract = {
  book: {
    access: 'book',
    input: bookingKey,
    output: NO_OUTPUT,
    refusals: BOOKING_REFUSAL_CODES,
  },
  /** Books each practice of the series that is on the schedule and has not started. */
  bookSeries: {
    access: 'book',
    input: bookingKey,
    output: declareOutput<{ results: SeriesBookingResult[] }>(),
  },
  cancel: {
    access: 'account',
    input: bookingKey,
    output: NO_OUTPUT,
    refusals: ['practiceStarted', 'alreadyCheckedIn'],
  },
} as const satisfies FeatureContract;
