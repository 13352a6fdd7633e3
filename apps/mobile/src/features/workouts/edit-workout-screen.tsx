import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useQuerySnapshot } from '../../backend/use-query-snapshot';
import { Screen } from '../../ui/screen';
import { WorkoutForm } from './workout-form';

export function EditWorkoutScreen({ route }: StaticScreenProps<{ workoutId: string }>): ReactNode {
  const { workoutId } = route.params;
  const source = useQuerySnapshot(useBackendQuery('getWorkout', { workoutId }));
  if (!source.data) return <Screen query={source} />;

  const { revision, title, weekStart, date, steps, practiceIds, program } = source.data;
  return (
    <WorkoutForm
      defaultValues={{ workoutId, revision, title, weekStart, date, steps, practiceIds, program }}
    />
  );
}
