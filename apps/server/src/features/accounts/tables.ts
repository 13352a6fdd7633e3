import type { CalendarDate } from '@runclub/domain/calendar';
import type { MembershipStatus, Plan } from '@runclub/domain/membership';
import type { PaceUnit } from '@runclub/domain/paces';
import type { Role } from '@runclub/domain/permissions';
import type { Generated, JSONColumnType } from 'kysely';

export interface AccountTables {
  members: {
    id: Generated<string>;
    email: string;
    name: string;
    /** `normalizeSearchText(name)` */
    search_name: string;
    role: Generated<Role>;
    created_at: Date;
  };
  memberships: {
    id: Generated<string>;
    member_id: string;
    plan: Plan;
    status: MembershipStatus;
    renews_on: CalendarDate | null;
  };
  users: {
    id: string;
    display_name: string;
    has_chosen_name: Generated<boolean>;
    pace_unit: Generated<PaceUnit>;
    suspension_reason: string | null;
    created_at: Date;
  };
  sessions: {
    id: Generated<string>;
    user_id: string;
    last_used_at: Date;
  };
  completed_requests: {
    session_id: string;
    function_name: string;
    request_id: string;
    output: JSONColumnType<object>;
    created_at: Date;
  };
  sign_in_codes: {
    id: Generated<string>;
    member_id: string;
    code_hash: string;
    network: string;
    wrong_guess_count: Generated<number>;
    is_void: Generated<boolean>;
    created_at: Date;
    expires_at: Date;
  };
  sign_in_failures: {
    network: string;
    created_at: Date;
  };
}
