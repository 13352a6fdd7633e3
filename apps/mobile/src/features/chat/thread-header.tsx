import { useNavigation } from '@react-navigation/native';
import type { Thread } from '@runclub/contract/features/chat';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useToday } from '../../backend/use-club-clock';
import { Banner } from '../../ui/banner';
import { formatNearbyDay } from '../content/nearby-day';

/** Names the thread's practice, and leads to it. */
export function ThreadHeader({ thread }: { thread: Thread }): ReactNode {
  const navigation = useNavigation();
  const { practiceId, title, date, time, cancelled } = thread;
  const summary = `${title} · ${formatNearbyDay(date, useToday())} ${time}`;

  return (
    <Banner
      icon={CalendarDays}
      tone={cancelled ? 'danger' : 'muted'}
      message={cancelled ? `Cancelled: ${summary}` : summary}
      action={{
        label: 'Details',
        onPress: () => navigation.navigate('Practice', { practiceId }, { pop: true }),
      }}
    />
  );
}
