import type { Job } from '../../jobs/job';
import { getSessionCutoff } from './sessions';
import { getRateLimitCutoff } from './sign-in-attempts';

export const purgeSignInsJob: Job = {
  name: 'purgeSignIns',
  cron: '17 * * * *',
  async run({ db, now }) {
    const cutoff = getRateLimitCutoff(now);
    await db.deleteFrom('sign_in_codes').where('created_at', '<', cutoff).execute();
    await db.deleteFrom('sign_in_failures').where('created_at', '<', cutoff).execute();
    await db.deleteFrom('sessions').where('last_used_at', '<', getSessionCutoff(now)).execute();
  },
};
