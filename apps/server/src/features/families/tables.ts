import type { Generated } from 'kysely';

export interface FamilyTables {
  guardianships: {
    given_phone: string | null;
  };
  guardian_invitations: {
    id: Generated<string>;
    athlete_id: string;
    proposed_by: string;
    name: string;
    email: string;
    invitee_id: string | null;
    created_at: Date;
  };
}
