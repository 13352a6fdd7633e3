/** Loads what the booking rule needs to know about athletes and the memberships that cover them. */
import type { BookingCandidate, BookingMembership } from '@runclub/domain/booking';
import type { TrialBooking } from '@runclub/domain/trial';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Tables } from '../../db/database';
import { matchAny } from '../../db/expressions';
import { selectConsentVersion } from '../athletes/store';

/** The adult, or a child's guardians, for the `athletes` row in scope. */
export const COVERING_MEMBER_IDS = sql`athletes.member_id
  || array(select guardian_id from guardianships where athlete_id = athletes.id)`;

/**
 * The bookings that count against the `memberships` row in scope. A practice that was cancelled
 * after its start still counts, because its start fixed the trial week.
 */
export function selectTrialBookings(): RawBuilder<TrialBooking[]> {
  return sql`(
    select coalesce(json_agg(json_build_object('athleteId', athlete_id, 'date', date)), '[]')
    from bookings join practices on practices.id = bookings.practice_id
    where bookings.trial_membership_id = memberships.id and (
      bookings.status <> 'cancelled'
      or (reservation = 'practiceCancelled' and practices.cancelled_at >= practices.starts_at)
    ))`;
}

/** The memberships that can cover the `athletes` row in scope. */
export function selectCoveringMemberships(): RawBuilder<BookingMembership[]> {
  return sql`(
    select coalesce(json_agg(json_build_object(
      'id', id, 'plan', plan, 'status', status, 'trialBookings', ${selectTrialBookings()}
    ) order by id), '[]')
    from memberships where member_id = any(${COVERING_MEMBER_IDS}))`;
}

/** For the `athletes` row in scope. Consent is personal, so it is that of the user who books. */
export function hasCurrentConsent(guardianId: string | Expression<string>): RawBuilder<boolean> {
  return sql`athletes.kind = 'self' or (athletes.active and exists (
    select from consents
    where athlete_id = athletes.id and guardian_id = ${guardianId}
      and withdrawn_at is null and text_version = ${selectConsentVersion()}
  ))`;
}

/** `guardianId` is the user who books. */
export function selectCandidates(
  db: Database,
  athleteIds: string[] | RawBuilder<string[]>,
  guardianId: string | Expression<string>,
): SelectQueryBuilder<Tables, 'athletes', BookingCandidate> {
  return db
    .selectFrom('athletes')
    .select([
      'id as athleteId',
      'kind',
      hasCurrentConsent(guardianId).as('hasCurrentConsent'),
      selectCoveringMemberships().as('memberships'),
    ])
    .where('id', '=', matchAny(athleteIds));
}

/** The member's own athlete and their children. */
export async function listFamilyAthleteIds(db: Database, memberId: string): Promise<string[]> {
  const athletes = await db
    .selectFrom('athletes')
    .select('id')
    .where('member_id', '=', memberId)
    .unionAll(
      db.selectFrom('guardianships').select('athlete_id as id').where('guardian_id', '=', memberId),
    )
    .execute();
  return athletes.map((athlete) => athlete.id);
}
