import type { Input } from '@runclub/contract';
import type { CalendarDate } from '@runclub/domain/calendar';
import { checkResult } from '@runclub/domain/race-time';
import { sql } from 'kysely';
import { type Context, runInTransaction } from '../../context';
import { matchAny } from '../../db/expressions';
import { InvalidInput, NotFound, Refusal } from '../../http/refusal';
import { type AthleteTime, lockActiveAthletes, savePaceTimes } from './store';

/** The validated times of `entries`, without those that remove a result. */
function parseTimes({ entries, distance, updatePaces }: Input<'saveTimeTrial'>): AthleteTime[] {
  if (new Set(entries.map((entry) => entry.athleteId)).size < entries.length) {
    throw new InvalidInput({ entries: 'Enter one time for each athlete' });
  }
  return entries.flatMap(({ athleteId, timeSec }, index) => {
    if (timeSec === null) return [];
    const message = checkResult({ distance, timeSec, updatePaces });
    if (message) throw new InvalidInput({ [`entries[${index}].timeSec`]: message });
    return { athleteId, distance, timeSec };
  });
}

async function loadRaceDate({ db, today }: Context, practiceId: string): Promise<CalendarDate> {
  const practice = await db
    .selectFrom('practices')
    .select('date')
    .where('id', '=', practiceId)
    .executeTakeFirst();
  if (!practice) throw new NotFound('practice');
  if (practice.date > today) {
    const message = 'Times can be entered from the day of the practice';
    throw new Refusal({ code: 'practiceInFuture', message });
  }
  return practice.date;
}

/** Idempotent: an athlete has one result for each practice, and saving again corrects it. */
export async function saveTimeTrial(
  context: Context,
  input: Input<'saveTimeTrial'>,
): Promise<void> {
  const { practiceId, entries } = input;
  const times = parseTimes(input);
  const athleteIds = entries.map((entry) => entry.athleteId);
  const clearedIds = entries.flatMap((entry) => (entry.timeSec === null ? entry.athleteId : []));
  const date = await loadRaceDate(context, practiceId);

  await runInTransaction(context, async ({ db }) => {
    await lockActiveAthletes(db, athleteIds);
    await db
      .deleteFrom('results')
      .where('practice_id', '=', practiceId)
      .where('athlete_id', '=', matchAny(clearedIds))
      .execute();
    await sql`
      insert into results (practice_id, athlete_id, distance, time_sec, date, source)
      select ${practiceId}, "athleteId", distance, "timeSec", ${date}, 'coach'
      from json_to_recordset(${JSON.stringify(times)})
        as entry ("athleteId" uuid, distance text, "timeSec" integer)
      on conflict (practice_id, athlete_id) do update
        set distance = excluded.distance, time_sec = excluded.time_sec, source = excluded.source
    `.execute(db);
    if (input.updatePaces) await savePaceTimes(db, times);
  });
}
