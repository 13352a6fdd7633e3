import type { Athlete } from '@runclub/contract/features/accounts';
import type { BookingOption, ScheduledPractice } from '@runclub/contract/features/practices';
import { ATHLETE_KIND_BY_PROGRAM } from '@runclub/domain/practice';

/** The options that the schedule implies, for use until the server's verdicts have loaded. */
export function inferBookingOptions(
  practice: ScheduledPractice,
  athletes: Athlete[],
): BookingOption[] {
  return athletes
    .filter(({ kind }) => kind === ATHLETE_KIND_BY_PROGRAM[practice.program])
    .map(({ id, name }) => {
      const isBooked = practice.bookedAthleteIds.includes(id);
      return {
        athleteId: id,
        name,
        status: isBooked ? 'booked' : null,
        action: isBooked ? 'cancel' : 'book',
        refusal: null,
        waitlistPosition: null,
        startsTrial: false,
        canBookSeries: false,
      };
    });
}

/** A full practice stays bookable: a spot may have opened, and the attempt leads to the waitlist. */
export function getDisabledReason({ refusal }: BookingOption): string | undefined {
  return refusal?.code === 'practiceFull' ? undefined : refusal?.message;
}
