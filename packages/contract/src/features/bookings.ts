import { BOOKING_REFUSAL_CODES } from '@runclub/domain/booking';
import { object } from 'yup';
import { type FeatureContract, NO_OUTPUT } from '../define';
import { id } from '../fields';

const bookingKey = object({ practiceId: id(), athleteId: id() });

export const bookingsContract = {
  book: {
    access: 'book',
    input: bookingKey,
    output: NO_OUTPUT,
    refusals: BOOKING_REFUSAL_CODES,
  },
  cancel: {
    access: 'account',
    input: bookingKey,
    output: NO_OUTPUT,
    refusals: ['practiceStarted', 'alreadyCheckedIn'],
  },
} as const satisfies FeatureContract;
