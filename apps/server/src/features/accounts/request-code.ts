import { randomInt } from 'node:crypto';
import type { Input } from '@runclub/contract';
import { checkCodeRequestRate, CODE_LENGTH, CODE_LIFETIME_MIN } from '@runclub/domain/sign-in';
import { addMinutes } from 'date-fns/addMinutes';
import type { PublicContext } from '../../context';
import { Refusal } from '../../http/refusal';
import { type Mail, UndeliverableMailError } from '../../ports';
import { getClub } from '../club/get-club';
import {
  type AttemptOutcome,
  getRateLimitCutoff,
  hashCode,
  lockMemberByEmail,
  runSignInAttempt,
} from './sign-in-attempts';

const NOT_ON_ROSTER = {
  code: 'notOnRoster',
  message:
    "This email isn't on the club list — use the email you gave the club or contact a coach.",
};
const UNDELIVERABLE = {
  code: 'undeliverable',
  message: 'Mail to this address was refused. Ask the club to check it.',
};
const MAIL_UNAVAILABLE = {
  code: 'unavailable',
  message: 'We couldn’t send your code. Try again in a moment.',
};

/** The outcome's value is the id of the stored code. */
async function storeCode(
  { db, network, now, settings }: PublicContext,
  email: string,
  code: string,
): Promise<AttemptOutcome<string>> {
  const memberId = await lockMemberByEmail(db, email);
  if (!memberId) return { failure: NOT_ON_ROSTER };

  const requests = await db
    .selectFrom('sign_in_codes')
    .select(['created_at as createdAt', 'network'])
    .where('member_id', '=', memberId)
    .where('created_at', '>', getRateLimitCutoff(now))
    .execute();
  const rateRefusal = checkCodeRequestRate(requests, network, now);
  if (rateRefusal) throw new Refusal(rateRefusal);

  const stored = await db
    .insertInto('sign_in_codes')
    .values({
      member_id: memberId,
      code_hash: hashCode(settings, email, code),
      network,
      created_at: now,
      expires_at: addMinutes(now, CODE_LIFETIME_MIN),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { value: stored.id };
}

function composeCodeMail(to: string, code: string, clubName: string): Mail {
  return {
    to,
    subject: `${code} is your ${clubName} code`,
    text:
      `Your sign-in code is ${code}\n\n` +
      `It works once, for ${CODE_LIFETIME_MIN} minutes. ` +
      `If you didn’t ask ${clubName} for a code, you can ignore this email.\n`,
  };
}

export async function requestCode(
  context: PublicContext,
  { email }: Input<'requestCode'>,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const codeId = await runSignInAttempt(context, (transaction) =>
    storeCode(transaction, email, code),
  );
  const club = await getClub(context);

  // Sent directly, because a queued job would have to store the code unhashed.
  try {
    await context.ports.mailer.send(composeCodeMail(email, code, club.name));
  } catch (error) {
    context.log.error({ err: error }, 'Sending a sign-in code failed');
    if (error instanceof UndeliverableMailError) throw new Refusal(UNDELIVERABLE);
    // A mail outage must not use up the address's rate limit.
    await context.db.deleteFrom('sign_in_codes').where('id', '=', codeId).execute();
    throw new Refusal(MAIL_UNAVAILABLE);
  }
}
