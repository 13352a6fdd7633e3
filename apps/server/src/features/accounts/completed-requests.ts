import { subDays } from 'date-fns/subDays';
import { type CallerContext, runInTransaction } from '../../context';
import { acquireAdvisoryLock } from '../../db/advisory-lock';
import type { Job } from '../../jobs/job';

const RETENTION_DAYS = 7;

/** Calls `handle` once for each `requestId` of a session, and answers a repeat with its output. */
export function handleOnce(
  context: CallerContext,
  { functionName, requestId }: { functionName: string; requestId: string },
  handle: (transaction: CallerContext) => Promise<object | undefined>,
): Promise<object> {
  const { sessionId } = context.caller;
  const key = { session_id: sessionId, function_name: functionName, request_id: requestId };

  return runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    // Makes a retry wait for an attempt that is still in flight.
    await acquireAdvisoryLock(db, `request:${sessionId}:${requestId}`);
    const completed = await db
      .selectFrom('completed_requests')
      .select('output')
      .where((eb) => eb.and(key))
      .executeTakeFirst();
    if (completed) return completed.output;

    const output = (await handle(transaction)) ?? {};
    await db
      .insertInto('completed_requests')
      .values({ ...key, output: JSON.stringify(output), created_at: now })
      .execute();
    return output;
  });
}

export const purgeCompletedRequestsJob: Job = {
  name: 'purgeCompletedRequests',
  cron: '57 3 * * *',
  async run({ db, now }) {
    await db
      .deleteFrom('completed_requests')
      .where('created_at', '<', subDays(now, RETENTION_DAYS))
      .execute();
  },
};
