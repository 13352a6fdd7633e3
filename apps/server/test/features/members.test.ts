import { describe, expect } from 'vitest';
import { enrollMembers } from '../../src/features/accounts/enroll-members';
import { recordChanges } from '../../src/features/members/admin-log';
import { findMember, test } from '../support/admin-fixture';
import { createTestClient } from '../support/test-client';
import type { TestClub, TestUser } from '../support/test-club';

const NEWCOMER = { email: 'ana@example.com', name: 'Ana Ruiz', plan: 'trial' } as const;
const NEW_EMAIL = { email: 'new@example.com', repeatedEmail: ' New@Example.com' };

async function deliverMail(club: TestClub) {
  await club.runQueuedJobs();
  return club.mailer.sent;
}

async function listNames(admin: TestUser, input: object) {
  return (await admin.call('listMembers', input)).members.map(({ name }) => name);
}

function enrollNamesakes(club: TestClub, count: number) {
  const members = Array.from({ length: count }, (_, index) => ({
    ...NEWCOMER,
    email: `ana${index}@example.com`,
  }));
  return enrollMembers(club.getContext(), members);
}

describe('the member list', () => {
  test('is sorted by name, whatever the case or accents', async ({ admin, club }) => {
    for (const name of ['Zoe', 'Émile', 'ana']) await club.addUser({ name });
    const { members } = await admin.call('listMembers');
    expect(members.map(({ name }) => name)).toEqual([
      'ana',
      'Dana Whitfield',
      'Émile',
      'New member',
      'Zoe',
    ]);
  });

  test('pages through members who share a name', async ({ admin, club }) => {
    await enrollNamesakes(club, 60);
    const firstPage = await admin.call('listMembers', { search: 'ruiz' });
    const lastPage = await admin.call('listMembers', {
      search: 'ruiz',
      cursor: firstPage.nextCursor,
    });
    expect(new Set([...firstPage.members, ...lastPage.members].map(({ id }) => id)).size).toBe(60);
    expect(lastPage).toMatchObject({ members: { length: 10 }, nextCursor: null });
  });

  test.for([
    ['oneil ZOE', ['Zoë O’Neil']],
    ["o'n@example", ['Zoë O’Neil']],
    ['ольга', ['Ольга']],
    ['%', []],
  ])('a search for "%s" finds %o', async ([search, expected], { admin, club }) => {
    await club.addUnclaimedMember({ name: 'Zoë O’Neil', email: "o'n@example.com" });
    await club.addUser({ name: 'Ольга' });
    expect(await listNames(admin, { search })).toEqual(expected);
  });

  test.for([
    ['unclaimed', ['New member']],
    ['trialEnding', ['Ana Ruiz']],
    ['pastDue', ['Dev Shah']],
    ['coaches', ['Dana Whitfield', 'New member']],
  ])('the filter %s lists and counts %o', async ([filter, expected], { admin, club }) => {
    await club.addUser({ name: 'Dev Shah', status: 'pastDue' });
    await club.addUser({ name: 'Kim Abara', plan: 'trial' });
    const newcomer = await club.addUser(NEWCOMER);
    const practiceId = await club.addPractice({ date: '2027-03-01' });
    await newcomer.call('book', { practiceId, athleteId: newcomer.athleteId });

    expect(await listNames(admin, { filter })).toEqual(expected);
    expect((await admin.call('countMembers')).byFilter[filter]).toBe(expected.length);
  });

  test('names a youth row after the parent who claims it', async ({ admin, club }) => {
    const { email } = await club.addUnclaimedMember({ name: 'Mia Lund', plan: 'youth' });
    await club.signedOut.call('requestCode', { email });
    const { token } = await club.signedOut.call('verifyCode', {
      email,
      code: club.readCode(email),
    });
    await createTestClient(club.url, token).call('updateProfile', { displayName: 'Robin Lund' });
    expect(await listNames(admin, { search: 'lund' })).toEqual(['Robin Lund']);
  });

  test('exports more members than one batch holds', async ({ admin, club }) => {
    await enrollNamesakes(club, 600);
    const { content } = await admin.call('exportMembers');
    expect(content.match(/Ana Ruiz/g)).toHaveLength(600);
  });

  test('counts an address as claimed only once its code is verified', async ({ admin, club }) => {
    const { email } = await club.addUnclaimedMember();
    await club.signedOut.call('requestCode', { email });
    expect(await findMember(admin, email)).toMatchObject({ isClaimed: false });

    await club.signedOut.call('verifyCode', { email, code: club.readCode(email) });
    expect(await findMember(admin, email)).toMatchObject({ isClaimed: true });
  });

  test('gives the last date of a trial week that has been booked', async ({ admin, club }) => {
    const newcomer = await club.addUser(NEWCOMER);
    const practiceId = await club.addPractice({ date: '2027-03-08' });
    await newcomer.call('book', { practiceId, athleteId: newcomer.athleteId });
    expect(await findMember(admin, newcomer.email)).toMatchObject({ trialEndsOn: '2027-03-14' });
  });

  test('gives the last date on which an unstarted trial can be used', async ({ admin, club }) => {
    const newcomer = await club.addUser(NEWCOMER);
    expect(await findMember(admin, newcomer.email)).toMatchObject({ trialEndsOn: '2027-04-29' });
  });

  test('exports as CSV in which a name stays text', async ({ admin, club }) => {
    await club.addUnclaimedMember({ name: '=SUM(A1)', renewsOn: '2027-04-02' });
    const { content } = await admin.call('exportMembers');
    expect(content).toContain(`"'=SUM(A1)",user@example.com,Full,Active,2027-04-02,Member,No,No`);
  });
});

