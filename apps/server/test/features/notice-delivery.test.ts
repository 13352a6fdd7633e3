import { describe, expect } from 'vitest';
import { runInTransaction } from '../../src/context';
import { purgeNoticesJob } from '../../src/features/notices/purge-notices-job';
import { queueNotice } from '../../src/features/notices/queue-notice';
import { addBookedUser, listNotices } from '../support/booking-actions';
import { test } from '../support/fixtures';

const TOKEN = 'ExponentPushToken[phone]';

async function addUserWithPhone(club) {
  const user = await club.addUser();
  await user.call('setPushToken', { token: TOKEN });
  return user;
}

function createNotice(user, fields = {}) {
  return {
    kind: 'practiceChange',
    userIds: [user.id],
    title: 'Title',
    body: 'Body',
    path: '/schedule',
    ...fields,
  };
}

function notifyUser(club, user, fields = {}) {
  return queueNotice(club.getContext(), createNotice(user, fields));
}

async function deliverNotice(club, user, fields = {}) {
  await notifyUser(club, user, fields);
  await club.runQueuedJobs();
}

function countDeliveries(club) {
  return { pushes: club.push.sent.length, mails: club.mailer.sent.length };
}

function listTokens(club) {
  return club.db.selectFrom('push_tokens').select('token').execute();
}

function stubReceipts(club, receipt) {
  club.push.getReceipts = async (ids) => new Map(receipt ? ids.map((id) => [id, receipt]) : []);
}

describe('a notice', () => {
  test('is pushed and not mailed when the user has a token', async ({ club }) => {
    await deliverNotice(club, await addUserWithPhone(club));
    await club.runQueuedJobs();
    expect(countDeliveries(club)).toEqual({ pushes: 1, mails: 0 });
  });

  test('is mailed with its link when the user has no token', async ({ club }) => {
    const user = await club.addUser();
    await deliverNotice(club, user);
    expect(club.mailer.sent).toEqual([
      {
        to: user.email,
        subject: 'Run Club: Title',
        text: expect.stringContaining(`${club.url}/schedule`),
      },
    ]);
  });

  test('about a comment is never mailed', async ({ club }) => {
    await deliverNotice(club, await club.addUser(), { kind: 'comment' });
    expect(club.mailer.sent).toEqual([]);
  });

  test('is not queued when its transaction rolls back', async ({ club }) => {
    const user = await club.addUser();
    const change = runInTransaction(club.getContext(), async (transaction) => {
      await queueNotice(transaction, createNotice(user));
      throw new Error('rollback');
    });
    await expect(change).rejects.toThrow('rollback');
    expect(await listNotices(user)).toEqual([]);
  });

  test('cannot be marked read by another user', async ({ club }) => {
    const [user, otherUser] = [await club.addUser(), await club.addUser()];
    await notifyUser(club, user);
    const [{ id }] = await listNotices(user);
    await otherUser.call('markNoticesRead', { noticeIds: [id] });
    expect(await user.call('getUnreadNotices')).toMatchObject({ unreadCount: 1, banner: { id } });
  });

  test('is purged after 60 days', async ({ club }) => {
    const user = await club.addUser();
    await notifyUser(club, user, { title: 'Old' });
    club.clock.advance({ days: 61 });
    await notifyUser(club, user, { title: 'New' });
    await purgeNoticesJob.run(club.getContext());
    expect(await listNotices(user)).toMatchObject([{ title: 'New' }]);
  });
});

describe.for([
  ['the main toggle', {}],
  ['the toggle of its kind', { kind: 'practiceChange' }],
])('with %s off, a notice', ([, toggle]) => {
  test('is neither pushed nor mailed', async ({ club }) => {
    const user = await addUserWithPhone(club);
    await user.call('updateNoticeSetting', { ...toggle, isEnabled: false });
    await deliverNotice(club, user);
    expect(countDeliveries(club)).toEqual({ pushes: 0, mails: 0 });
  });

  test('is counted without a banner', async ({ club }) => {
    const user = await club.addUser();
    await user.call('updateNoticeSetting', { ...toggle, isEnabled: false });
    await notifyUser(club, user);
    expect(await user.call('getUnreadNotices')).toEqual({ unreadCount: 1, banner: null });
  });
});

test('turning a kind back on leaves the other kinds muted', async ({ club }) => {
  const user = await club.addUser();
  await user.call('updateNoticeSetting', { kind: 'chat', isEnabled: false });
  await user.call('updateNoticeSetting', { kind: 'comment', isEnabled: false });
  await user.call('updateNoticeSetting', { kind: 'chat', isEnabled: true });
  expect(await user.call('getNoticeSettings')).toEqual({
    isEnabled: true,
    mutedKinds: ['comment'],
  });
});

