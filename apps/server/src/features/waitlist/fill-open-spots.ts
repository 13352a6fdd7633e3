import { type BookablePractice, checkAvailability } from '@runclub/domain/booking';
import { formatPracticeLabel, type NoticePractice } from '@runclub/domain/practice-notices';
import { isPromotionAutomatic, selectPromotions } from '@runclub/domain/waitlist';
import type { Context } from '../../context';
import { matchAny } from '../../db/expressions';
import { lockCoveringMemberships } from '../bookings/locks';
import { holdSpots } from '../bookings/store';
import { queuePracticeNotice } from '../notices/practice-notices';
import { selectPracticeSummaries } from '../practices/store';
import { listWaitingAthleteIds, listWaitlistCandidates, markWaitlistNotified } from './store';

type OpenPractice = BookablePractice & NoticePractice;

async function promoteWaitingAthletes(transaction: Context, practice: OpenPractice): Promise<void> {
  const practiceId = practice.id;
  const queue = await listWaitlistCandidates(transaction.db, practiceId);
  const promotions = selectPromotions(practice, queue);
  await holdSpots(transaction, practiceId, promotions);

  const label = formatPracticeLabel(practice, transaction.today);
  await queuePracticeNotice(
    transaction,
    { practiceId, athleteIds: promotions.map(({ athleteId }) => athleteId) },
    {
      kind: 'waitlist',
      title: 'Booked from the waitlist',
      body: `${label}. If your plans have changed, cancel to pass the spot on.`,
      expiresAt: practice.startsAt,
    },
  );
}

async function announceOpenSpot(transaction: Context, practice: OpenPractice): Promise<void> {
  const athleteIds = await markWaitlistNotified(transaction.db, practice.id);
  await queuePracticeNotice(
    transaction,
    { practiceId: practice.id, athleteIds },
    {
      kind: 'waitlist',
      title: 'A spot opened up',
      body: `${formatPracticeLabel(practice, transaction.today)}. The first to book gets it.`,
      expiresAt: practice.startsAt,
    },
  );
}

/**
 * Call after any change that may have given the practices room; it does nothing where they have
 * none. The transaction must hold the practices' locks, and no membership lock other than those
 * of `lockFamilyBookings`.
 */
export async function fillOpenSpots(transaction: Context, practiceIds: string[]): Promise<void> {
  const { db, now } = transaction;
  const athleteIds = await listWaitingAthleteIds(db, practiceIds);
  if (athleteIds.length === 0) return;
  await lockCoveringMemberships(db, athleteIds);

  const summaries = await selectPracticeSummaries(db)
    .where('id', '=', matchAny(practiceIds))
    .execute();
  const openPractices = summaries
    .map((summary) => ({ ...summary, startsAt: new Date(summary.startsAt) }))
    .filter((practice) => checkAvailability(practice, now) === null);

  for (const practice of openPractices) {
    if (isPromotionAutomatic(practice.startsAt, now)) {
      await promoteWaitingAthletes(transaction, practice);
    } else {
      await announceOpenSpot(transaction, practice);
    }
  }
}