describe('adding one person', () => {
  test('grants a trial', async ({ admin }) => {
    const { id } = await admin.call('addMember', NEWCOMER);
    expect(await admin.call('getMember', { memberId: id })).toMatchObject({
      name: 'Ana Ruiz',
      membership: { plan: 'trial', status: 'trial' },
    });
  });

  test('refuses an address that is on the list', async ({ admin }) => {
    const input = { ...NEWCOMER, email: admin.email.toUpperCase() };
    await expect(admin.call('addMember', input)).rejects.toMatchObject({
      fields: { email: 'This email is already on the club list' },
    });
  });

  test('sends an invitation on request', async ({ admin, club }) => {
    await admin.call('addMember', { ...NEWCOMER, sendInvitation: true });
    expect(await deliverMail(club)).toMatchObject([
      { to: NEWCOMER.email, text: expect.stringContaining(club.url) },
    ]);
  });
});

test('a corrected name reaches the athlete, but not the display name', async ({ admin, club }) => {
  const member = await club.addUser({ name: 'Anna' });
  await admin.call('renameMember', { memberId: member.id, name: 'Ana Ruiz' });
  expect(await member.call('me')).toMatchObject({
    displayName: 'Anna',
    athletes: [{ name: 'Ana Ruiz' }],
  });
});

describe('roles', () => {
  test('a new coach has coach powers at once', async ({ admin, club }) => {
    const member = await club.addUser();
    await admin.call('setMemberRole', { memberId: member.id, role: 'coach' });
    expect((await member.call('me')).permissions).toMatchObject({ coach: true, admin: false });
  });

  test('the last claimed admin cannot give up the role', async ({ admin }) => {
    await expect(
      admin.call('setMemberRole', { memberId: admin.id, role: 'coach' }),
    ).rejects.toMatchObject({ code: 'lastAdmin' });
  });

  test('a suspended admin is no successor', async ({ admin, club }) => {
    await club.suspendUser(await club.addUser({ role: 'admin' }));
    await expect(
      admin.call('setMemberRole', { memberId: admin.id, role: 'member' }),
    ).rejects.toMatchObject({ code: 'lastAdmin' });
  });

  test('of several admins who step down at once, one stays', async ({ admin, club }) => {
    const admins = [admin];
    while (admins.length < 5) admins.push(await club.addUser({ role: 'admin' }));
    const results = await Promise.allSettled(
      admins.map((user) => user.call('setMemberRole', { memberId: user.id, role: 'member' })),
    );
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'lastAdmin' } },
    ]);
  });
});

