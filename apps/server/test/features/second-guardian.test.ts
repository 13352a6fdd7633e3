import { describe, expect } from 'vitest';
import { test } from '../support/fixtures';
import { searchTables } from '../support/personal-data';
import { createTestClient } from '../support/test-client';

const INVITEE = { name: 'Pat Lund', email: 'pat@example.com' };
const ACCEPTANCE = { consentVersion: '1', emergencyPhone: '212 555 0177' };

async function arrangeProposal(club, firstGuardianFields = {}) {
  const admin = await club.addUser({ role: 'admin' });
  const first = await club.addUser({ name: 'Robin Lund', plan: 'youth', ...firstGuardianFields });
  const athleteId = await club.addChild(first, { name: 'Mia Lund' });
  const practiceId = await club.addPractice({ program: 'youth' });
  const { invitationId } = await first.call('proposeGuardian', { athleteId, ...INVITEE });
  return { admin, first, athleteId, practiceId, invitationId };
}

async function arrangeInvitation(club, { first = {}, second = { plan: null } } = {}) {
  const proposal = await arrangeProposal(club, first);
  const invitee = await club.addUser({ ...INVITEE, ...second });
  await proposal.admin.call('confirmGuardian', { invitationId: proposal.invitationId });
  return { ...proposal, second: invitee };
}

async function arrangeTwoGuardians(club, fields) {
  const family = await arrangeInvitation(club, fields);
  const { second, invitationId } = family;
  await second.call('acceptGuardianship', { invitationId, ...ACCEPTANCE });
  return family;
}

describe('a proposal', () => {
  test('is listed for the admin', async ({ club }) => {
    const { admin } = await arrangeProposal(club);
    expect((await admin.call('listSecondGuardians')).invitations).toMatchObject([
      { ...INVITEE, childName: 'Mia Lund', firstGuardianName: 'Robin Lund', status: 'proposed' },
    ]);
  });

  test('sends the admin a notice that opens the list', async ({ club }) => {
    const { admin } = await arrangeProposal(club);
    expect((await admin.call('listNotices')).notices).toMatchObject([{ path: '/admin/guardians' }]);
  });

  test('tells the invitee nothing', async ({ club }) => {
    const invitee = await club.addUser(INVITEE);
    await arrangeProposal(club);
    await club.runQueuedJobs();
    expect(await invitee.call('getFamily')).toMatchObject({ children: [], invitations: [] });
    expect(club.mailer.sent.filter(({ to }) => to === INVITEE.email)).toEqual([]);
  });

  test('does not put the address on the roster', async ({ club }) => {
    await arrangeProposal(club);
    const requesting = club.signedOut.call('requestCode', INVITEE);
    await expect(requesting).rejects.toMatchObject({ code: 'notOnRoster' });
  });

  test('cannot be accepted', async ({ club }) => {
    const { invitationId } = await arrangeProposal(club);
    const invitee = await club.addUser(INVITEE);
    const accepting = invitee.call('acceptGuardianship', { invitationId, ...ACCEPTANCE });
    await expect(accepting).rejects.toMatchObject({ code: 'notFound' });
  });

  test('blocks another for the same child', async ({ club }) => {
    const { first, athleteId } = await arrangeProposal(club);
    const input = { athleteId, name: 'Kim', email: 'kim@example.com' };
    await expect(first.call('proposeGuardian', input)).rejects.toMatchObject({
      code: 'guardianLimit',
    });
  });

  test('of the guardian’s own address is refused', async ({ club }) => {
    const guardian = await club.addUser();
    const input = { athleteId: await club.addChild(guardian), name: 'Me', email: guardian.email };
    await expect(guardian.call('proposeGuardian', input)).rejects.toThrow('your own address');
  });

  test('is deleted with the member whom it names', async ({ club }) => {
    const { admin } = await arrangeProposal(club);
    const { id } = await club.addUnclaimedMember(INVITEE);
    await club.db.deleteFrom('members').where('id', '=', id).execute();
    expect((await admin.call('listSecondGuardians')).invitations).toEqual([]);
  });
});

describe('an invitation', () => {
  test('is mailed once, without the child’s name', async ({ club }) => {
    const { admin, invitationId } = await arrangeProposal(club);
    await Promise.all([1, 2].map(() => admin.call('confirmGuardian', { invitationId })));
    await club.runQueuedJobs();
    expect(club.mailer.sent).toMatchObject([
      { to: INVITEE.email, text: expect.not.stringContaining('Mia') },
    ]);
  });

  test('is shown to a newcomer once they have claimed', async ({ club }) => {
    const { admin, invitationId } = await arrangeProposal(club);
    await admin.call('confirmGuardian', { invitationId });

    await club.signedOut.call('requestCode', INVITEE);
    const code = club.readCode(INVITEE.email);
    const { token } = await club.signedOut.call('verifyCode', { ...INVITEE, code });

    expect((await createTestClient(club.url, token).call('getFamily')).invitations).toEqual([
      { id: invitationId, childName: 'Mia Lund', firstGuardianName: 'Robin Lund' },
    ]);
  });

  test('can be declined', async ({ club }) => {
    const { first, second, invitationId } = await arrangeInvitation(club);
    await second.call('declineGuardianship', { invitationId });
    expect((await first.call('getFamily')).children).toMatchObject([
      { invitation: null, otherGuardianName: null },
    ]);
  });

  test.for(['revokeGuardian', 'withdrawConsent'])('is void after %s', async (name, { club }) => {
    const { first, second, athleteId } = await arrangeInvitation(club);
    await first.call(name, { athleteId });
    expect((await second.call('getFamily')).invitations).toEqual([]);
  });
});

