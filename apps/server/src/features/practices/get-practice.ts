import type { Input, Output } from '@runclub/contract';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { CallerContext } from '../../context';
import { NotFound } from '../../http/refusal';
import { listBookingOptions } from '../bookings/booking-options';
import { selectWaitlistCount } from '../waitlist/store';
import { selectWorkouts } from '../workouts/store';
import { selectPracticeSummaries } from './store';

export async function getPractice(
  context: CallerContext,
  { practiceId }: Input<'getPractice'>,
): Promise<Output<'getPractice'>> {
  const { db, caller } = context;
  const practice = await selectPracticeSummaries(db)
    .select((eb) => [
      'description',
      'revision',
      selectWaitlistCount(practiceId).as('waitlistCount'),
      jsonObjectFrom(
        selectWorkouts(db).where('workouts.id', '=', sql.ref<string>('practices.workout_id')),
      ).as('workout'),
      eb
        .exists(
          eb
            .selectFrom('practices as later')
            .select('later.id')
            .whereRef('later.series_id', '=', 'practices.series_id')
            .whereRef('later.date', '>', 'practices.date')
            .where('later.cancelled_at', 'is', null),
        )
        .$castTo<boolean>()
        .as('hasFollowing'),
    ])
    .where('id', '=', practiceId)
    .executeTakeFirst();
  if (!practice) throw new NotFound('practice');

  return {
    ...practice,
    workout: caller.permissions.train ? practice.workout : null,
    options: await listBookingOptions(context, practice),
  };
}
