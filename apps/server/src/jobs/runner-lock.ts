/**
 * graphile-worker leaves the jobs of a killed server locked for four hours. To free them sooner,
 * each runner holds an advisory lock on its id, which PostgreSQL releases with the connection.
 */
import type pg from 'pg';

export async function acquireRunnerLock(lockClient: pg.Client, runnerId: string): Promise<void> {
  // Ends the session of a host that vanished without closing its connections.
  await lockClient.query(`set idle_session_timeout = '1min'`);
  await lockClient.query('select pg_advisory_lock(hashtextextended($1, 0))', [runnerId]);
}

/** Unlocks the jobs of every other runner whose lock is free. Also keeps the session from idling. */
export async function unlockOrphanedJobs(lockClient: pg.Client, runnerId: string): Promise<void> {
  await lockClient.query(
    `select graphile_worker.force_unlock_workers(array_agg(locked_by))
     from graphile_worker.jobs
     where locked_by <> $1 and pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
     having count(*) > 0`,
    [runnerId],
  );
}
