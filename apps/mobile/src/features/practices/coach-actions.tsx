import { useNavigation } from '@react-navigation/native';
import type { PracticeDetail } from '@runclub/contract/features/practices';
import Activity from 'lucide-react-native/icons/activity';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { ListCard } from '../../ui/card';
import { useDialog } from '../../ui/dialog';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

const CANCEL_ONE = { value: 'one', label: 'Cancel this practice', variant: 'danger' } as const;
const CANCEL_FOLLOWING = {
  value: 'following',
  label: 'Cancel this and the following',
  variant: 'danger',
} as const;

export function CoachActions({ practice }: { practice: PracticeDetail }): ReactNode {
  const navigation = useNavigation();
  const dialog = useDialog();
  const cancellation = useBackendMutation('cancelPractice', {
    successMessage: 'Practice cancelled',
  });
  const practiceId = practice.id;

  async function confirmCancellation(): Promise<void> {
    const scope = await dialog.choose({
      title: `Cancel ${practice.title}?`,
      message: 'All bookings are cancelled, and those who booked are told. This can’t be undone.',
      choices: practice.hasFollowing ? [CANCEL_ONE, CANCEL_FOLLOWING] : [CANCEL_ONE],
      dismissLabel: 'Keep it',
    });
    if (scope) cancellation.mutate({ practiceId, scope });
  }

  return (
    <Section title="Coaching">
      <ListCard>
        <ListRow
          icon={ClipboardCheck}
          title="Roster and check-in"
          onPress={() => navigation.navigate('Session', { practiceId })}
        />
        {practice.waitlistCount > 0 && (
          <ListRow
            icon={Hourglass}
            title="Waitlist"
            subtitle={`${practice.waitlistCount} waiting`}
            onPress={() => navigation.navigate('Waitlist', { practiceId })}
          />
        )}
        <ListRow
          icon={Megaphone}
          title="Announce to those booked"
          onPress={() => navigation.navigate('NewAnnouncement', { practiceId })}
        />
        <ListRow
          icon={Activity}
          title="Choose workout"
          subtitle={practice.workout?.title}
          onPress={() => navigation.navigate('PracticeWorkout', { practiceId })}
        />
        {!practice.cancelled && (
          <ListRow
            icon={Pencil}
            title="Edit practice"
            onPress={() => navigation.navigate('EditPractice', { practiceId })}
          />
        )}
        {!practice.cancelled && (
          <ListRow
            icon={CalendarX}
            title="Cancel practice"
            titleColor="danger"
            trailing={null}
            onPress={confirmCancellation}
          />
        )}
      </ListCard>
    </Section>
  );
}
