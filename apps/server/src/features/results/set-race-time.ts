import type { Input, Output } from '@runclub/contract';
import type { DatedRaceTime } from '@runclub/domain/records';
import { type CallerContext, runInTransaction } from '../../context';
import type { Database } from '../../db/database';
import { assertActive, loadVisibleAthlete } from '../athletes/ownership';
import { type AthleteTime, insertResult, savePaceTimes } from './store';
import { assertValidDate } from './validation';

async function isRecorded(db: Database, result: AthleteTime & DatedRaceTime): Promise<boolean> {
  const row = await db
    .selectFrom('results')
    .select('id')
    .where('athlete_id', '=', result.athleteId)
    .where('date', '=', result.date)
    .where('distance', '=', result.distance)
    .where('time_sec', '=', result.timeSec)
    .executeTakeFirst();
  return row !== undefined;
}

/** Also records the race as it was run, unless it is an estimate or someone already entered it. */
export async function setRaceTime(
  context: CallerContext,
  { date, ...time }: Input<'setRaceTime'>,
): Promise<Output<'setRaceTime'>> {
  if (date) assertValidDate(date, context.today);

  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    assertActive(await loadVisibleAthlete(transaction, time.athleteId));
    await savePaceTimes(db, [time]);
    if (!date || (await isRecorded(db, { ...time, date }))) return { isNewRecord: false };

    const { isNewRecord } = await insertResult(transaction, { ...time, date });
    return { isNewRecord };
  });
}
