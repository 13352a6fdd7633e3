import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../db/database';

/** Background work. It can run more than once, and a throw retries it with exponential backoff. */
export interface Job<Payload = void> {
  name: string;
  /** A UTC cron expression. The job must derive its work from the data, to catch up after downtime. */
  cron?: string;
  /** The member whose data the payload holds. Erasing that member removes the job. */
  getMemberId?(payload: Payload): string;
  run(context: Context, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  delaySec?: number;
  /** While a job with this key is waiting, enqueueing again keeps that job's start time. */
  key?: string;
}

/** Inside a transaction, the job is queued only if the transaction commits. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  { delaySec = 0, key }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload ?? {})}::json,
      run_at := now() + make_interval(secs := ${delaySec}),
      flags := ${job.getMemberId ? [job.getMemberId(payload)] : null},
      job_key := ${key ?? null},
      job_key_mode := 'preserve_run_at'
    )`.execute(db);
}

export async function removeMemberJobs(db: Database, memberId: string): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where flags ? ${memberId}))`.execute(db);
}
