import type { Input, Output } from '@runclub/contract';
import type { Workout } from '@runclub/contract/features/workouts';
import { getFiveKEquivalent } from '@runclub/domain/paces';
import { normalizeSearchText } from '@runclub/domain/text';
import type { CallerContext } from '../../context';
import { NotFound } from '../../http/refusal';
import { assertOwnAthlete } from '../athletes/ownership';
import { selectRaceTime } from '../athletes/store';
import { encodeFitWorkout } from './fit-workout';
import { selectWorkouts } from './store';

/** `2027-03-09-hill-repeats.fit`, in ASCII for a watch's file system. */
function getFileName({ title, date, weekStart }: Workout): string {
  const words = normalizeSearchText(title).match(/[a-z0-9]+/g) ?? [];
  return `${[date ?? weekStart, ...words].join('-')}.fit`;
}

export async function exportWorkout(
  { db, caller, now }: CallerContext,
  { workoutId, athleteId }: Input<'exportWorkout'>,
): Promise<Output<'exportWorkout'>> {
  assertOwnAthlete(caller, athleteId);
  const workout = await selectWorkouts(db)
    .innerJoin('athletes', (join) => join.on('athletes.id', '=', athleteId))
    .select(selectRaceTime().as('raceTime'))
    .where('workouts.id', '=', workoutId)
    .executeTakeFirst();
  if (!workout) throw new NotFound('workout');

  const fiveKSec = workout.raceTime && getFiveKEquivalent(workout.raceTime);
  return {
    name: getFileName(workout),
    mimeType: 'application/vnd.ant.fit',
    encoding: 'base64',
    content: Buffer.from(encodeFitWorkout(workout, fiveKSec, now)).toString('base64'),
  };
}