describe('a second guardian', () => {
  test('books under the first guardian’s membership', async ({ club }) => {
    const { first, second, athleteId, practiceId } = await arrangeTwoGuardians(club);
    await second.call('book', { practiceId, athleteId });
    expect((await first.call('home')).bookedPractices).toMatchObject([{ id: practiceId }]);
  });

  test('sees neither the first guardian’s membership nor other children', async ({ club }) => {
    const { first, second } = await arrangeTwoGuardians(club);
    await club.addChild(first, { name: 'Leo Lund' });
    expect(await second.call('me')).toMatchObject({
      membership: null,
      athletes: [{ kind: 'self' }, { name: 'Mia Lund' }],
    });
  });

  test('without a membership has workouts and no Wall', async ({ club }) => {
    const { second } = await arrangeTwoGuardians(club);
    expect((await second.call('me')).permissions).toMatchObject({ train: true, readWall: false });
  });

  test('ends only their own link by withdrawing consent', async ({ club }) => {
    const { first, second, athleteId, practiceId } = await arrangeTwoGuardians(club);
    await second.call('book', { practiceId, athleteId });

    await second.call('withdrawConsent', { athleteId });

    expect((await second.call('getFamily')).children).toEqual([]);
    expect((await first.call('getFamily')).children[0].consent.status).toBe('current');
    expect((await first.call('home')).bookedPractices).toHaveLength(1);
  });

  test('frees the bookings that only their membership covered by leaving', async ({ club }) => {
    const fields = { first: { status: 'expired' }, second: { plan: 'full' } };
    const { first, second, athleteId, practiceId } = await arrangeTwoGuardians(club, fields);
    await first.call('book', { practiceId, athleteId });
    await second.call('withdrawConsent', { athleteId });
    expect((await first.call('home')).bookedPractices).toEqual([]);
  });

  test.for(['first', 'admin'])('is revoked by the %s user', async (callerName, { club }) => {
    const family = await arrangeTwoGuardians(club);
    await family[callerName].call('revokeGuardian', { athleteId: family.athleteId });
    expect((await family.second.call('getFamily')).children).toEqual([]);
  });

  test.for(['revokeGuardian', 'deleteAthlete'])('cannot call %s', async (name, { club }) => {
    const { second, athleteId } = await arrangeTwoGuardians(club);
    await expect(second.call(name, { athleteId })).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('cannot undo the first guardian’s withdrawal', async ({ club }) => {
    const { first, second, athleteId } = await arrangeTwoGuardians(club);
    await first.call('withdrawConsent', { athleteId });
    const consenting = second.call('giveConsent', { athleteId, consentVersion: '1' });
    await expect(consenting).rejects.toMatchObject({ code: 'athleteInactive' });
  });
});

describe('the emergency phone of a child with two guardians', () => {
  async function getChild(guardian) {
    return (await guardian.call('getFamily')).children[0];
  }

  async function updateChild(guardian, fields) {
    const child = await getChild(guardian);
    await guardian.call('updateAthlete', { ...child, athleteId: child.id, ...fields });
  }

  test('becomes the second guardian’s when the first deletes their account', async ({ club }) => {
    const { first, second } = await arrangeTwoGuardians(club);
    await first.call('deleteAccount');
    expect((await getChild(second)).emergencyPhone).toBe(ACCEPTANCE.emergencyPhone);
  });

  test('is erased with its owner, also after the other guardian saved the form', async ({
    club,
  }) => {
    const { first, second } = await arrangeTwoGuardians(club);
    await updateChild(first, { emergencyPhone: '212 555 0111' });
    await updateChild(second, { name: 'Mia K. Lund' });
    await first.call('deleteAccount');
    expect(await searchTables(club, ['212 555 0111'])).toEqual([]);
  });

  test.for(['deleteAccount', 'withdrawConsent'])(
    'returns to the first guardian’s when the second calls %s',
    async (name, { club }) => {
      const { first, second, athleteId } = await arrangeTwoGuardians(club);
      await updateChild(first, { emergencyPhone: '212 555 0111' });
      await updateChild(second, { emergencyPhone: '212 555 0122' });
      await second.call(name, { athleteId });
      expect((await getChild(first)).emergencyPhone).toBe('212 555 0111');
    },
  );
});
