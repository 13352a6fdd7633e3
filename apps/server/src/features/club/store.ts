import type { Club } from '@runclub/contract/features/club';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database';

export function selectClub(
  db: Database,
): SelectQueryBuilder<Tables, 'club', Omit<Club, 'timeZone'>> {
  return db.selectFrom('club').select(['name', 'contact_email as contactEmail']);
}
