import type { Job } from '../../jobs/job';

export const purgeWaitlistsJob: Job = {
  name: 'purgeWaitlists',
  cron: '47 3 * * *',
  async run({ db, today }) {
    await db
      .deleteFrom('waitlist_entries')
      .using('practices')
      .whereRef('practices.id', '=', 'waitlist_entries.practice_id')
      .where('practices.date', '<', today)
      .execute();
  },
};
