import { rm } from 'node:fs/promises';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import { runInTransaction } from '../../context';
import type { Job } from '../../jobs/job';
import { getVideoFilePath } from './video-files';

/** A coach has this long after an upload to save the routine. */
const GRACE_PERIOD_HOURS = 24;

/** Removes the uploads that no routine uses. An archived routine keeps its videos. */
export const purgeVideosJob: Job = {
  name: 'purgeVideos',
  cron: '43 3 * * *',
  run: (context) =>
    // If removing a file fails, the rollback keeps its row for the retry.
    runInTransaction(context, async ({ db, settings, now }) => {
      const unusedVideos = await db
        .deleteFrom('videos')
        .where('last_used_at', '<', subHours(now, GRACE_PERIOD_HOURS))
        .where(
          sql<boolean>`not exists (
            select from library_items
            where exercises @> jsonb_build_array(jsonb_build_object('videoId', videos.id)))`,
        )
        .returning('id')
        .execute();
      for (const { id } of unusedVideos) await rm(getVideoFilePath(settings, id), { force: true });
    }),
};
