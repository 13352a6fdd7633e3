import type { StaticScreenProps } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { useBackendQuery } from '../../backend/use-backend-query';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { AdultBooking } from '../bookings/adult-booking';
import { PracticeChatLink } from '../chat/practice-chat-link';
import { MyGroup } from '../groups/my-group';
import { PersonalWorkout } from '../workouts/personal-workout';
import { CoachActions } from './coach-actions';
import { PracticeFacts } from './practice-facts';

export function PracticeScreen({ route }: StaticScreenProps<{ practiceId: string }>): ReactNode {
  const { practiceId } = route.params;
  const { permissions } = useAccount();
  const query = useBackendQuery('getPractice', { practiceId });
  const detail = query.data;

  // The schedule's copy shows at once, and offline also for a practice that was never opened.
  const schedule = useBackendQuery('schedule', {}, { enabled: false });
  const summary = detail ?? schedule.data?.practices.find(({ id }) => id === practiceId);
  const dataUpdatedAt = detail ? query.dataUpdatedAt : schedule.dataUpdatedAt;
  const isBookable = summary?.program === 'adult' && !summary.cancelled;

  return (
    <Screen
      query={{ ...query, data: summary, dataUpdatedAt }}
      skeletonHeights={[56, 156, 64]}
      footer={isBookable && detail && <AdultBooking practice={detail} />}
    >
      {summary && (
        <>
          <PracticeFacts practice={summary} />
          <ListCard>
            <ListRow icon={MapPin} title={summary.locationText} />
          </ListCard>
        </>
      )}
      {detail?.description ? <Text selectable>{detail.description}</Text> : null}
      {detail && <MyGroup practice={detail} />}
      {detail && <PracticeChatLink practice={detail} />}
      {detail && permissions.coach && <CoachActions practice={detail} />}
      {detail?.workout && (
        <Section title="Workout">
          <PersonalWorkout workout={detail.workout} program={detail.program} />
        </Section>
      )}
    </Screen>
  );
}
