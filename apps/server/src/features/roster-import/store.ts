import { coversAdult, getInitialStatus } from '@runclub/domain/membership';
import type { ExistingMember } from '@runclub/domain/roster/changes';
import type { RosterRow } from '@runclub/domain/roster/roster';
import { normalizeSearchText } from '@runclub/domain/text';
import { sql } from 'kysely';
import { acquireAdvisoryLock } from '../../db/advisory-lock';
import type { Database } from '../../db/database';
import { matchAny } from '../../db/expressions';
import { selectIsClaimed, selectMembership } from '../members/store';

/** Serializes imports, which would deadlock if they inserted the same addresses in another order. */
export async function lockImports(db: Database): Promise<void> {
  await acquireAdvisoryLock(db, 'roster-import');
}

/** A claim takes the same lock, so nobody claims between the import's read and its write. */
export async function lockUnclaimedMembers(db: Database, rows: RosterRow[]): Promise<void> {
  await db
    .selectFrom('members')
    .select('id')
    .where('email', '=', matchAny(rows.map((row) => row.email)))
    .where((eb) => eb.not(selectIsClaimed()))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function findMembersByEmail(
  db: Database,
  emails: string[],
): Promise<Map<string, ExistingMember & { id: string }>> {
  const members = await db
    .selectFrom('members')
    .select([
      'id',
      'email',
      'name',
      selectIsClaimed().as('isClaimed'),
      selectMembership().as('membership'),
    ])
    .where('email', '=', matchAny(emails))
    .execute();
  return new Map(members.map((member) => [member.email, member]));
}

/**
 * Renames unclaimed members, and gives each adult an athlete profile under that name. A `youth`
 * row's name may be the child's, so an unused profile from an earlier import is deleted.
 */
export async function saveMemberNames(db: Database, rows: RosterRow[]): Promise<void> {
  const entries = rows.map(({ email, name, plan }) => ({
    email,
    name,
    search_name: normalizeSearchText(name),
    is_athlete: coversAdult(plan),
  }));
  await sql`
    with renamed as (
      update members set name = entry.name, search_name = entry.search_name
      from json_to_recordset(${JSON.stringify(entries)})
        as entry (email text, name text, search_name text, is_athlete boolean)
      where members.email = entry.email
      returning members.id, entry.name, entry.is_athlete
    ),
    deleted_athletes as (
      delete from athletes using renamed
      where member_id = renamed.id and not is_athlete
        and not exists (select from bookings where athlete_id = athletes.id)
        and not exists (select from results where athlete_id = athletes.id)
    )
    insert into athletes (kind, member_id, name)
    select 'self', id, name from renamed where is_athlete
    on conflict (member_id) do update set name = excluded.name`.execute(db);
}

/** Skips a membership that has stopped being active since it was read. */
export async function saveMemberships(db: Database, rows: RosterRow[]): Promise<void> {
  const entries = rows.map(({ email, plan, renewsOn }) => ({
    email,
    plan,
    status: getInitialStatus(plan),
    renews_on: renewsOn,
  }));
  await sql`
    insert into memberships (member_id, plan, status, renews_on)
    select members.id, plan, status, renews_on
    from json_to_recordset(${JSON.stringify(entries)})
      as entry (email text, plan text, status text, renews_on date)
    join members using (email)
    on conflict (member_id) do update
    set plan = excluded.plan, status = excluded.status, renews_on = excluded.renews_on,
        revision = memberships.revision + 1
    where memberships.status in ('trial', 'active')`.execute(db);
}
