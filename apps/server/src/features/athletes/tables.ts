import type { CalendarDate } from '@runclub/domain/calendar';
import type { Distance } from '@runclub/domain/paces';
import type { AthleteKind } from '@runclub/domain/practice';
import type { Generated } from 'kysely';

export interface AthleteTables {
  athletes: {
    id: Generated<string>;
    kind: AthleteKind;
    member_id: string | null;
    name: string;
    birth_date: CalendarDate | null;
    emergency_phone: string | null;
    race_distance: Distance | null;
    race_time_sec: number | null;
    active: Generated<boolean>;
  };
  guardianships: {
    athlete_id: string;
    guardian_id: string;
    is_primary: boolean;
  };
  consent_texts: {
    version: number;
    body: string;
    created_at: Date;
  };
  consents: {
    id: Generated<string>;
    athlete_id: string;
    guardian_id: string;
    text_version: number;
    accepted_at: Date;
    withdrawn_at: Date | null;
  };
}
