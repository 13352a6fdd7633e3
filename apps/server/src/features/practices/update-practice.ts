import type { Input } from '@runclub/contract';
import { addDays, countDaysBetween } from '@runclub/domain/calendar';
import {
  describeChange,
  getEnd,
  hasEnded,
  hasTimeOrPlaceChanged,
  type NoticePractice,
} from '@runclub/domain/practice-notices';
import { type Context, runInTransaction } from '../../context';
import type { Database } from '../../db/database';
import { matchAny } from '../../db/expressions';
import { InvalidInput, Refusal } from '../../http/refusal';
import { assertRevision } from '../../http/revision';
import type { BookingKey } from '../bookings/store';
import { queueSeriesNotice } from '../notices/practice-notices';
import { fillOpenSpots } from '../waitlist/fill-open-spots';
import { clearWaitlists } from '../waitlist/store';
import { buildPracticeColumns } from './practice-columns';
import { lockSeries } from './series';
import { NOTICE_PRACTICE_COLUMNS } from './store';

type UpdatedPractice = NoticePractice & { previous: NoticePractice };

function listIds(practices: NoticePractice[]): string[] {
  return practices.map((practice) => practice.id);
}

function listBookings(db: Database, practices: NoticePractice[]): Promise<BookingKey[]> {
  return db
    .selectFrom('bookings')
    .select(['practice_id as practiceId', 'athlete_id as athleteId'])
    .where('practice_id', '=', matchAny(listIds(practices)))
    .where('status', '<>', 'cancelled')
    .execute();
}

async function prepareProgramChange(db: Database, practices: NoticePractice[]): Promise<void> {
  if (practices.length === 0) return;
  const bookings = await listBookings(db, practices);
  if (bookings.length > 0) {
    throw new InvalidInput({ program: 'People have booked, so the program can’t change' });
  }
  await clearWaitlists(db, listIds(practices));
}

/** A postponed practice has no no-shows until its new deadline passes. */
async function clearNoShows(db: Database, updated: UpdatedPractice[]): Promise<void> {
  const postponed = updated.filter((practice) => getEnd(practice) > getEnd(practice.previous));
  if (postponed.length === 0) return;
  await db
    .updateTable('bookings')
    .set({ is_overdue: false })
    .where('practice_id', '=', matchAny(listIds(postponed)))
    .where('is_overdue', '=', true)
    .execute();
}

async function notifyOfChanges(transaction: Context, updated: UpdatedPractice[]): Promise<void> {
  const { db, now, today } = transaction;
  const practices = updated
    .filter((practice) => hasTimeOrPlaceChanged(practice.previous, practice))
    // Correcting the record of a past practice affects nobody's plans.
    .filter((practice) => !hasEnded(practice, now) || !hasEnded(practice.previous, now));
  if (practices.length === 0) return;
  await queueSeriesNotice(transaction, {
    kind: 'practiceChange',
    practices,
    audience: await listBookings(db, practices),
    describe: (first, laterCount) => describeChange(first, laterCount, today),
  });
}

export async function updatePractice(
  context: Context,
  { practiceId, scope, revision, ...fields }: Input<'updatePractice'>,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db, settings } = transaction;
    const { selected, practices } = await lockSeries(db, practiceId, scope);
    if (selected.cancelledAt) {
      throw new Refusal({
        code: 'practiceCancelled',
        message: 'A cancelled practice can’t be edited',
      });
    }
    assertRevision(selected.revision, revision);
    await prepareProgramChange(
      db,
      practices.filter(({ program }) => program !== fields.program),
    );

    const shiftDays = countDaysBetween(selected.date, fields.date);
    const updated: UpdatedPractice[] = [];
    for (const previous of practices) {
      const date = addDays(previous.date, shiftDays);
      const practice = await db
        .updateTable('practices')
        .set(buildPracticeColumns({ ...fields, date }, settings.timeZone))
        .set('revision', (eb) => eb('revision', '+', 1))
        .where('id', '=', previous.id)
        .returning(NOTICE_PRACTICE_COLUMNS)
        .executeTakeFirstOrThrow();
      updated.push({ ...practice, previous });
    }
    await clearNoShows(db, updated);
    await notifyOfChanges(transaction, updated);
    await fillOpenSpots(transaction, listIds(practices));
  });
}
