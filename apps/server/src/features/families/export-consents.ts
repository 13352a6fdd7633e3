import type { ExportedFile } from '@runclub/contract/exported-file';
import type { Context } from '../../context';
import { createCsvFile } from '../../csv';

const HEADER = [
  'Athlete',
  'Birth date',
  'Guardian',
  'Guardian email',
  'Version',
  'Accepted at',
  'Withdrawn at',
  'Consent text',
];

export async function exportConsents({ db, today }: Context): Promise<ExportedFile> {
  const consents = await db
    .selectFrom('consents')
    .innerJoin('athletes', 'athletes.id', 'consents.athlete_id')

    .innerJoin('members', 'members.id', 'consents.guardian_id')
    .innerJoin('consent_texts', 'consent_texts.version', 'consents.text_version')
    .select([
      'athletes.name',
      'athletes.birth_date',
      'members.name as guardian_name',
      'members.email',
      'consents.text_version',
      'consents.accepted_at',
      'consents.withdrawn_at',
      'consent_texts.body',
    ])
    .orderBy('athletes.name')
    .orderBy('consents.accepted_at')
    .orderBy('consents.text_version')
    .execute();

  const rows = consents.map((consent) => [
    consent.name,
    consent.birth_date,
    consent.guardian_name,
    consent.email,
    consent.text_version,
    consent.accepted_at.toISOString(),
    consent.withdrawn_at?.toISOString() ?? null,
    consent.body,
  ]);
  return createCsvFile(`consent-records-${today}.csv`, HEADER, rows);
}
