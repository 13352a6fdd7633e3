import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { EmptyState } from '../../ui/empty-state';
import { ScreenFrame } from '../../ui/screen';
import { PracticeList } from './practice-list';

export function LaterPracticesScreen(): ReactNode {
  const navigation = useNavigation();
  const query = useBackendQuery('listLaterPractices', {});
  const practices = query.data?.practices.map((practice) => ({
    ...practice,
    bookedAthleteIds: [],
    isWaitlisted: false,
  }));

  return (
    <ScreenFrame>
      <PracticeList
        query={query}
        practices={practices ?? []}
        empty={
          <EmptyState
            icon={CalendarDays}
            message="Nothing is planned beyond the next four weeks."
            action={{ label: 'New practice', onPress: () => navigation.navigate('NewPractice') }}
          />
        }
      />
    </ScreenFrame>
  );
}
