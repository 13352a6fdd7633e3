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
  /** Jobs with a lower number run first. The default is 0. */
  priority?: number;
  /** While a job with this key is waiting, enqueueing again keeps that job's start time. */
  key?: string;
}

/** Queues one job for each payload. Inside a transaction, only if the transaction commits. */
export async function enqueueJobs<Payload>(
  db: Database,
  job: Job<Payload>,
  payloads: Payload[],
  { delaySec = 0, priority = 0, key }: EnqueueOptions = {},
): Promise<void> {
  const entries = payloads.map((payload) => ({
    payload: payload ?? {},
    flags: job.getMemberId && [job.getMemberId(payload)],
  }));
  // A job_spec is (identifier, payload, queue_name, run_at, max_attempts, job_key, priority, flags).
  await sql`
    select from graphile_worker.add_jobs(
      array(
        select row(
          ${job.name}::text, entry.payload, null, now() + make_interval(secs := ${delaySec}), null,
          ${key ?? null}::text, ${priority}::smallint, entry.flags
        )::graphile_worker.job_spec
        from json_to_recordset(${JSON.stringify(entries)}) as entry (payload json, flags text[])
      ),
      job_key_preserve_run_at := true
    )`.execute(db);
}

export function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  options?: EnqueueOptions,
): Promise<void> {
  return enqueueJobs(db, job, [payload], options);
}

export async function removeMemberJobs(db: Database, memberId: string): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where flags ? ${memberId}))`.execute(db);
}