describe('notices with one gather key', () => {
  const CHAT = { kind: 'chat', gatherKey: 'thread' };

  test('make one push with the latest text', async ({ club }) => {
    const user = await addUserWithPhone(club);
    for (const body of ['One', 'Two', 'Three']) await notifyUser(club, user, { ...CHAT, body });
    await club.runQueuedJobs();
    expect(club.push.sent).toMatchObject([{ body: 'Three (+2 more)' }]);
  });

  test.for([
    [59, 1],
    [61, 2],
  ])(
    'that are %i minutes apart and unread make %i pushes',
    async ([minutes, expectedCount], { club }) => {
      const user = await addUserWithPhone(club);
      await deliverNotice(club, user, CHAT);
      club.clock.advance({ minutes });
      await deliverNotice(club, user, CHAT);
      expect(club.push.sent).toHaveLength(expectedCount);
    },
  );

  test('are pushed again once the previous one was read', async ({ club }) => {
    const user = await addUserWithPhone(club);
    await deliverNotice(club, user, CHAT);
    const [{ id }] = await listNotices(user);
    await user.call('markNoticesRead', { noticeIds: [id] });
    await deliverNotice(club, user, CHAT);
    expect(club.push.sent).toHaveLength(2);
  });
});

describe('during an outage', () => {
  async function cancelBookedPractice(club, token) {
    const practiceId = await club.addPractice();
    const user = await addBookedUser(club, practiceId);
    await user.call('setPushToken', { token });
    const coach = await club.addUser({ role: 'coach' });
    await coach.call('cancelPractice', { practiceId });
    await club.runQueuedJobs();
  }

  test('of push, a cancellation succeeds and is pushed later', async ({ club }) => {
    club.push.isDown = true;
    await cancelBookedPractice(club, TOKEN);
    club.push.isDown = false;
    await club.runQueuedJobs();
    expect(countDeliveries(club)).toEqual({ pushes: 1, mails: 0 });
  });

  test('of mail, a cancellation succeeds and is mailed later', async ({ club }) => {
    club.mailer.failure = new Error('SMTP is down');
    await cancelBookedPractice(club, null);
    club.mailer.failure = null;
    await club.runQueuedJobs();
    expect(countDeliveries(club)).toEqual({ pushes: 0, mails: 1 });
  });

  test('of push that lasts, a cancellation is mailed instead', async ({ club }) => {
    club.push.isDown = true;
    await cancelBookedPractice(club, TOKEN);
    for (let retryCount = 0; retryCount < 6; retryCount++) await club.runQueuedJobs();
    expect(countDeliveries(club)).toEqual({ pushes: 0, mails: 1 });
  });

  test('of push, a reminder that expires is dropped', async ({ club }) => {
    club.push.isDown = true;
    const expiresAt = new Date('2027-03-01T15:00:00Z');
    await deliverNotice(club, await addUserWithPhone(club), { kind: 'reminder', expiresAt });
    club.clock.set(expiresAt);
    club.push.isDown = false;
    await club.runQueuedJobs();
    expect(countDeliveries(club)).toEqual({ pushes: 0, mails: 0 });
  });
});

describe('a push token', () => {
  test('is removed by signing out', async ({ club }) => {
    const user = await addUserWithPhone(club);
    await user.call('signOut');
    expect(await listTokens(club)).toEqual([]);
  });

  test('is removed when the device reports that push is denied', async ({ club }) => {
    const user = await addUserWithPhone(club);
    await user.call('setPushToken', { token: null });
    expect(await listTokens(club)).toEqual([]);
  });

  test('leaves its previous user when another signs in on the phone', async ({ club }) => {
    const previousUser = await addUserWithPhone(club);
    await addUserWithPhone(club);
    await deliverNotice(club, previousUser);
    expect(club.push.sent).toEqual([]);
  });

  test('that a ticket reports as unregistered is replaced by mail', async ({ club }) => {
    club.push.unregisteredTokens.add(TOKEN);
    await deliverNotice(club, await addUserWithPhone(club));
    expect(await listTokens(club)).toEqual([]);
    expect(club.mailer.sent).toHaveLength(1);
  });

  test('that a late receipt reports as unregistered is replaced by mail', async ({ club }) => {
    await deliverNotice(club, await addUserWithPhone(club));
    stubReceipts(club, null);
    await club.runQueuedJobs();
    stubReceipts(club, { status: 'unregistered', reason: 'DeviceNotRegistered' });
    await club.runQueuedJobs();
    expect(await listTokens(club)).toEqual([]);
    expect(club.mailer.sent).toHaveLength(1);
  });
});

test('a push whose receipt reports a rate limit is sent again', async ({ club }) => {
  await deliverNotice(club, await addUserWithPhone(club));
  stubReceipts(club, { status: 'deferred', reason: 'MessageRateExceeded' });
  await club.runQueuedJobs();
  await club.runQueuedJobs();
  expect(countDeliveries(club)).toEqual({ pushes: 2, mails: 0 });
});
