import type { Workout } from '@runclub/contract/features/workouts';
import type { Program } from '@runclub/domain/practice';
import type { ReactNode } from 'react';
import { AthleteSwitcher, useAthleteSelection } from '../athletes/athlete-switcher';
import { WorkoutCard } from './workout-card';

/** One workout at the paces of whichever of the user's athletes is selected. */
export function PersonalWorkout({
  workout,
  program,
}: {
  workout: Workout;
  program?: Program;
}): ReactNode {
  const selection = useAthleteSelection(program);
  return (
    <>
      <AthleteSwitcher selection={selection} />
      <WorkoutCard workout={workout} raceTime={selection.athlete?.raceTime ?? null} />
    </>
  );
}
