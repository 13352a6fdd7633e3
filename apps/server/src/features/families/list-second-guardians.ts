import type { Output } from '@runclub/contract';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import { selectInvitationStatus } from './invitations';

export function listSecondGuardians({ db }: Context): Promise<Output<'listSecondGuardians'>> {
  const children = db
    .selectFrom('athletes')
    .innerJoin('guardianships as first', 'first.athlete_id', 'athletes.id')
    .innerJoin('users as first_guardian', 'first_guardian.id', 'first.guardian_id')
    .select([
      'athletes.id as athleteId',
      'athletes.name as childName',
      'first_guardian.display_name as firstGuardianName',
    ])
    .where('first.is_primary', '=', true)
    .orderBy('athletes.name');
  const invitations = children
    .innerJoin('guardian_invitations as invitation', 'invitation.athlete_id', 'athletes.id')
    .select(['invitation.id', 'invitation.name', 'invitation.email'])
    .select(selectInvitationStatus().as('status'));
  const guardians = children
    .innerJoin('guardianships as second', 'second.athlete_id', 'athletes.id')
    .innerJoin('users', 'users.id', 'second.guardian_id')
    .innerJoin('members', 'members.id', 'second.guardian_id')
    .select(['users.display_name as name', 'members.email'])
    .where('second.is_primary', '=', false);

  return db
    .selectNoFrom([
      jsonArrayFrom(invitations).as('invitations'),
      jsonArrayFrom(guardians).as('guardians'),
    ])
    .executeTakeFirstOrThrow();
}
