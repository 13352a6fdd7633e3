import type { Generated } from 'kysely';

export interface AttendanceTables {
  bookings: {
    checked_out: Generated<boolean>;
    /** The tap time of the mark that set `checked_out`. */
    check_out_marked_at: Date | null;
  };
  /** Written by triggers. */
  athlete_changes: {
    athlete_id: string;
    transaction_id: string;
    created_at: Date;
  };
}
