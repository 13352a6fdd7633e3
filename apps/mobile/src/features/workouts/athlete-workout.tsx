import type { Athlete } from '@runclub/contract/features/accounts';
import type { Workout } from '@runclub/contract/features/workouts';
import { memo, type ReactNode } from 'react';
import { SendToWatchButton } from './send-to-watch-button';
import { WorkoutCard } from './workout-card';

interface AthleteWorkoutProps {
  workout: Workout;
  /** Undefined if nobody in the family would run it. */
  athlete: Athlete | undefined;
}

export const AthleteWorkout = memo(function AthleteWorkout({
  workout,
  athlete,
}: AthleteWorkoutProps): ReactNode {
  return (
    <WorkoutCard workout={workout} raceTime={athlete?.raceTime ?? null}>
      {athlete && <SendToWatchButton workoutId={workout.id} athleteId={athlete.id} />}
    </WorkoutCard>
  );
});
