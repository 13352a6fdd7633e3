import type { Workout } from '@runclub/contract/features/workouts';
import type { Program } from '@runclub/domain/practice';
import type { ReactNode } from 'react';
import { AthleteSwitcher, useAthleteSelection } from '../athletes/athlete-switcher';
import { AthleteWorkout } from './athlete-workout';
import { RaceTimePrompt } from './race-time-prompt';

interface PersonalWorkoutProps {
  workout: Workout;
  /** Defaults to the workout's own. */
  program?: Program;
}

/** One workout at the paces of whichever of the user's athletes is selected. */
export function PersonalWorkout({ workout, program }: PersonalWorkoutProps): ReactNode {
  const selection = useAthleteSelection(program ?? workout.program ?? undefined);
  const { athlete } = selection;
  return (
    <>
      <AthleteSwitcher selection={selection} />
      {athlete && !athlete.raceTime && <RaceTimePrompt athlete={athlete} />}
      <AthleteWorkout workout={workout} athlete={athlete} />
    </>
  );
}
