import type { Output } from '@runclub/contract';
import { sql } from 'kysely';
import { convertToClubTime } from '../../club-time';
import type { Context } from '../../context';

/** The current version first. */
export async function listConsentTexts({
  db,
  settings,
}: Context): Promise<Output<'listConsentTexts'>> {
  const rows = await db
    .selectFrom('consent_texts')
    .select([
      'version',
      'body',
      'created_at',
      sql<number>`(
        select count(distinct athlete_id)
        from consents join athletes on athletes.id = consents.athlete_id
        where text_version = consent_texts.version and withdrawn_at is null and athletes.active
      )`.as('childCount'),
    ])
    .orderBy('version', 'desc')
    .execute();
  return {
    texts: rows.map(({ version, body, childCount, created_at }) => ({
      version: String(version),
      body,
      childCount,
      publishedOn: convertToClubTime(created_at, settings.timeZone).date,
    })),
  };
}
