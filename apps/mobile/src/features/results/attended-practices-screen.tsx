import { type StaticScreenProps } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useBackendPages } from '../../backend/use-backend-pages';
import { EmptyState } from '../../ui/empty-state';
import { ListScreen } from '../../ui/list-screen';
import { AttendedPracticeRow } from './attended-practice-row';

export function AttendedPracticesScreen({
  route,
}: StaticScreenProps<{ athleteId: string }>): ReactNode {
  const { athleteId } = route.params;
  const { query, loadNextPage } = useBackendPages('listAttendedPractices', { athleteId });
  const practices = query.data?.pages.flatMap((page) => page.practices);

  return (
    <ListScreen
      query={query}
      items={practices ?? []}
      onEndReached={loadNextPage}
      getKey={(practice) => practice.id}
      renderRow={(practice) => <AttendedPracticeRow practice={practice} />}
    >
      {practices?.length === 0 && (
        <EmptyState icon={CalendarCheck} message="No practices attended yet." />
      )}
    </ListScreen>
  );
}
