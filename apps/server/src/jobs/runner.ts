import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import {
  Logger,
  parseCronItems,
  run,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import type pg from 'pg';
import { createContext, type Dependencies } from '../context';
import { connectClient, createPool } from '../db/connect';
import { jobs } from '../features/jobs';
import { acquireRunnerLock, unlockOrphanedJobs } from './runner-lock';

const CONCURRENCY = 4;
const HEARTBEAT_INTERVAL_MS = 5000;
const RESTART_DELAY_MS = 1000;

const CRON_ITEMS = jobs.flatMap(({ name, cron }) =>
  cron ? [{ task: name, match: cron, options: { jobKey: name } }] : [],
);

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') dependencies.log.warn(message);
    }),
    taskList: Object.fromEntries(
      jobs.map((job) => [
        job.name,
        (payload: unknown) => job.run(createContext(dependencies), payload),
      ]),
    ),
  };
}

/** Resolves early, without an error, when `signal` aborts. */
function sleep(durationMs: number, signal: AbortSignal): Promise<void> {
  return setTimeout(durationMs, undefined, { signal }).catch(() => undefined);
}

/** Runs jobs until `signal` aborts, then waits for those in flight. */
async function runJobs(
  dependencies: Dependencies,
  lockClient: pg.Client,
  signal: AbortSignal,
): Promise<void> {
  const events = new EventEmitter() as WorkerEvents;
  const runnerId = new Promise<string>((resolve) => {
    events.once('pool:create', ({ workerPool }) => resolve(workerPool.id));
  });
  // One connection more than the workers need, for LISTEN.
  const pgPool = createPool(dependencies.settings.databaseUrl, { max: CONCURRENCY + 1 });
  const runner = await run({
    ...createRunnerOptions(dependencies),
    events,
    pgPool,
    concurrency: CONCURRENCY,
    parsedCronItems: parseCronItems(CRON_ITEMS),
    // Without batching, a failure to record a job's outcome is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  // The runner stops by itself after such a failure.
  let isRunning = true;
  events.once('stop', () => (isRunning = false));

  try {
    await acquireRunnerLock(lockClient, await runnerId);
    // Catches up after downtime, without waiting for each job's next scheduled run.
    for (const { task } of CRON_ITEMS) await runner.addJob(task, {}, { jobKey: task });
    while (isRunning && !signal.aborted) {
      await unlockOrphanedJobs(lockClient, await runnerId);
      await sleep(HEARTBEAT_INTERVAL_MS, signal);
    }
  } finally {
    await (isRunning ? runner.stop() : runner.promise);
    await pgPool.end();
  }
}

/** A runner lives no longer than the connection that holds its lock. */
async function runJobsWhileConnected(
  dependencies: Dependencies,
  shutdown: AbortSignal,
): Promise<void> {
  const lockClient = await connectClient(dependencies.settings.databaseUrl);
  const disconnect = new AbortController();
  lockClient.once('end', () => disconnect.abort());
  try {
    await runJobs(dependencies, lockClient, AbortSignal.any([shutdown, disconnect.signal]));
  } finally {
    await lockClient.end();
  }
}

async function superviseRunner(dependencies: Dependencies, shutdown: AbortSignal): Promise<void> {
  while (!shutdown.aborted) {
    await runJobsWhileConnected(dependencies, shutdown).catch((error: unknown) => {
      dependencies.log.warn({ err: error }, 'The job runner failed and will restart');
    });
    await sleep(RESTART_DELAY_MS, shutdown);
  }
}

/** Returns a function that stops the runner after the jobs in flight. */
export function startJobRunner(dependencies: Dependencies): () => Promise<void> {
  const shutdown = new AbortController();
  const supervision = superviseRunner(dependencies, shutdown.signal);
  return () => {
    shutdown.abort();
    return supervision;
  };
}
