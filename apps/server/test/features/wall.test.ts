import { describe, expect } from 'vitest';
import { listNotices } from '../support/booking-actions';
import { addPost, listWallTexts } from '../support/community';
import { test } from '../support/fixtures';

describe('posts', () => {
  test('a post shows its author and the club’s time', async ({ club }) => {
    const author = await club.addUser({ name: 'Marcus Adeyemi', role: 'coach' });
    await addPost(author, ' Two\nlines ');
    expect((await (await club.addUser()).call('wall')).posts).toMatchObject([
      {
        author: { id: author.id, name: 'Marcus Adeyemi', isCoach: true },
        text: 'Two\nlines',
        date: '2027-03-01',
        time: '09:00',
      },
    ]);
  });

  test('a new post between two pages neither repeats nor skips one', async ({ club }) => {
    const user = await club.addUser();
    const texts = Array.from({ length: 25 }, (_, index) => `Post ${index}`);
    for (const text of texts) await addPost(user, text);

    const firstPage = await user.call('wall');
    await addPost(user, 'Between the pages');
    const lastPage = await user.call('wall', { cursor: firstPage.nextCursor });

    const posts = [...firstPage.posts, ...lastPage.posts];
    expect(posts.map((post) => post.text)).toEqual(texts.toReversed());
    expect(lastPage.nextCursor).toBeNull();
  });

  test('2,000 characters are accepted, with an emoji counted once', async ({ club }) => {
    const user = await club.addUser();
    await addPost(user, '🏃'.repeat(2000));
    expect(await listWallTexts(user)).toEqual(['🏃'.repeat(2000)]);
  });

  test.for([
    ['2,001 characters', 'x'.repeat(2001), 'Enter text of at most 2,000 characters'],
    ['only white space', ' \n ', 'Write something or add a photo'],
  ])('a post of %s is refused', async ([, text, expected], { club }) => {
    await expect(addPost(await club.addUser(), text)).rejects.toMatchObject({
      fields: { text: expected },
    });
  });

  test('concurrent retries create one post', async ({ club }) => {
    const user = await club.addUser();
    const input = { text: 'Once', requestId: 'draft' };
    await Promise.all([1, 2, 3].map(() => user.call('createPost', input)));
    expect(await listWallTexts(user)).toEqual(['Once']);
  });

  test('a retry with an edited draft replaces the post', async ({ club }) => {
    const user = await club.addUser();
    await user.call('createPost', { text: 'Frist', requestId: 'draft' });
    await user.call('createPost', { text: 'First', requestId: 'draft' });
    expect(await listWallTexts(user)).toEqual(['First']);
  });

  test('a retry cannot rewrite a reported post', async ({ club }) => {
    const user = await club.addUser();
    const { id } = await user.call('createPost', { text: 'Rude', requestId: 'draft' });
    await (
      await club.addUser()
    ).call('report', { targetType: 'post', targetId: id, reason: 'Rude' });

    const retry = user.call('createPost', { text: 'Polite', requestId: 'draft' });

    await expect(retry).rejects.toMatchObject({ code: 'alreadyPosted' });
    expect(await listWallTexts(user)).toEqual(['Rude']);
  });

  test('two users may send the same requestId', async ({ club }) => {
    const user = await club.addUser();
    await user.call('createPost', { text: 'Mine', requestId: 'draft' });
    await (await club.addUser()).call('createPost', { text: 'Theirs', requestId: 'draft' });
    expect(await listWallTexts(user)).toEqual(['Theirs', 'Mine']);
  });

  test('a paused member keeps the Wall', async ({ club }) => {
    const user = await club.addUser({ status: 'paused' });
    await addPost(user, 'Back soon');
    expect(await listWallTexts(user)).toEqual(['Back soon']);
  });
});

describe('comments', () => {
  async function arrangePost(club) {
    const author = await club.addUser();
    const target = await addPost(author);
    return { author, reader: await club.addUser(), target, postId: target.targetId };
  }

  test('the feed shows their count and the latest', async ({ club }) => {
    const { author, reader, postId } = await arrangePost(club);
    await author.call('addComment', { postId, text: 'First' });
    await reader.call('addComment', { postId, text: 'Second' });
    expect((await reader.call('wall')).posts).toMatchObject([
      { commentCount: 2, latestComment: { text: 'Second', author: { id: reader.id } } },
    ]);
  });

  test('a retry adds one comment', async ({ club }) => {
    const { reader, postId } = await arrangePost(club);
    const input = { postId, text: 'Once', requestId: 'draft' };
    await reader.call('addComment', input);
    const { id } = await reader.call('addComment', input);
    expect((await reader.call('getPost', { postId })).comments).toMatchObject([{ id }]);
  });

  test('an author deletes their comment', async ({ club }) => {
    const { reader, postId } = await arrangePost(club);
    const { id } = await reader.call('addComment', { postId, text: 'Oops' });
    await reader.call('deleteContent', { targetType: 'comment', targetId: id });
    expect((await reader.call('getPost', { postId })).comments).toEqual([]);
  });

  test('deleting a post deletes its comments', async ({ club }) => {
    const { author, reader, target, postId } = await arrangePost(club);
    await reader.call('addComment', { postId, text: 'Nice' });
    await author.call('deleteContent', target);
    expect(await club.db.selectFrom('contents').select('id').execute()).toEqual([]);
  });

  test('the post’s author gets one notice, without a name or text', async ({ club }) => {
    const { author, reader, postId } = await arrangePost(club);
    await reader.call('addComment', { postId, text: 'Bravo' });
    await reader.call('addComment', { postId, text: 'Bravo again' });

    const notices = await listNotices(author);

    expect(notices).toMatchObject([{ title: 'New comment on your post', path: `/wall/${postId}` }]);
    expect(JSON.stringify(notices)).not.toMatch(new RegExp(`Bravo|${reader.name}`));
  });

  test('opening the post marks its notice as read', async ({ club }) => {
    const { author, reader, postId } = await arrangePost(club);
    await reader.call('addComment', { postId, text: 'Bravo' });
    await author.call('getPost', { postId });
    expect(await listNotices(author)).toMatchObject([{ isRead: true }]);
  });

  test('an author’s own comment causes no notice', async ({ club }) => {
    const { author, postId } = await arrangePost(club);
    await author.call('addComment', { postId, text: 'One more thing' });
    expect(await listNotices(author)).toEqual([]);
  });
});
