import { type StaticScreenProps, useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { getQueryKey } from '../../backend/query-options';
import { useApi } from '../../backend/session';
import { EmptyState } from '../../ui/empty-state';
import { ListScreen } from '../../ui/list-screen';
import { AttendedPracticeRow } from './attended-practice-row';

export function AttendedPracticesScreen({
  route,
}: StaticScreenProps<{ athleteId: string }>): ReactNode {
  const { athleteId } = route.params;
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: getQueryKey('listAttendedPractices', { athleteId }),
    queryFn: ({ pageParam }) => api.call('listAttendedPractices', { athleteId, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    subscribed: useIsFocused(),
  });
  const practices = query.data?.pages.flatMap((page) => page.practices);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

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
