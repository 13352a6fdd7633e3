import type { Input } from '@runclub/contract';
import type { MemberDetail } from '@runclub/contract/features/members';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { loadMember } from './store';

export async function getMember(
  context: Context,
  { memberId }: Input<'getMember'>,
): Promise<MemberDetail> {
  const member = await loadMember(context, memberId);
  const children = await context.db
    .selectFrom('guardianships')
    .innerJoin('athletes', 'athletes.id', 'guardianships.athlete_id')
    .select([
      'athletes.id',
      'athletes.name',
      sql<boolean>`exists (
        select from guardianships where athlete_id = athletes.id and guardian_id <> ${memberId}
      )`.as('hasOtherGuardian'),
    ])
    .where('guardianships.guardian_id', '=', memberId)
    .orderBy('athletes.name')
    .execute();
  return { ...member, children };
}
