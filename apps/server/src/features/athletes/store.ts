import type { Athlete } from '@runclub/contract/features/accounts';
import type { RaceTime } from '@runclub/domain/paces';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Tables } from '../../db/database';
import { matchAny } from '../../db/expressions';

/** The race time of the `athletes` row in scope. */
export function selectRaceTime(): RawBuilder<RaceTime | null> {
  return sql`case when athletes.race_distance is not null then
    json_build_object('distance', athletes.race_distance, 'timeSec', athletes.race_time_sec) end`;
}

export function selectConsentVersion(): RawBuilder<number> {
  return sql`(select max(version) from consent_texts)`;
}

/** Adults first, then children from the oldest. */
export function selectAthletes(
  db: Database,
  athleteIds: string[],
): SelectQueryBuilder<Tables, 'athletes', Athlete> {
  return db
    .selectFrom('athletes')
    .select([
      'id',
      'kind',
      'name',
      'birth_date as birthDate',
      'emergency_phone as emergencyPhone',
      'active',
      selectRaceTime().as('raceTime'),
    ])
    .where('id', '=', matchAny(athleteIds))
    .orderBy('kind')
    .orderBy('birth_date')
    .orderBy('name');
}
