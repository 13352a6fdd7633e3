import type { StaticScreenProps } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { EmptyState } from '../../ui/empty-state';
import { ListScreen } from '../../ui/list-screen';
import { AttendedPracticeRow } from './attended-practice-row';

export function AttendedPracticesScreen({
  route,
}: StaticScreenProps<{ athleteId: string }>): ReactNode {
  const query = useBackendQuery('listAttendedPractices', { athleteId: route.params.athleteId });
  const practices = query.data?.practices;
  return (
    <ListScreen
      query={query}
      items={practices ?? []}
      getKey={(practice) => practice.id}
      renderRow={(practice) => <AttendedPracticeRow practice={practice} />}
    >
      {practices?.length === 0 && (
        <EmptyState icon={CalendarCheck} message="No practices attended yet." />
      )}
    </ListScreen>
  );
}
