import type { Workout } from '@runclub/contract/features/workouts';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database';

export function selectWorkouts(db: Database): SelectQueryBuilder<Tables, 'workouts', Workout> {
  return db
    .selectFrom('workouts')
    .select([
      'workouts.id',
      'workouts.title',
      'workouts.week_start as weekStart',
      'workouts.date',
      'workouts.steps',
    ]);
}
