import type { Input, Output } from '@runclub/contract';
import { MAX_WRONG_GUESSES } from '@runclub/domain/sign-in';
import type { Context, PublicContext } from '../../context';
import { matchAny } from '../../db/expressions';
import { claimAccount } from './claim-account';
import { createSession } from './sessions';
import {
  type AttemptOutcome,
  hashCode,
  lockMemberByEmail,
  runSignInAttempt,
} from './sign-in-attempts';

const WRONG_CODE = { code: 'wrongCode', message: 'That code isn’t right. Check it and try again.' };
const NO_LIVE_CODE = { code: 'wrongCode', message: 'That code no longer works. Send a new one.' };
const CODES_VOIDED = { code: 'wrongCode', message: 'Too many wrong codes. Send a new one.' };

/** The outcome's value is the new session's token. */
async function redeemCode(
  context: Context,
  { email, code }: Input<'verifyCode'>,
): Promise<AttemptOutcome<string>> {
  const { db, now, settings } = context;
  const memberId = await lockMemberByEmail(db, email);
  if (!memberId) return { failure: NO_LIVE_CODE };

  const liveCodes = await db
    .selectFrom('sign_in_codes')
    .select(['id', 'code_hash', 'wrong_guess_count'])
    .where('member_id', '=', memberId)
    .where('expires_at', '>', now)
    .where('is_void', '=', false)
    .execute();
  if (liveCodes.length === 0) return { failure: NO_LIVE_CODE };

  const codeHash = hashCode(settings, email, code);
  const match = liveCodes.find((liveCode) => liveCode.code_hash === codeHash);
  if (!match) {
    const isLastGuess = liveCodes.some(
      (liveCode) => liveCode.wrong_guess_count + 1 >= MAX_WRONG_GUESSES,
    );
    await db
      .updateTable('sign_in_codes')
      .set((eb) => ({ wrong_guess_count: eb('wrong_guess_count', '+', 1), is_void: isLastGuess }))
      .where('id', '=', matchAny(liveCodes.map((liveCode) => liveCode.id)))
      .execute();
    return { failure: isLastGuess ? CODES_VOIDED : WRONG_CODE };
  }

  await db.updateTable('sign_in_codes').set({ is_void: true }).where('id', '=', match.id).execute();
  await claimAccount(context, memberId);
  return { value: await createSession(context, memberId) };
}

export async function verifyCode(
  context: PublicContext,
  input: Input<'verifyCode'>,
): Promise<Output<'verifyCode'>> {
  const token = await runSignInAttempt(context, (transaction) => redeemCode(transaction, input));
  return { token };
}
