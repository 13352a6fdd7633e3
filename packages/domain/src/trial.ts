import { addDays, type CalendarDate } from './calendar';
import { formatDate } from './date-format';
import type { RefusalReason } from './refusal-reason';

const TRIAL_DAY_COUNT = 7;

export const TRIAL_REFUSAL_CODES = ['trialEnded', 'trialConflict', 'trialDailyLimit'] as const;
type TrialRefusal = RefusalReason<(typeof TRIAL_REFUSAL_CODES)[number]>;

/** A booking that counts against one trial membership. */
export interface TrialBooking {
  athleteId: string;
  date: CalendarDate;
}

function getLastTrialDate(firstDate: CalendarDate): CalendarDate {
  return addDays(firstDate, TRIAL_DAY_COUNT - 1);
}

/** The last date of the trial week, or null while no booking has started the week. */
export function getTrialEnd(bookings: TrialBooking[]): CalendarDate | null {
  const [firstDate] = bookings.map((booking) => booking.date).sort();
  return firstDate ? getLastTrialDate(firstDate) : null;
}

export function checkTrial(bookings: TrialBooking[], requested: TrialBooking): TrialRefusal | null {
  const trialEnd = getTrialEnd(bookings);
  if (trialEnd && requested.date > trialEnd) {
    return { code: 'trialEnded', message: `Your trial week ends on ${formatDate(trialEnd)}` };
  }

  // An earlier booking moves the week, which must still contain the existing bookings.
  const movedEnd = getLastTrialDate(requested.date);
  const excludedDates = bookings.map((booking) => booking.date).filter((date) => date > movedEnd);
  if (excludedDates.length > 0) {
    const dateList = [...new Set(excludedDates)].sort().map(formatDate).join(' and ');
    return {
      code: 'trialConflict',
      message: `This would start your trial week earlier. Cancel your booking on ${dateList} first.`,
    };
  }

  const hasBookingOnDate = bookings.some(
    ({ athleteId, date }) => athleteId === requested.athleteId && date === requested.date,
  );
  return hasBookingOnDate
    ? { code: 'trialDailyLimit', message: 'Your trial covers one practice a day' }
    : null;
}
