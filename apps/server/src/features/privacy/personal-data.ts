/** The queries of the data download, by table. They select nothing about any other adult. */
import type { CallerContext } from '../../context';
import type { Tables } from '../../db/database';
import { collectStrings, matchAny } from '../../db/expressions';

type QueriesByTable = Partial<Record<keyof Tables, { execute(): Promise<object[]> }>>;

function selectAccountData({ db, caller }: CallerContext): QueriesByTable {
  const membership = db.selectFrom('memberships').where('member_id', '=', caller.id);
  return {
    members: db
      .selectFrom('members')
      .select(['email', 'name', 'role', 'created_at'])
      .where('id', '=', caller.id),
    users: db
      .selectFrom('users')
      .select(['display_name', 'pace_unit', 'suspension_reason', 'created_at'])
      .select(['notices_enabled', 'muted_notice_kinds'])
      .where('id', '=', caller.id),
    sessions: db.selectFrom('sessions').select('last_used_at').where('user_id', '=', caller.id),
    sign_in_codes: db
      .selectFrom('sign_in_codes')
      .select(['network', 'created_at'])
      .where('member_id', '=', caller.id),
    memberships: membership.select([
      'plan',
      'status',
      'renews_on',
      'pending_change',
      'method_label',
    ]),
    payments: db
      .selectFrom('payments')
      .select(['kind', 'status', 'plan', 'amount as amount_in_minor_unit', 'currency'])
      .select(['period_start', 'period_end', 'created_at'])
      .where('membership_id', '=', membership.select('id'))
      .where('kind', '<>', 'methodUpdate')
      .orderBy('sequence_number'),
    admin_log: db
      .selectFrom('admin_log')
      .select(['description', 'created_at'])
      .where('member_id', '=', caller.id)
      .orderBy('id'),
  };
}

function selectFamilyData({ db, caller }: CallerContext): QueriesByTable {
  return {
    athletes: db
      .selectFrom('athletes')
      .select(['id', 'kind', 'name', 'birth_date', 'emergency_phone'])
      .select(['race_distance', 'race_time_sec', 'active'])
      .where('id', '=', matchAny(caller.athleteIds)),
    guardianships: db
      .selectFrom('guardianships')
      .select(['athlete_id', 'is_primary', 'given_phone'])
      .where('guardian_id', '=', caller.id),
    guardian_invitations: db
      .selectFrom('guardian_invitations')
      .select(['athlete_id', 'created_at'])
      .where('proposed_by', '=', caller.id),
    consents: db
      .selectFrom('consents')
      .innerJoin('consent_texts', 'version', 'text_version')
      .select(['athlete_id', 'version', 'body', 'accepted_at', 'withdrawn_at'])
      .where('guardian_id', '=', caller.id)
      .orderBy('accepted_at'),
  };
}

function selectTrainingData({ db, caller }: CallerContext): QueriesByTable {
  const athleteIds = matchAny(caller.athleteIds);
  return {
    bookings: db
      .selectFrom('bookings')
      .innerJoin('practices', 'practices.id', 'practice_id')
      .select(['athlete_id', 'title', 'date', 'time', 'status'])
      .where('athlete_id', '=', athleteIds)
      .orderBy('starts_at'),
    waitlist_entries: db
      .selectFrom('waitlist_entries')
      .innerJoin('practices', 'practices.id', 'practice_id')
      .select(['athlete_id', 'title', 'date', 'time'])
      .where('athlete_id', '=', athleteIds),
    group_assignments: db
      .selectFrom('group_assignments as assignment')
      .innerJoin('practices', 'practices.id', 'assignment.practice_id')
      .innerJoin('pace_groups', 'pace_groups.practice_id', 'practices.id')
      .select(['athlete_id', 'title', 'date', 'name as group'])
      .whereRef('pace_groups.id', '=', 'group_id')
      .where('athlete_id', '=', athleteIds)
      .orderBy('starts_at'),
    results: db
      .selectFrom('results')
      .select(['athlete_id', 'distance', 'time_sec', 'date', 'source'])
      .where('athlete_id', '=', athleteIds)
      .orderBy('date'),
    plan_progress: db
      .selectFrom('plan_progress as progress')
      .innerJoin('library_items', 'library_items.id', 'item_id')
      .select(['athlete_id', 'title', 'started_on'])
      .select((eb) =>
        collectStrings(
          eb
            .selectFrom('done_sessions as done')
            .innerJoin('plan_sessions', 'plan_sessions.id', 'session_id')
            .select('plan_sessions.title')
            .whereRef('done.athlete_id', '=', 'progress.athlete_id')
            .whereRef('done.item_id', '=', 'progress.item_id'),
        ).as('done_sessions'),
      )
      .where('athlete_id', '=', athleteIds),
    workouts: db
      .selectFrom('workouts')
      .select(['title', 'week_start', 'date', 'steps'])
      .where('author_id', '=', caller.id),
    library_items: db
      .selectFrom('library_items')
      .select(['category', 'title', 'body', 'exercises'])
      .where('author_id', '=', caller.id),
  };
}

function selectCommunityData({ db, caller }: CallerContext): QueriesByTable {
  const contents = db
    .selectFrom('contents')
    .select(['id', 'text', 'visibility', 'created_at'])
    .where('author_id', '=', caller.id)
    .orderBy('created_at');
  return {
    posts: contents.where('type', '=', 'post'),
    comments: contents.where('type', '=', 'comment'),
    messages: contents.where('type', '=', 'message'),
    chat_reads: db
      .selectFrom('chat_reads')
      .innerJoin('practices', 'practices.id', 'practice_id')
      .select(['title', 'date'])
      .where('user_id', '=', caller.id),
    blocks: db.selectFrom('blocks').select('blocked_id').where('blocker_id', '=', caller.id),
    content_reports: db
      .selectFrom('content_reports')
      .select(['reason', 'created_at'])
      .where('reporter_id', '=', caller.id),
    announcements: db
      .selectFrom('announcements')
      .select(['text', 'created_at'])
      .where('author_id', '=', caller.id),
    // A notice with an actor quotes another user.
    notices: db
      .selectFrom('notices')
      .select(['title', 'body', 'created_at'])
      .where('user_id', '=', caller.id)
      .where('actor_id', 'is', null),
  };
}

export function selectPersonalData(context: CallerContext): QueriesByTable {
  return {
    ...selectAccountData(context),
    ...selectFamilyData(context),
    ...selectTrainingData(context),
    ...selectCommunityData(context),
  };
}
