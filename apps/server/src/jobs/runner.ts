import { Logger, parseCronItems, run, type RunnerOptions } from 'graphile-worker';
import { createContext, type Dependencies } from '../context';
import { createPool } from '../db/database';
import { jobs } from '../features/jobs';

const CONCURRENCY = 4;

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

/** Returns a function that stops the runner after the jobs in flight. */
export async function startJobRunner(dependencies: Dependencies): Promise<() => Promise<void>> {
  const cronItems = jobs.flatMap(({ name, cron }) =>
    cron ? [{ task: name, match: cron, options: { jobKey: name } }] : [],
  );
  // One connection more than the workers need, for LISTEN.
  const pgPool = createPool(dependencies.settings.databaseUrl, CONCURRENCY + 1);
  const runner = await run({
    ...createRunnerOptions(dependencies),
    pgPool,
    concurrency: CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
  // Catches up after downtime, without waiting for each job's next scheduled run.
  for (const { task } of cronItems) await runner.addJob(task, {}, { jobKey: task });

  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
