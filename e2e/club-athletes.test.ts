/** The app's copy of the club's athletes, kept current by changes alone, against the real server. */
import { addSecondGuardian } from '@runclub/server/test/support/booking-actions';
import { test } from '@runclub/server/test/support/fixtures';
import { describe, expect } from 'vitest';
import { mergeAthletePages } from '../apps/mobile/src/features/attendance/club-athletes';

const CHILD_FIELDS = { name: 'Leo Lund', birthDate: '2018-02-03', emergencyPhone: '212 555 0111' };

/** A club with a parent and child, and the admin's first download of it. */
async function arrangeHeldList(club) {
  const admin = await club.addUser({ role: 'admin' });
  const parent = await club.addUser({ name: 'Robin Lund' });
  const childId = await club.addChild(parent);
  const practiceId = await club.addPractice();
  const held = await admin.call('listClubAthletes');
  const fetchChanges = (page = held) => admin.call('listClubAthletes', { cursor: page.cursor });
  return { club, admin, parent, childId, practiceId, held, fetchChanges };
}

const CHANGES = {
  'a new member': ({ club }) => club.addUnclaimedMember(),
  'a new child': ({ parent }) =>
    parent.call('addAthlete', { ...CHILD_FIELDS, consentVersion: '1' }),
  'an edited child': ({ parent, childId }) =>
    parent.call('updateAthlete', { athleteId: childId, ...CHILD_FIELDS }),
  'a renamed guardian': ({ admin, parent }) =>
    admin.call('renameMember', { memberId: parent.id, name: 'Alex Lund' }),
  'a second guardian': ({ club, childId }) => addSecondGuardian(club, childId),
  'a paused membership': ({ admin, parent }) =>
    admin.call('editMembership', {
      memberId: parent.id,
      plan: 'full',
      status: 'paused',
      renewsOn: null,
    }),
  'a race time': ({ parent: { call, athleteId } }) =>
    call('setRaceTime', { athleteId, distance: '5k', timeSec: 1500, date: null }),
  'a first check-in': ({ club, admin, parent: { athleteId }, practiceId }) =>
    admin.call('checkIn', { practiceId, athleteId, attended: true, at: club.clock.getNow() }),
  'a withdrawn consent': ({ parent, childId }) =>
    parent.call('withdrawConsent', { athleteId: childId }),
  'a new consent text': ({ admin }) => admin.call('publishConsentText', { body: 'I agree.' }),
  'a deleted account': ({ parent }) => parent.call('deleteAccount'),
};

test.for(Object.keys(CHANGES))('the held list follows %s', async (name, { club }) => {
  const arranged = await arrangeHeldList(club);
  const { admin, held, fetchChanges } = arranged;

  await CHANGES[name](arranged);

  const { athletes } = mergeAthletePages(held, await fetchChanges());
  expect(athletes).not.toEqual(held.athletes);
  expect(athletes).toEqual((await admin.call('listClubAthletes')).athletes);
});

describe('a fetch with a cursor', () => {
  test('leaves out those who have not changed', async ({ club }) => {
    const { fetchChanges } = await arrangeHeldList(club);
    await club.addUnclaimedMember({ name: 'Sam Rivera' });

    // An open transaction in another test's database makes the server repeat earlier changes.
    let page = await fetchChanges();
    await expect
      .poll(async () => (page = await fetchChanges(page)), { timeout: 30_000 })
      .toMatchObject({ isIncremental: true, athletes: [], removedIds: [] });
  });

  test('includes a change that began before the previous fetch', async ({ club }) => {
    const { parent, fetchChanges } = await arrangeHeldList(club);
    const transaction = await club.db.startTransaction().execute();
    await transaction
      .updateTable('athletes')
      .set({ emergency_phone: '212 555 0199' })
      .where('id', '=', parent.athleteId)
      .execute();
    await club.addUnclaimedMember();
    const page = await fetchChanges();

    await transaction.commit().execute();

    expect((await fetchChanges(page)).athletes).toContainEqual(
      expect.objectContaining({ emergencyPhone: '212 555 0199' }),
    );
  });

  test('is a full download on the next club date', async ({ club }) => {
    const { held, fetchChanges } = await arrangeHeldList(club);
    club.clock.advance({ days: 1 });
    expect(await fetchChanges()).toMatchObject({ isIncremental: false, athletes: held.athletes });
  });

  test('is a full download if the database is older than the cursor', async ({ club }) => {
    const { held, fetchChanges } = await arrangeHeldList(club);
    const cursor = held.cursor.replace(/\d+$/, '999999999999');
    expect(await fetchChanges({ ...held, cursor })).toMatchObject({ isIncremental: false });
  });
});
