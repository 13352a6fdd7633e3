import type { CalendarDate } from '@runclub/domain/calendar';
import { coversAdult, getInitialStatus, type Plan } from '@runclub/domain/membership';
import { normalizeSearchText } from '@runclub/domain/text';
import { sql } from 'kysely';
import type { Context } from '../../context';

export interface NewMember {
  email: string;
  name: string;
  /** Null puts the address on the roster without a membership. */
  plan: Plan | null;
  renewsOn?: CalendarDate | null;
}

/**
 * Adds people to the roster in one statement, skipping addresses that are on it, and returns those
 * added. An adult gets an athlete profile at once, so that a coach can check them in before the
 * claim. A `youth` row gets none, because its name may be the child's.
 */
export async function enrollMembers(
  { db, now }: Context,
  members: NewMember[],
): Promise<{ id: string; email: string }[]> {
  const entries = members.map(({ email, name, plan, renewsOn }) => ({
    email,
    name,
    search_name: normalizeSearchText(name),
    plan,
    renews_on: plan === 'trial' ? null : renewsOn,
    status: plan && getInitialStatus(plan),
    is_athlete: plan !== null && coversAdult(plan),
  }));
  const { rows } = await sql<{ id: string; email: string }>`
    with entries as (
      select email, name, search_name, plan, renews_on, status, is_athlete
      from json_to_recordset(${JSON.stringify(entries)})
        as entry (email text, name text, search_name text, plan text, renews_on date, status text,
          is_athlete boolean)
    ),
    added as (
      insert into members (email, name, search_name, created_at)
      select email, name, search_name, ${now} from entries
      on conflict (email) do nothing
      returning id, email
    ),
    added_memberships as (
      insert into memberships (member_id, plan, status, renews_on)
      select id, plan, status, renews_on from added join entries using (email)
      where plan is not null
    ),
    added_athletes as (
      insert into athletes (kind, member_id, name)
      select 'self', id, name from added join entries using (email)
      where is_athlete
    )
    select id, email from added`.execute(db);
  return rows;
}
