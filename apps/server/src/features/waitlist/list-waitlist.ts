import type { Input, Output } from '@runclub/contract';
import { decidePromotion } from '@runclub/domain/waitlist';
import type { Context } from '../../context';
import { NotFound } from '../../http/refusal';
import { listWaitlistCandidates } from './store';

export async function listWaitlist(
  { db }: Context,
  { practiceId }: Input<'listWaitlist'>,
): Promise<Output<'listWaitlist'>> {
  const practice = await db
    .selectFrom('practices')
    .select(['program', 'date'])
    .where('id', '=', practiceId)
    .executeTakeFirstOrThrow(() => new NotFound('practice'));
  const queue = await listWaitlistCandidates(db, practiceId);
  return {
    entries: queue.map((candidate) => ({
      athleteId: candidate.athleteId,
      name: candidate.name,
      isEligible: decidePromotion(practice, candidate) !== null,
    })),
  };
}
