import type { ReactNode } from 'react';
import { WeekWorkouts } from '../workouts/week-workouts';

export function TrainingScreen(): ReactNode {
  return <WeekWorkouts />;
}
