import type { CallerContext, Context } from '../../context';
import { Refusal } from '../../http/refusal';
import { selectConsentVersion } from '../athletes/store';

/** Records the caller's consent, unless it stands already. `shownVersion` must be the current one. */
export async function recordConsent(
  { db, caller, now }: CallerContext,
  athleteId: string,
  shownVersion: string,
): Promise<void> {
  const { version, isRecorded } = await db
    .selectNoFrom((eb) => [
      selectConsentVersion().as('version'),
      eb
        .exists(
          eb
            .selectFrom('consents')
            .select('id')
            .where('athlete_id', '=', athleteId)
            .where('guardian_id', '=', caller.id)
            .where('text_version', '=', selectConsentVersion())
            .where('withdrawn_at', 'is', null),
        )
        .as('isRecorded'),
    ])
    .executeTakeFirstOrThrow();
  if (shownVersion !== String(version)) {
    const message = 'The club has changed its consent text. Read it and tick the box again.';
    throw new Refusal({ code: 'consentOutdated', message });
  }
  if (isRecorded) return;

  await db
    .insertInto('consents')
    .values({
      athlete_id: athleteId,
      guardian_id: caller.id,
      text_version: version,
      accepted_at: now,
    })
    .execute();
}

/** The rows stay, as the club's record of when the consent held. */
export async function markConsentsWithdrawn(
  { db, now }: Context,
  athleteId: string,
  guardianId: string,
): Promise<void> {
  await db
    .updateTable('consents')
    .set({ withdrawn_at: now })
    .where('athlete_id', '=', athleteId)
    .where('guardian_id', '=', guardianId)
    .where('withdrawn_at', 'is', null)
    .execute();
}
