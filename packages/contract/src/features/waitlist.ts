import { WAITLIST_REFUSAL_CODES } from '@runclub/domain/waitlist';
import { object } from 'yup';
import { declareOutput, type FeatureContract, NO_OUTPUT } from '../define';
import { id } from '../fields';
import { bookingKey } from './bookings';

export interface WaitlistEntry {
  athleteId: string;
  name: string;
  /** False if a spot that opened now would skip this athlete. */
  isEligible: boolean;
}

export const waitlistContract = {
  /** `position` counts from 1. */
  joinWaitlist: {
    access: 'book',
    input: bookingKey,
    output: declareOutput<{ position: number }>(),
    refusals: WAITLIST_REFUSAL_CODES,
  },
  leaveWaitlist: {
    access: 'account',
    input: bookingKey,
    output: NO_OUTPUT,
  },
  /** In the order of joining. */
  listWaitlist: {
    access: 'coach',
    input: object({ practiceId: id() }),
    output: declareOutput<{ entries: WaitlistEntry[] }>(),
  },
} as const satisfies FeatureContract;
