import { subDays } from 'date-fns/subDays';
import type { Job } from '../../jobs/job';

const RETENTION_DAYS = 60;

export const purgeNoticesJob: Job = {
  name: 'purgeNotices',
  cron: '41 3 * * *',
  async run({ db, now }) {
    const cutoff = subDays(now, RETENTION_DAYS);
    await db.deleteFrom('notices').where('created_at', '<', cutoff).execute();
    await db.deleteFrom('announcements').where('created_at', '<', cutoff).execute();
  },
};
