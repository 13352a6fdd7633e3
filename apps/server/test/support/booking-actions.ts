import { insertGuardianship, type UserFields } from '../../dev/factories';
import { runInTransaction } from '../../src/context';
import type { TestClub, TestUser } from './test-club';

export function bookPractice(user: TestUser, practiceId: string, athleteId = user.athleteId) {
  return user.call('book', { practiceId, athleteId });
}

export function cancelBooking(user: TestUser, practiceId: string, athleteId = user.athleteId) {
  return user.call('cancel', { practiceId, athleteId });
}

export function joinWaitlist(user: TestUser, practiceId: string, athleteId = user.athleteId) {
  return user.call('joinWaitlist', { practiceId, athleteId });
}

export async function addBookedUser(club: TestClub, practiceId: string) {
  const user = await club.addUser();
  await bookPractice(user, practiceId);
  return user;
}

export async function addWaitingUser(
  club: TestClub,
  practiceId: string,
  fields?: Partial<UserFields>,
) {
  const user = await club.addUser(fields);
  await joinWaitlist(user, practiceId);
  return user;
}

/** A guardian without a membership of their own. */
export async function addSecondGuardian(club: TestClub, athleteId: string) {
  const guardian = await club.addUser({ plan: null });
  await runInTransaction(club.getContext(), (transaction) =>
    insertGuardianship(transaction, { athleteId, guardianId: guardian.id, isPrimary: false }),
  );
  return guardian;
}

/** The option of the user's first athlete in the practice's program. */
export async function getBookingOption(user: TestUser, practiceId: string) {
  return (await user.call('getPractice', { practiceId })).options[0];
}

export async function listNotices(user: TestUser) {
  return (await user.call('listNotices')).notices;
}
