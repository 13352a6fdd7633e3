import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { AdultBooking } from '../bookings/adult-booking';
import { inferBookingOptions } from '../bookings/booking-options';
import { SeriesBooking } from '../bookings/series-booking';
import { YouthBooking } from '../bookings/youth-booking';
import { PracticeLinks } from '../calendar/practice-links';
import { PracticeChatLink } from '../chat/practice-chat-link';
import { MyGroup } from '../groups/my-group';
import { PracticeAnnouncements } from '../notices/announcements';
import { PersonalWorkout } from '../workouts/personal-workout';
import { CoachActions } from './coach-actions';
import { PracticeFacts } from './practice-facts';

export function PracticeScreen({ route }: StaticScreenProps<{ practiceId: string }>): ReactNode {
  const { practiceId } = route.params;
  const { athletes, permissions } = useAccount();
  const query = useBackendQuery('getPractice', { practiceId });
  const detail = query.data;

  // The schedule's copy shows at once, and offline also for a practice that was never opened.
  const schedule = useBackendQuery('schedule', {}, { enabled: false });
  const scheduled = schedule.data?.practices.find(({ id }) => id === practiceId);
  const practice = detail ?? scheduled;
  if (!practice) return <Screen query={query} skeletonHeights={[56, 156, 64]} />;

  const dataUpdatedAt = detail ? query.dataUpdatedAt : schedule.dataUpdatedAt;
  const options = detail?.options ?? (scheduled ? inferBookingOptions(scheduled, athletes) : []);
  const ownOption = practice.program === 'adult' && !practice.cancelled ? options[0] : undefined;

  return (
    <Screen
      query={{ ...query, data: practice, dataUpdatedAt }}
      footer={ownOption && <AdultBooking practice={practice} option={ownOption} />}
    >
      <PracticeFacts practice={practice} waitlistCount={detail?.waitlistCount ?? 0} />
      {practice.program === 'youth' && !practice.cancelled && (
        <YouthBooking practice={practice} options={options} />
      )}
      <PracticeAnnouncements practiceId={practiceId} />
      {detail?.description ? <Text selectable>{detail.description}</Text> : null}
      {detail && <MyGroup practice={detail} />}
      <PracticeLinks practice={practice} />
      {detail && <PracticeChatLink practice={detail} />}
      {detail && <SeriesBooking practice={detail} />}
      {detail && permissions.coach && <CoachActions practice={detail} />}
      {detail?.workout && (
        <Section title="Workout">
          <PersonalWorkout workout={detail.workout} program={detail.program} />
        </Section>
      )}
    </Screen>
  );
}
