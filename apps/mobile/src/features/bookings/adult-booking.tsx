import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { formatWaitlistPosition } from '../waitlist/waitlist-text';
import { getDisabledReason } from './booking-options';
import { RemedyButton } from './remedy-button';
import { type BookingProps, useBookingActions } from './use-booking-actions';

/** The main action of an adult practice. */
export function AdultBooking({ practice, option }: BookingProps): ReactNode {
  const actions = useBookingActions({ practice, option });
  const { status, waitlistPosition } = option;

  if (status === 'attended') {
    return <Banner tone="success" icon={CircleCheck} message="You’re checked in." />;
  }
  if (status === 'noShow') return <Banner message="You weren’t checked in at this practice." />;
  if (status === 'booked') {
    return (
      <>
        <Banner tone="success" icon={CircleCheck} message="You have a spot." />
        <Button
          label="Cancel booking"
          onPress={actions.confirmCancellation}
          isBusy={actions.isCancelling}
          disabledReason={getDisabledReason(option)}
        />
      </>
    );
  }

  const isFull = option.refusal?.code === 'practiceFull';
  const isWaitingForSpot = waitlistPosition !== null && isFull;
  return (
    <>
      {waitlistPosition !== null && (
        <Banner
          tone="warning"
          icon={Hourglass}
          message={formatWaitlistPosition(waitlistPosition)}
          action={{ label: 'Leave', onPress: actions.confirmLeavingWaitlist }}
        />
      )}
      {!isWaitingForSpot && (
        <Button
          label="Book"
          variant="primary"
          onPress={actions.bookSpot}
          isBusy={actions.isBooking || actions.isChangingWaitlist}
          disabledReason={getDisabledReason(option)}
        />
      )}
      {isFull && !isWaitingForSpot && (
        <Text variant="detail" color="muted" align="center">
          If no spot has opened, you can join the waitlist.
        </Text>
      )}
      <RemedyButton options={[option]} />
    </>
  );
}
