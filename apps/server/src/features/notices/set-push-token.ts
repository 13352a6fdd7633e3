import type { Input } from '@runclub/contract';
import { type CallerContext, runInTransaction } from '../../context';

export async function setPushToken(
  context: CallerContext,
  { token }: Input<'setPushToken'>,
): Promise<void> {
  await runInTransaction(context, async ({ db, caller }) => {
    await db
      .deleteFrom('push_tokens')
      .where('session_id', '=', caller.sessionId)
      .where('token', 'is distinct from', token)
      .execute();
    if (token === null) return;
    // A phone that changes hands keeps its token, which then leaves the previous user's session.
    await db
      .insertInto('push_tokens')
      .values({ token, session_id: caller.sessionId })
      .onConflict((conflict) =>
        conflict.column('token').doUpdateSet({ session_id: caller.sessionId }),
      )
      .execute();
  });
}
