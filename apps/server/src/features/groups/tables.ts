import type { Generated } from 'kysely';

export interface GroupTables {
  practices: {
    groups_replaced_at: Date | null;
  };
  pace_groups: {
    practice_id: string;
    id: string;
    name: string;
    position: number;
    is_removed: Generated<boolean>;
    changed_at: Date;
  };
  group_assignments: {
    practice_id: string;
    athlete_id: string;
    /** Null once the athlete was taken out of their group. */
    group_id: string | null;
    changed_at: Date;
  };
}
