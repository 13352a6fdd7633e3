import {
  type NavigationProp,
  type RouteProp,
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { Roster } from '@runclub/contract/features/attendance';
import type { PracticeSummary } from '@runclub/contract/features/practices';
import { findCurrentPractice, isBeforeNoShowDeadline } from '@runclub/domain/attendance';
import type { CalendarDate } from '@runclub/domain/calendar';
import { formatRelativeDay } from '@runclub/domain/date-format';
import { useQueryClient } from '@tanstack/react-query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactNode, useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useClubClock, useToday } from '../../backend/use-club-clock';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { CheckInList } from './check-in-list';
import { PracticePicker } from './practice-picker';

/** The chosen practice is part of the Coach tab's address, so that it survives a reload. */
type CoachParams = { Coach: { practiceId?: string } | undefined };

/** When the coach last returned to this screen, so that the default practice never changes mid-tap. */
function useFocusTime(): Date {
  const { getNow } = useClubClock();
  const [focusTime, setFocusTime] = useState(getNow);
  useFocusEffect(
    useCallback(() => {
      setFocusTime(getNow());
      // A screen keeps its focus while the app is in the background.
      const subscription = AppState.addEventListener('change', () => setFocusTime(getNow()));
      return () => subscription.remove();
    }, [getNow]),
  );
  return focusTime;
}

/** The schedule drops a practice at midnight, so one that runs later is found by its stored roster. */
function useOvernightPractices(today: CalendarDate): PracticeSummary[] {
  const { getNow } = useClubClock();
  return useQueryClient()
    .getQueriesData<Roster>({ queryKey: ['roster'] })
    .flatMap(([, roster]) => roster?.practice ?? [])
    .filter((practice) => practice.date < today && isBeforeNoShowDeadline(practice, getNow()));
}

function NoPracticeToday({
  nextPractice,
}: {
  nextPractice: PracticeSummary | undefined;
}): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <>
      <EmptyState
        icon={CalendarDays}
        message="No practice today."
        action={{ label: 'New practice', onPress: () => navigation.navigate('NewPractice') }}
      />
      <ListCard>
        {nextPractice && (
          <ListRow
            icon={ClipboardCheck}
            title={`Next: ${nextPractice.title}`}
            subtitle={`${formatRelativeDay(nextPractice.date, today)} ${nextPractice.time}`}
            onPress={() => navigation.navigate('Session', { practiceId: nextPractice.id })}
          />
        )}
        <ListRow
          icon={RotateCcwClock}
          title="Past practices"
          subtitle="Correct who came"
          onPress={() => navigation.navigate('PastPractices')}
        />
      </ListCard>
    </>
  );
}

export function TodaysSession(): ReactNode {
  const navigation = useNavigation<NavigationProp<CoachParams, 'Coach'>>();
  const { params } = useRoute<RouteProp<CoachParams>>();
  const today = useToday();
  const focusTime = useFocusTime();
  const overnightPractices = useOvernightPractices(today);
  const query = useBackendQuery('schedule', {});

  const practices = query.data?.practices ?? [];
  const todaysPractices = [
    ...overnightPractices,
    ...practices.filter(({ date }) => date === today),
  ];
  const selected =
    todaysPractices.find(({ id }) => id === params?.practiceId) ??
    findCurrentPractice(todaysPractices, focusTime);

  if (!selected) {
    const nextPractice = practices.find(({ date, cancelled }) => date > today && !cancelled);
    return (
      <Screen query={query}>{query.data && <NoPracticeToday nextPractice={nextPractice} />}</Screen>
    );
  }
  return (
    <CheckInList
      key={selected.id}
      practiceId={selected.id}
      picker={
        <PracticePicker
          practices={todaysPractices}
          selected={selected}
          onChange={(practiceId) => navigation.setParams({ practiceId })}
        />
      }
    />
  );
}
