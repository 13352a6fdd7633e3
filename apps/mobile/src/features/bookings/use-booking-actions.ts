import { ApiError } from '@runclub/contract/errors';
import type { BookingOption, PracticeSummary } from '@runclub/contract/features/practices';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useClubClock } from '../../backend/use-club-clock';
import { useDialog } from '../../ui/dialog';
import { getFirstName } from '../practices/practice-text';
import { describeWaitlistTerms } from '../waitlist/waitlist-text';

export interface BookingProps {
  practice: PracticeSummary;
  option: BookingOption;
}

interface BookingActions {
  /** Offers the waitlist if the practice turns out to be full. */
  bookSpot: () => void;
  confirmCancellation: () => Promise<void>;
  confirmLeavingWaitlist: () => Promise<void>;
  isBooking: boolean;
  isCancelling: boolean;
  isChangingWaitlist: boolean;
}

/** What the user can do for one athlete at one practice, with the confirmations and toasts. */
export function useBookingActions({ practice, option }: BookingProps): BookingActions {
  const dialog = useDialog();
  const clock = useClubClock();
  const childName = practice.program === 'youth' ? getFirstName(option.name) : null;
  const key = { practiceId: practice.id, athleteId: option.athleteId };

  const booking = useBackendMutation('book', {
    successMessage: childName ? `${childName} is booked` : 'You’re booked',
  });
  const cancellation = useBackendMutation('cancel', { successMessage: 'Booking cancelled' });
  const joining = useBackendMutation('joinWaitlist', { successMessage: 'Joined the waitlist' });
  const leaving = useBackendMutation('leaveWaitlist', { successMessage: 'Left the waitlist' });

  async function offerWaitlist(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: childName ? `Put ${childName} on the waitlist?` : 'Join the waitlist?',
      message: describeWaitlistTerms(practice, option, clock.getNow()),
      confirmLabel: 'Join waitlist',
      variant: 'primary',
    });
    if (isConfirmed) joining.mutate(key);
  }

  function handleBookingError(error: Error): void {
    const isFull = error instanceof ApiError && error.code === 'practiceFull';
    if (isFull && option.waitlistPosition === null) void offerWaitlist();
  }

  return {
    bookSpot: () => booking.mutate(key, { onError: handleBookingError }),
    async confirmCancellation() {
      const isConfirmed = await dialog.confirm({
        title: childName ? `Give up ${childName}’s spot?` : 'Give up your spot?',
        confirmLabel: 'Cancel booking',
        dismissLabel: childName ? 'Keep the spot' : 'Keep my spot',
      });
      if (isConfirmed) cancellation.mutate(key);
    },
    async confirmLeavingWaitlist() {
      const isConfirmed = await dialog.confirm({
        title: 'Leave the waitlist?',
        message: 'Joining again starts at the back of the line.',
        confirmLabel: 'Leave waitlist',
        dismissLabel: 'Keep waiting',
      });
      if (isConfirmed) leaving.mutate(key);
    },
    isBooking: booking.isPending,
    isCancelling: cancellation.isPending,
    isChangingWaitlist: joining.isPending || leaving.isPending,
  };
}
