import { tzOffset } from '@date-fns/tz';
import type { Output } from '@runclub/contract';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { CallerContext } from '../../context';
import { selectAthletes, selectConsentVersion } from '../athletes/store';
import { selectClub } from '../club/store';

export async function getAccount(context: CallerContext): Promise<Output<'me'>> {
  const { db, caller, now, settings } = context;
  const account = await db
    .selectFrom('users')
    .innerJoin('members', 'members.id', 'users.id')
    .select([
      'users.id',
      'members.email',
      'members.role',
      'users.display_name as displayName',
      'users.has_chosen_name as hasChosenName',
      'users.pace_unit as paceUnit',
      'users.suspension_reason as suspensionReason',
      jsonObjectFrom(
        db
          .selectFrom('memberships')
          .select(['id', 'plan', 'status', 'renews_on as renewsOn'])
          .where('member_id', '=', caller.id),
      ).as('membership'),
      jsonArrayFrom(selectAthletes(db, caller.athleteIds)).as('athletes'),
      jsonObjectFrom(selectClub(db)).$notNull().as('club'),
      selectConsentVersion().as('consentVersion'),
    ])
    .where('users.id', '=', caller.id)
    .executeTakeFirstOrThrow();

  return {
    ...account,
    permissions: caller.permissions,
    consentVersion: String(account.consentVersion),
    club: { ...account.club, timeZone: settings.timeZone },
    clock: { now: now.toISOString(), utcOffsetMin: tzOffset(settings.timeZone, now) },
  };
}
