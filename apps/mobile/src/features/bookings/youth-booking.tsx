import { useNavigation } from '@react-navigation/native';
import type { BookingOption, PracticeSummary } from '@runclub/contract/features/practices';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { getFirstName } from '../practices/practice-text';
import { formatWaitlistPosition } from '../waitlist/waitlist-text';
import { getDisabledReason } from './booking-options';
import { RemedyButton } from './remedy-button';
import { type BookingProps, useBookingActions } from './use-booking-actions';

function describeOption(option: BookingOption): string {
  const { status, waitlistPosition } = option;
  if (status === 'attended') return 'Checked in';
  if (status === 'noShow') return 'Wasn’t checked in';
  const facts = [
    status === 'booked' && 'Booked',
    waitlistPosition !== null && formatWaitlistPosition(waitlistPosition),
    getDisabledReason(option),
  ];
  return facts.filter(Boolean).join(' · ') || 'Not booked';
}

function ChildToggle({ practice, option }: BookingProps): ReactNode {
  const actions = useBookingActions({ practice, option });
  return (
    <>
      <SwitchRow
        title={option.name}
        subtitle={describeOption(option)}
        leading={<Avatar name={option.name} />}
        isOn={option.action === 'cancel' ? !actions.isCancelling : actions.isBooking}
        disabled={getDisabledReason(option) !== undefined}
        onChange={(isOn) => (isOn ? actions.bookSpot() : void actions.confirmCancellation())}
      />
      {option.waitlistPosition !== null && (
        <Button
          label={`Take ${getFirstName(option.name)} off the waitlist`}
          variant="plain"
          onPress={actions.confirmLeavingWaitlist}
          isBusy={actions.isChangingWaitlist}
        />
      )}
    </>
  );
}

interface YouthBookingProps {
  practice: PracticeSummary;
  options: BookingOption[];
}

/** A toggle for each of the user's children. */
export function YouthBooking({ practice, options }: YouthBookingProps): ReactNode {
  const navigation = useNavigation();
  if (options.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon={UsersRound}
          title="Add your child to book"
          subtitle="Youth athletes are added in Family"
          onPress={() => navigation.navigate('Family')}
        />
      </ListCard>
    );
  }
  return (
    <Section title="Who’s going?">
      <ListCard>
        {options.map((option) => (
          <ChildToggle key={option.athleteId} practice={practice} option={option} />
        ))}
      </ListCard>
      <RemedyButton options={options} />
    </Section>
  );
}
