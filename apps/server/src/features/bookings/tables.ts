import type { BookingStatus } from '@runclub/domain/booking';
import type { Generated, GeneratedAlways } from 'kysely';

/** `none` is a walk-in, who never reserved a spot. */
type Reservation = 'held' | 'released' | 'practiceCancelled' | 'none';

export interface BookingTables {
  bookings: {
    practice_id: string;
    athlete_id: string;
    reservation: Reservation;
    attended: Generated<boolean>;
    /** The tap time of the mark that set `attended`. */
    marked_at: Date | null;
    /** Whether the practice's no-show deadline has passed. */
    is_overdue: Generated<boolean>;
    status: GeneratedAlways<BookingStatus>;
    booked_by: string | null;
    trial_membership_id: string | null;
    created_at: Date;
  };
}
