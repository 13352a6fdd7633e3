import { describe, expect } from 'vitest';
import { autoHideJob } from '../../src/features/moderation/auto-hide';
import { listNotices } from '../support/booking-actions';
import {
  addOpenThread,
  addPost,
  addReports,
  listWallTexts,
  setMembershipStatus,
} from '../support/community';
import { test } from '../support/fixtures';

async function arrangePost(club, reportCount = 0) {
  const author = await club.addUser({ name: 'Bo Berg' });
  const reader = await club.addUser();
  const coach = await club.addUser({ role: 'coach' });
  const target = await addPost(author, 'Buy now');
  const reporters = await addReports(club, target, reportCount);
  return { author, reader, coach, target, reporters, postId: target.targetId };
}

async function listQueueItems(coach) {
  return (await coach.call('getModerationQueue')).items;
}

describe('reports', () => {
  test('two reporters do not hide a post, however often they report', async ({ club }) => {
    const { reader, target, reporters } = await arrangePost(club, 2);
    for (const user of reporters) await user.call('report', { ...target, reason: 'Again' });
    expect(await listWallTexts(reader)).toEqual(['Buy now']);
  });

  test('three concurrent reporters hide a post at once', async ({ club }) => {
    const { reader, postId } = await arrangePost(club, 3);
    expect(await listWallTexts(reader)).toEqual([]);
    await expect(reader.call('getPost', { postId })).rejects.toMatchObject({ code: 'notFound' });
  });

  test('the author is told once that the post awaits review', async ({ club }) => {
    const { author, postId } = await arrangePost(club, 5);
    expect((await author.call('wall')).posts).toMatchObject([{ visibility: 'underReview' }]);
    expect(await listNotices(author)).toMatchObject([
      { title: 'Your post awaits review', path: `/wall/${postId}` },
    ]);
  });

  test('an auto-hidden comment leaves the post and its count', async ({ club }) => {
    const { author, reader, postId } = await arrangePost(club);
    const { id } = await author.call('addComment', { postId, text: 'Rude' });
    await addReports(club, { targetType: 'comment', targetId: id }, 3);

    expect((await reader.call('getPost', { postId })).comments).toEqual([]);
    expect((await reader.call('wall')).posts).toMatchObject([
      { commentCount: 0, latestComment: null },
    ]);
  });

  test('the scheduled job hides a visible post that has three open reports', async ({ club }) => {
    const { author, reader } = await arrangePost(club, 3);
    await addReports(club, await addPost(author, 'Reported twice'), 2);
    await club.db.updateTable('posts').set({ visibility: 'visible' }).execute();

    await autoHideJob.run(club.getContext());

    expect(await listWallTexts(reader)).toEqual(['Reported twice']);
  });

  test('coaches get one gathered notice', async ({ club }) => {
    const { coach } = await arrangePost(club, 2);
    expect(await listNotices(coach)).toMatchObject([
      { title: 'New report to review', path: '/coach/moderation' },
    ]);
  });

  test('an author cannot report their own post', async ({ club }) => {
    const { author, target } = await arrangePost(club);
    await expect(author.call('report', { ...target, reason: 'Oops' })).rejects.toMatchObject({
      code: 'ownContent',
    });
  });

  test('an expired member cannot report a post', async ({ club }) => {
    const { target } = await arrangePost(club);
    const user = await club.addUser({ status: 'expired' });
    await expect(user.call('report', { ...target, reason: 'Spam' })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('a paused member cannot report a message, although still booked', async ({ club }) => {
    const { author, reader } = await arrangePost(club);
    const practiceId = await addOpenThread(club, [author, reader]);
    const { id } = await author.call('sendMessage', { practiceId, text: 'Hello' });
    await setMembershipStatus(club, reader, 'paused');

    const report = reader.call('report', { targetType: 'message', targetId: id, reason: 'Spam' });

    await expect(report).rejects.toMatchObject({ code: 'notFound' });
  });

  test('an author cannot prevent a report by blocking the reader', async ({ club }) => {
    const { author, reader, coach, target } = await arrangePost(club);
    await author.call('block', { userId: reader.id });
    await reader.call('report', { ...target, reason: 'Spam' });
    expect(await listQueueItems(coach)).toHaveLength(1);
  });
});

describe('the queue', () => {
  test('shows the content, the roster name and the reasons', async ({ club }) => {
    const { author, reader, coach, target } = await arrangePost(club, 1);
    await author.call('updateProfile', { displayName: 'Anonymous' });
    await reader.call('report', { ...target, reason: 'Privacy', details: 'That is my number' });

    expect(await listQueueItems(coach)).toMatchObject([
      {
        type: 'post',
        text: 'Buy now',
        author: { name: 'Anonymous' },
        rosterName: 'Bo Berg',
        reasons: ['Spam', 'Privacy: That is my number'],
      },
    ]);
  });

  test('does not identify a reporter', async ({ club }) => {
    const { coach, reporters } = await arrangePost(club, 1);
    const [{ id, name }] = reporters;
    expect(JSON.stringify(await listQueueItems(coach))).not.toMatch(new RegExp(`${id}|${name}`));
  });

  test('shows a reported message with its practice', async ({ club }) => {
    const { author, reader, coach } = await arrangePost(club);
    const practiceId = await addOpenThread(club, [author, reader]);
    const { id } = await author.call('sendMessage', { practiceId, text: 'Rude' });
    await reader.call('report', { targetType: 'message', targetId: id, reason: 'Harassment' });

    expect(await listQueueItems(coach)).toMatchObject([
      { type: 'message', text: 'Rude', practiceTitle: 'Track night' },
    ]);
  });

  test('ignores blocks', async ({ club }) => {
    const { author, coach } = await arrangePost(club, 1);
    await author.call('block', { userId: coach.id });
    expect(await listQueueItems(coach)).toHaveLength(1);
  });

  test('keeps an auto-hidden post whose reporters deleted their accounts', async ({ club }) => {
    const { coach, reporters } = await arrangePost(club, 3);
    for (const user of reporters) await user.call('deleteAccount');
    expect(await listQueueItems(coach)).toMatchObject([{ visibility: 'underReview', reasons: [] }]);
  });
});

describe('a review', () => {
  test('Dismiss restores the post, and the same users cannot hide it again', async ({ club }) => {
    const { reader, coach, target, reporters } = await arrangePost(club, 3);
    await coach.call('reviewContent', { ...target, decision: 'dismiss' });
    for (const user of reporters) await user.call('report', { ...target, reason: 'Again' });
    await autoHideJob.run(club.getContext());

    expect(await listWallTexts(reader)).toEqual(['Buy now']);
    expect(await listQueueItems(coach)).toEqual([]);
  });

  test.for([
    [2, ['Buy now']],
    [3, []],
  ] as const)(
    'after Dismiss, %i new reporters leave the Wall as %j',
    async ([count, expected], { club }) => {
      const { reader, coach, target } = await arrangePost(club, 3);
      await coach.call('reviewContent', { ...target, decision: 'dismiss' });
      await addReports(club, target, count);
      expect(await listWallTexts(reader)).toEqual(expected);
    },
  );

  test('Hide moves the post from the Wall and the queue to the hidden list', async ({ club }) => {
    const { reader, coach, target } = await arrangePost(club, 1);
    await coach.call('reviewContent', { ...target, decision: 'hide' });

    expect(await listWallTexts(reader)).toEqual([]);
    expect(await listQueueItems(coach)).toEqual([]);
    expect((await coach.call('listHiddenContent')).items).toMatchObject([{ text: 'Buy now' }]);
  });

  test('Restore undoes Hide', async ({ club }) => {
    const { reader, coach, target } = await arrangePost(club);
    await coach.call('reviewContent', { ...target, decision: 'hide' });
    await coach.call('reviewContent', { ...target, decision: 'restore' });
    expect(await listWallTexts(reader)).toEqual(['Buy now']);
  });

  test.for(['hide', 'dismiss'] as const)(
    'a coach cannot %s their own post',
    async (decision, { club }) => {
      const coach = await club.addUser({ role: 'coach' });
      const target = await addPost(coach);
      await addReports(club, target, 1);
      await expect(coach.call('reviewContent', { ...target, decision })).rejects.toMatchObject({
        code: 'ownContent',
      });
    },
  );
});

describe.for(['reader', 'author'] as const)('a block by the %s', (blockerName) => {
  async function arrangeBlock(club) {
    const post = await arrangePost(club);
    const blocker = post[blockerName];
    const blocked = blockerName === 'reader' ? post.author : post.reader;
    await blocker.call('block', { userId: blocked.id });
    return { ...post, blocker, blocked };
  }

  test('hides the author’s posts from the reader alone', async ({ club }) => {
    const { reader, coach } = await arrangeBlock(club);
    expect(await listWallTexts(reader)).toEqual([]);
    expect(await listWallTexts(coach)).toEqual(['Buy now']);
  });

  test('hides the author’s comments on the post of a third user', async ({ club }) => {
    const { author, reader, coach } = await arrangeBlock(club);
    const postId = (await addPost(coach)).targetId;
    await author.call('addComment', { postId, text: 'Hello' });

    expect((await reader.call('getPost', { postId })).comments).toEqual([]);
    expect((await reader.call('wall')).posts).toMatchObject([
      { commentCount: 0, latestComment: null },
    ]);
  });

  test('prevents comments on the author’s post', async ({ club }) => {
    const { reader, postId } = await arrangeBlock(club);
    await expect(reader.call('addComment', { postId, text: 'Hello' })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('is listed only for the blocker', async ({ club }) => {
    const { blocker, blocked } = await arrangeBlock(club);
    expect((await blocker.call('listBlockedUsers')).users).toEqual([
      { id: blocked.id, name: blocked.name },
    ]);
    expect((await blocked.call('listBlockedUsers')).users).toEqual([]);
  });

  test('is lifted only by the blocker', async ({ club }) => {
    const { reader, blocker, blocked } = await arrangeBlock(club);
    await blocked.call('unblock', { userId: blocker.id });
    expect(await listWallTexts(reader)).toEqual([]);
    await blocker.call('unblock', { userId: blocked.id });
    expect(await listWallTexts(reader)).toEqual(['Buy now']);
  });
});

test('a user cannot block themselves', async ({ club }) => {
  const user = await club.addUser();
  await expect(user.call('block', { userId: user.id })).rejects.toMatchObject({
    code: 'ownAccount',
  });
});

describe('a suspension', () => {
  async function arrangeSuspension(club, moderatorRole = 'coach', userRole = 'member') {
    const moderator = await club.addUser({ role: moderatorRole });
    const user = await club.addUser({ role: userRole });
    await moderator.call('suspendUser', { userId: user.id, reason: 'Spam' });
    return { moderator, user };
  }

  test('is shown to the user with its reason', async ({ club }) => {
    const { user } = await arrangeSuspension(club);
    expect((await user.call('me')).suspensionReason).toBe('Spam');
    expect(await listNotices(user)).toMatchObject([{ title: 'Your account is suspended' }]);
  });

  test('prevents posting until it is lifted', async ({ club }) => {
    const { moderator, user } = await arrangeSuspension(club);
    await expect(addPost(user)).rejects.toMatchObject({ code: 'forbidden' });
    await moderator.call('liftSuspension', { userId: user.id });
    await addPost(user, 'Sorry');
    expect(await listWallTexts(user)).toEqual(['Sorry']);
  });

  test('is logged once for admins, also when retried', async ({ club }) => {
    const { moderator, user } = await arrangeSuspension(club);
    await moderator.call('suspendUser', { userId: user.id, reason: 'Spam' });
    expect(await club.db.selectFrom('admin_log').select('description').execute()).toEqual([
      { description: 'Account suspended' },
    ]);
  });

  test('of a coach needs an admin', async ({ club }) => {
    await expect(arrangeSuspension(club, 'coach', 'coach')).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('takes a coach’s powers', async ({ club }) => {
    const { user } = await arrangeSuspension(club, 'admin', 'coach');
    await expect(listQueueItems(user)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('of a coach cannot be lifted by another coach', async ({ club }) => {
    const { user } = await arrangeSuspension(club, 'admin', 'coach');
    const coach = await club.addUser({ role: 'coach' });
    expect((await coach.call('listSuspensions')).suspensions).toMatchObject([
      { userId: user.id, canLift: false },
    ]);
    await expect(coach.call('liftSuspension', { userId: user.id })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('leaves one admin when two suspend each other at once', async ({ club }) => {
    const first = await club.addUser({ role: 'admin' });
    const second = await club.addUser({ role: 'admin' });
    const results = await Promise.allSettled([
      first.call('suspendUser', { userId: second.id, reason: 'Spam' }),
      second.call('suspendUser', { userId: first.id, reason: 'Spam' }),
    ]);
    expect(results.map((result) => result.status).toSorted()).toEqual(['fulfilled', 'rejected']);
  });
});
