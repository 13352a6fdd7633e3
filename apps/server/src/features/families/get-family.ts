import type { Family, ReceivedInvitation } from '@runclub/contract/features/families';
import { getConsentStatus } from '@runclub/domain/family';
import { type NotNull, type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { convertToClubTime } from '../../club-time';
import type { CallerContext } from '../../context';
import { formatInstant } from '../../db/expressions';
import { selectInvitationStatus } from './invitations';

interface ChildRow extends Omit<Family['children'][number], 'consent'> {
  active: boolean;
  consent: { version: string; acceptedAt: string };
}

function selectChildren({ db, caller }: CallerContext): RawBuilder<ChildRow[]> {
  const children = db
    .selectFrom('guardianships')
    .innerJoin('athletes', 'athletes.id', 'guardianships.athlete_id')
    .select((eb) => [
      'athletes.id',
      'athletes.name',
      'athletes.active',
      'athletes.birth_date as birthDate',
      'athletes.emergency_phone as emergencyPhone',
      'guardianships.is_primary as isPrimary',
      jsonObjectFrom(
        eb
          .selectFrom('consents')
          .select([
            sql<string>`text_version::text`.as('version'),
            formatInstant('accepted_at').as('acceptedAt'),
          ])
          .whereRef('consents.athlete_id', '=', 'athletes.id')
          .where('consents.guardian_id', '=', caller.id)
          .orderBy('text_version', 'desc')
          .orderBy('accepted_at', 'desc')
          .limit(1),
      )
        .$notNull()
        .as('consent'),
      eb
        .selectFrom('guardianships as other')
        .innerJoin('users', 'users.id', 'other.guardian_id')
        .select('users.display_name')
        .whereRef('other.athlete_id', '=', 'athletes.id')
        .where('other.guardian_id', '<>', caller.id)
        .as('otherGuardianName'),
      jsonObjectFrom(
        eb
          .selectFrom('guardian_invitations as invitation')
          .select(['invitation.name', 'invitation.email', selectInvitationStatus().as('status')])
          .whereRef('invitation.athlete_id', '=', 'athletes.id'),
      ).as('invitation'),
    ])
    .where('guardianships.guardian_id', '=', caller.id)
    .orderBy('athletes.birth_date')
    .orderBy('athletes.name')
    .$narrowType<{ birthDate: NotNull; emergencyPhone: NotNull }>();
  return jsonArrayFrom(children);
}

function selectReceivedInvitations({
  db,
  caller,
}: CallerContext): RawBuilder<ReceivedInvitation[]> {
  return jsonArrayFrom(
    db
      .selectFrom('guardian_invitations as invitation')
      .innerJoin('athletes', 'athletes.id', 'invitation.athlete_id')
      .innerJoin('users', 'users.id', 'invitation.proposed_by')
      .select([
        'invitation.id',
        'athletes.name as childName',
        'users.display_name as firstGuardianName',
      ])
      .where('invitation.invitee_id', '=', caller.id)
      .orderBy('athletes.name'),
  );
}

export async function getFamily(context: CallerContext): Promise<Family> {
  const { children, invitations, ...consentText } = await context.db
    .selectFrom('consent_texts')
    .select([
      sql<string>`version::text`.as('version'),
      'body',
      selectChildren(context).as('children'),
      selectReceivedInvitations(context).as('invitations'),
    ])
    .orderBy('consent_texts.version', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();

  return {
    children: children.map(({ active, consent, ...child }) => ({
      ...child,
      consent: {
        status: getConsentStatus({
          isAthleteActive: active,
          acceptedVersion: consent.version,
          currentVersion: consentText.version,
        }),
        version: consent.version,
        acceptedOn: convertToClubTime(new Date(consent.acceptedAt), context.settings.timeZone).date,
      },
    })),
    invitations,
    consentText,
  };
}
