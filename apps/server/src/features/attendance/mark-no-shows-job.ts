import { sql } from 'kysely';
import { runInTransaction } from '../../context';
import { matchAny } from '../../db/expressions';
import type { Job } from '../../jobs/job';
import { selectIsOverdue } from './store';

/** The status is a literal, so that a prepared plan can use the partial index `bookings_unchecked`. */
const HAS_UNCHECKED_BOOKINGS = sql<boolean>`practices.id = any(array(
  select distinct practice_id from bookings where status = 'booked'))`;

export const markNoShowsJob: Job = {
  name: 'markNoShows',
  cron: '* * * * *',
  run: (context) =>
    runInTransaction(context, async ({ db, now }) => {
      const practices = await db
        .selectFrom('practices')
        .select('id')
        .where(HAS_UNCHECKED_BOOKINGS)
        .where(selectIsOverdue(now))
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
      await db
        .updateTable('bookings')
        .set({ is_overdue: true })
        .where('practice_id', '=', matchAny(practices.map(({ id }) => id)))
        .where('status', '=', 'booked')
        .execute();
    }),
};
