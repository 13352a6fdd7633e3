import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useQuerySnapshot } from '../../backend/use-query-snapshot';
import { Screen } from '../../ui/screen';
import { useWeekParam } from './week-switcher';
import { WorkoutForm } from './workout-form';

type NewWorkoutParams = {
  week?: string;
  /** A practice of that week, which gives the workout its date. */
  practiceId?: string;
  /** The workout to duplicate. */
  sourceId?: string;
};

export function NewWorkoutScreen({
  route,
}: StaticScreenProps<NewWorkoutParams | undefined>): ReactNode {
  const { practiceId, sourceId = '' } = route.params ?? {};
  const { weekStart } = useWeekParam(route.params);
  const weekPlan = useQuerySnapshot(useBackendQuery('getWeekPlan', { weekStart }));
  const source = useQuerySnapshot(
    useBackendQuery('getWorkout', { workoutId: sourceId }, { enabled: sourceId !== '' }),
  );

  if (practiceId && !weekPlan.data) return <Screen query={weekPlan} />;
  if (sourceId && !source.data) return <Screen query={source} />;

  const practice = weekPlan.data?.practices.find(({ id }) => id === practiceId);
  return (
    <WorkoutForm
      defaultValues={{
        title: source.data?.title ?? '',
        steps: source.data?.steps ?? [],
        weekStart,
        date: practice?.date ?? null,
        practiceIds: practice ? [practice.id] : [],
        program: source.data?.program ?? null,
      }}
    />
  );
}
