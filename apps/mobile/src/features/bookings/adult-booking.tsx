import type { PracticeDetail } from '@runclub/contract/features/practices';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';

/** The main action of an adult practice. */
export function AdultBooking({ practice }: { practice: PracticeDetail }): ReactNode {
  const dialog = useDialog();
  const booking = useBackendMutation('book', { successMessage: 'You’re booked' });
  const cancellation = useBackendMutation('cancel', { successMessage: 'Booking cancelled' });

  const [option] = practice.options;
  if (!option) return null;
  const { action, refusal, status } = option;
  const key = { practiceId: practice.id, athleteId: option.athleteId };

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Give up your spot?',
      confirmLabel: 'Cancel booking',
      dismissLabel: 'Keep my spot',
    });
    if (isConfirmed) cancellation.mutate(key);
  }

  if (action === 'book') {
    // A full practice stays bookable, because a spot may have opened since the screen loaded.
    const disabledReason = refusal?.code === 'practiceFull' ? undefined : refusal?.message;
    return (
      <Button
        label="Book"
        variant="primary"
        onPress={() => booking.mutate(key)}
        isBusy={booking.isPending}
        disabledReason={disabledReason}
      />
    );
  }
  if (status === 'attended')
    return <Banner tone="success" icon={CircleCheck} message="You’re checked in." />;
  if (status === 'noShow') return <Banner message="You weren’t checked in at this practice." />;
  return (
    <>
      <Banner tone="success" icon={CircleCheck} message="You have a spot." />
      <Button
        label="Cancel booking"
        onPress={confirmCancellation}
        isBusy={cancellation.isPending}
        disabledReason={refusal?.message}
      />
    </>
  );
}
