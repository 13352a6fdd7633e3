import type { Generated } from 'kysely';

export interface ClubTables {
  club: {
    is_singleton: Generated<boolean>;
    name: string;
    contact_email: string | null;
  };
}
