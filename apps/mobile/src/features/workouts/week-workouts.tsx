import { useNavigation, useRoute } from '@react-navigation/native';
import { ATHLETE_KIND_BY_PROGRAM } from '@runclub/domain/practice';
import Activity from 'lucide-react-native/icons/activity';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useIsInitialRender } from '../../ui/use-is-initial-render';
import { AthleteSwitcher, useAthleteSelection } from '../athletes/athlete-switcher';
import { AthleteWorkout } from './athlete-workout';
import { useWeekParam, WeekSwitcher } from './week-switcher';
import { WorkoutDay } from './workout-day';
import { ZonePaces } from './zone-paces';

/** Enough to fill a phone's screen. */
const INITIAL_WORKOUT_COUNT = 2;

export function WeekWorkouts(): ReactNode {
  const navigation = useNavigation();
  const { permissions } = useAccount();
  const week = useWeekParam(useRoute().params);
  const selection = useAthleteSelection();
  const { athlete } = selection;
  const query = useBackendQuery('listWeekWorkouts', { weekStart: week.weekStart });
  const workouts = query.data?.workouts.filter(
    ({ program }) => !program || ATHLETE_KIND_BY_PROGRAM[program] === athlete?.kind,
  );
  const shownWorkouts = useIsInitialRender() ? workouts?.slice(0, INITIAL_WORKOUT_COUNT) : workouts;

  function openLibrary(): void {
    navigation.navigate('Tabs', { screen: 'Training', params: { view: 'library' } });
  }

  return (
    <Screen
      query={query}
      skeletonHeights={[280, 280]}
      header={
        <>
          <AthleteSwitcher selection={selection} />
          {athlete && <ZonePaces athlete={athlete} />}
          <WeekSwitcher {...week} />
        </>
      }
    >
      {permissions.coach && (
        <Button
          label="Plan the week"
          icon={Pencil}
          onPress={() => navigation.navigate('WorkoutPlanner', { week: week.weekStart })}
        />
      )}
      {workouts?.length === 0 && (
        <EmptyState
          icon={Activity}
          message="No workouts for this week yet."
          action={{ label: 'Browse the library', onPress: openLibrary }}
        />
      )}
      {shownWorkouts?.map((workout) => (
        <Column key={workout.id} gap="sm">
          <WorkoutDay date={workout.date} />
          <AthleteWorkout workout={workout} athlete={athlete} />
        </Column>
      ))}
    </Screen>
  );
}
