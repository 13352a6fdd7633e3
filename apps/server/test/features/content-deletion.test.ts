import { describe, expect } from 'vitest';
import { purgeDeletedContentJob } from '../../src/features/moderation/delete-content';
import { addPost, addReports, listWallTexts } from '../support/community';
import { test } from '../support/fixtures';

async function arrangeDeletedPost(club) {
  const author = await club.addUser();
  const coach = await club.addUser({ role: 'coach' });
  const target = await addPost(author, 'Buy now');
  await addReports(club, target, 1);
  await author.call('deleteContent', target);
  return { author, coach, target };
}

describe('a reported post that its author deletes', () => {
  test('leaves everyone’s Wall', async ({ club }) => {
    const { author, coach } = await arrangeDeletedPost(club);
    expect(await listWallTexts(author)).toEqual([]);
    expect(await listWallTexts(coach)).toEqual([]);
  });

  test('stays in the queue until it is reviewed', async ({ club }) => {
    const { coach } = await arrangeDeletedPost(club);

    await purgeDeletedContentJob.run(club.getContext());

    expect((await coach.call('getModerationQueue')).items).toMatchObject([
      { text: 'Buy now', visibility: 'deleted', reasons: ['Spam'], canSuspend: true },
    ]);
  });

  test('is not restored by Dismiss', async ({ club }) => {
    const { coach, target } = await arrangeDeletedPost(club);
    await coach.call('reviewContent', { ...target, decision: 'dismiss' });
    expect(await listWallTexts(coach)).toEqual([]);
  });

  test('is purged after its review', async ({ club }) => {
    const { coach, target } = await arrangeDeletedPost(club);
    await coach.call('reviewContent', { ...target, decision: 'dismiss' });

    await purgeDeletedContentJob.run(club.getContext());

    expect(await club.db.selectFrom('posts').select('id').execute()).toEqual([]);
  });
});

test('a reported comment stays in the queue when its post is deleted', async ({ club }) => {
  const author = await club.addUser();
  const coach = await club.addUser({ role: 'coach' });
  const post = await addPost(author);
  const { id } = await author.call('addComment', { postId: post.targetId, text: 'Rude' });
  await addReports(club, { targetType: 'comment', targetId: id }, 1);

  await author.call('deleteContent', post);

  expect((await coach.call('getModerationQueue')).items).toMatchObject([{ text: 'Rude' }]);
});
