import type { RefusalReason } from '@runclub/domain/refusal-reason';
import { checkFailureRate } from '@runclub/domain/sign-in';
import { subHours } from 'date-fns/subHours';
import { type PublicContext, runInTransaction } from '../../context';
import { acquireAdvisoryLock } from '../../db/advisory-lock';
import type { Database } from '../../db/database';
import { Refusal } from '../../http/refusal';
import { computeKeyedHash } from '../../keyed-hash';
import type { Settings } from '../../settings';

export type AttemptOutcome<Value> = { value: Value } | { failure: RefusalReason };

/** The rate limits count events after this instant. */
export function getRateLimitCutoff(now: Date): Date {
  return subHours(now, 24);
}

/** Bound to the address, so that changing a member's email voids the codes sent to the old one. */
export function hashCode(settings: Settings, email: string, code: string): string {
  return computeKeyedHash(settings, 'sign-in-code', `${email}:${code}`);
}

/** Serializes an address's sign-in attempts, so that parallel guesses are all counted. */
export async function lockMemberByEmail(db: Database, email: string): Promise<string | undefined> {
  const member = await db
    .selectFrom('members')
    .select('id')
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return member?.id;
}

/**
 * Runs `attempt` under the network's failure limit. A failure is returned by `attempt`, not thrown,
 * so that the transaction that counts it commits.
 */
export async function runSignInAttempt<Value>(
  context: PublicContext,
  attempt: (transaction: PublicContext) => Promise<AttemptOutcome<Value>>,
): Promise<Value> {
  const outcome = await runInTransaction(context, async (transaction) => {
    const { db, network, now } = transaction;
    await acquireAdvisoryLock(db, `sign-in:${network}`);
    const failures = await db
      .selectFrom('sign_in_failures')
      .select('created_at')
      .where('network', '=', network)
      .where('created_at', '>', getRateLimitCutoff(now))
      .execute();
    const rateRefusal = checkFailureRate(
      failures.map((failure) => failure.created_at),
      now,
    );
    if (rateRefusal) throw new Refusal(rateRefusal);

    const result = await attempt(transaction);
    if ('failure' in result) {
      await db.insertInto('sign_in_failures').values({ network, created_at: now }).execute();
    }
    return result;
  });
  if ('failure' in outcome) throw new Refusal(outcome.failure);
  return outcome.value;
}