describe('changing an email', () => {
  test('must be typed twice', async ({ admin, club }) => {
    const { id } = await club.addUser();
    const input = { memberId: id, ...NEW_EMAIL, repeatedEmail: 'mew@example.com' };
    await expect(admin.call('changeMemberEmail', input)).rejects.toMatchObject({
      fields: { repeatedEmail: 'The two addresses don’t match' },
    });
  });

  test('signs the user out', async ({ admin, club }) => {
    const member = await club.addUser();
    await admin.call('changeMemberEmail', { memberId: member.id, ...NEW_EMAIL });
    await expect(member.call('me')).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('is told to the old address', async ({ admin, club }) => {
    const member = await club.addUser();
    await admin.call('changeMemberEmail', { memberId: member.id, ...NEW_EMAIL });
    expect(await deliverMail(club)).toMatchObject([
      { to: member.email, subject: 'Your Run Club email was changed' },
    ]);
  });

  test('mails nobody if the old address was never claimed', async ({ admin, club }) => {
    const { id } = await club.addUnclaimedMember();
    await admin.call('changeMemberEmail', { memberId: id, ...NEW_EMAIL });
    expect(await deliverMail(club)).toEqual([]);
  });

  test('voids a code that was sent to the old address', async ({ admin, club }) => {
    const { id, email } = await club.addUser();
    await club.signedOut.call('requestCode', { email });
    await admin.call('changeMemberEmail', { memberId: id, ...NEW_EMAIL });
    await expect(
      club.signedOut.call('verifyCode', { email: NEW_EMAIL.email, code: club.readCode(email) }),
    ).rejects.toMatchObject({ code: 'wrongCode' });
  });

  test('refuses another member’s address', async ({ admin, club }) => {
    await club.addUnclaimedMember({ email: NEW_EMAIL.email });
    await expect(
      admin.call('changeMemberEmail', { memberId: admin.id, ...NEW_EMAIL }),
    ).rejects.toMatchObject({ fields: { email: 'This email is already on the club list' } });
  });
});

describe('invitations', () => {
  test('go to the unclaimed only', async ({ admin, club }) => {
    await admin.call('inviteUnclaimedMembers');
    expect(await deliverMail(club)).toMatchObject([{ to: club.settings.adminEmail }]);
  });

  test.for([
    { days: 0, includeInvited: true, invitedCount: 0 },
    { days: 1, includeInvited: false, invitedCount: 0 },
    { days: 1, includeInvited: true, invitedCount: 1 },
  ])(
    'after $days days, includeInvited $includeInvited invites $invitedCount again',
    async ({ days, includeInvited, invitedCount }, { admin, club }) => {
      await admin.call('inviteUnclaimedMembers');
      club.clock.advance({ days });
      expect(await admin.call('inviteUnclaimedMembers', { includeInvited })).toEqual({
        invitedCount,
      });
    },
  );

  test('are counted as possible again on the next day', async ({ admin, club }) => {
    await admin.call('inviteUnclaimedMembers');
    club.clock.advance({ days: 1 });
    expect(await admin.call('countMembers')).toMatchObject({
      invitableCount: 1,
      uninvitedCount: 0,
    });
  });

  test('can go to one member', async ({ admin, club }) => {
    const { id, email } = await club.addUnclaimedMember();
    await admin.call('inviteMember', { memberId: id });
    expect(await deliverMail(club)).toMatchObject([{ to: email }]);
  });

  test('are refused for a member who has claimed', async ({ admin }) => {
    await expect(admin.call('inviteMember', { memberId: admin.id })).rejects.toMatchObject({
      code: 'alreadyClaimed',
    });
  });
});

describe('removing a member', () => {
  test('takes them off the list', async ({ admin, club }) => {
    const member = await club.addUser();
    await admin.call('removeMember', { memberId: member.id });
    expect(await findMember(admin, member.email)).toBeUndefined();
  });

  test('leaves only an anonymous log entry', async ({ admin }) => {
    const { id } = await admin.call('addMember', NEWCOMER);
    await admin.call('removeMember', { memberId: id });
    expect((await admin.call('listAdminLog')).entries).toMatchObject([
      { description: 'Removed a member', memberName: null, actorName: 'Dana Whitfield' },
    ]);
  });

  test('is refused for the last admin', async ({ admin }) => {
    await expect(admin.call('removeMember', { memberId: admin.id })).rejects.toMatchObject({
      code: 'lastAdmin',
    });
  });

  test('the member’s details list the children who would go too', async ({ admin, club }) => {
    const parent = await club.addUser();
    await club.addChild(parent, { name: 'Mia Lund' });
    expect(await admin.call('getMember', { memberId: parent.id })).toMatchObject({
      children: [{ name: 'Mia Lund', hasOtherGuardian: false }],
    });
  });
});

describe('the change log', () => {
  test('says who changed whose role, in the club’s time', async ({ admin, club }) => {
    const member = await club.addUser({ name: 'Ana Ruiz' });
    await admin.call('setMemberRole', { memberId: member.id, role: 'coach' });
    expect((await admin.call('listAdminLog')).entries).toMatchObject([
      {
        description: 'Role changed from Member to Coach',
        actorName: 'Dana Whitfield',
        memberName: 'Ana Ruiz',
        date: '2027-03-01',
        time: '09:00',
      },
    ]);
  });

  test('pages from the newest entry to the oldest', async ({ admin, club }) => {
    const descriptions = Array.from({ length: 60 }, (_, index) => `Change ${index}`);
    await recordChanges(
      club.getContext(),
      descriptions.map((description) => ({ actorId: null, memberId: admin.id, description })),
    );

    const firstPage = await admin.call('listAdminLog');
    const lastPage = await admin.call('listAdminLog', { cursor: firstPage.nextCursor });

    const entries = [...firstPage.entries, ...lastPage.entries];
    expect(entries.map(({ description }) => description)).toEqual(descriptions.toReversed());
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('the setup checklist', () => {
  test('ticks the steps that are done', async ({ admin, club }) => {
    await club.addPractice();
    expect(await admin.call('getSetupChecklist')).toEqual({
      isVisible: true,
      isDone: { club: false, prices: false, consent: false, members: true, practice: true },
    });
  });

  test('goes away without prices or a new consent text', async ({ admin, club }) => {
    await admin.call('updateClub', { name: 'Harriers', contactEmail: 'hello@example.com' });
    await club.addPractice();
    expect(await admin.call('getSetupChecklist')).toMatchObject({ isVisible: false });
  });

  test('goes away when dismissed', async ({ admin }) => {
    await admin.call('dismissSetupChecklist');
    expect(await admin.call('getSetupChecklist')).toMatchObject({ isVisible: false });
  });
});
