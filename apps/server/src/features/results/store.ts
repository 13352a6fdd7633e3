import type { RaceTime } from '@runclub/domain/paces';
import { convertToPaceTime } from '@runclub/domain/race-time';
import { type DatedRaceTime, isNewRecord, type ResultSource } from '@runclub/domain/records';
import { type RawBuilder, sql } from 'kysely';
import type { Caller, CallerContext } from '../../context';
import type { Database } from '../../db/database';
import { matchAny } from '../../db/expressions';
import { NotFound } from '../../http/refusal';
import { canSeeAthlete } from '../athletes/ownership';

export interface AthleteTime extends RaceTime {
  athleteId: string;
}

type AthleteResult = AthleteTime & DatedRaceTime;

export function getResultSource(caller: Caller, athleteId: string): ResultSource {
  return caller.athleteIds.includes(athleteId) ? 'self' : 'coach';
}

/** Locks by id, so that two coaches who save the same athletes cannot deadlock. */
export async function lockActiveAthletes(db: Database, athleteIds: string[]): Promise<void> {
  const athletes = await db
    .selectFrom('athletes')
    .select('id')
    .where('id', '=', matchAny(athleteIds))
    .where('active', '=', true)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (athletes.length < athleteIds.length) throw new NotFound('athlete');
}

async function findResultId(
  db: Database,
  { athleteId, distance, timeSec, date }: AthleteResult,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('results')
    .select('id')
    .where((eb) => eb.and({ athlete_id: athleteId, distance, time_sec: timeSec, date }))
    .executeTakeFirst();
  return row?.id;
}

/** Idempotent: a retry, or a second person's entry of the same race, returns the stored result. */
export async function recordResult(
  { db, caller }: CallerContext,
  result: AthleteResult,
): Promise<{ id: string; isNewRecord: boolean }> {
  const { athleteId, distance, timeSec, date } = result;
  await lockActiveAthletes(db, [athleteId]);
  const existingId = await findResultId(db, result);
  if (existingId) return { id: existingId, isNewRecord: false };

  const source = getResultSource(caller, athleteId);
  const { id, previousBestSec } = await db
    .insertInto('results')
    .values({ athlete_id: athleteId, distance, time_sec: timeSec, date, source })
    .returning((eb) => [
      'id',
      // The subquery's snapshot does not include the inserted row.
      eb
        .selectFrom('results as other')
        .select(({ fn }) => fn.min('other.time_sec').as('timeSec'))
        .where('other.athlete_id', '=', athleteId)
        .where('other.distance', '=', distance)
        .as('previousBestSec'),
    ])
    .executeTakeFirstOrThrow();
  return { id, isNewRecord: isNewRecord(timeSec, previousBestSec) };
}

/** Returns the id of the result's athlete, if the caller may see that athlete. */
export async function loadResultAthleteId(
  { db, caller }: CallerContext,
  resultId: string,
): Promise<string> {
  const athlete = await db
    .selectFrom('results')
    .innerJoin('athletes', 'athletes.id', 'results.athlete_id')
    .select(['athletes.id', 'athletes.active'])
    .where('results.id', '=', resultId)
    .executeTakeFirst();
  if (!athlete || !canSeeAthlete(caller, athlete)) throw new NotFound('result');
  return athlete.id;
}

/** Sets each athlete's paces from the given time, or from its 5K equivalent if it is too short. */
export async function savePaceTimes(db: Database, times: AthleteTime[]): Promise<void> {
  const entries = times.map((time) => ({ ...time, ...convertToPaceTime(time) }));
  await sql`
    update athletes set race_distance = entry.distance, race_time_sec = entry."timeSec"
    from json_to_recordset(${JSON.stringify(entries)})
      as entry ("athleteId" uuid, distance text, "timeSec" integer)
    where athletes.id = entry."athleteId"`.execute(db);
}

/** The athlete's lowest time at the same distance before the `results` row in scope. */
export function selectPreviousBest(): RawBuilder<number | null> {
  return sql`(
    select min(earlier.time_sec) from results as earlier
    where earlier.athlete_id = results.athlete_id and earlier.distance = results.distance
      and (earlier.date, earlier.sequence_number) < (results.date, results.sequence_number))`;
}
