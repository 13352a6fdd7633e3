import { expect, type Page } from '@playwright/test';
import {
  addOpenThread,
  addPost,
  addReports,
  createImage,
  createSidewaysPhoto,
  downloadPhoto,
  inspectImage,
  listWallTexts,
} from '@runclub/server/test/support/community';
import { clickButton, expectAccessible, getVisibleText, openAs, openTab } from './support/actions';
import { test } from './support/fixtures';
import { loseReplies } from './support/offline';

const OFFLINE_MESSAGE = "You're offline — try again when connected.";

async function attachPhotos(page: Page, files: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Add photos');
  await (
    await chooser
  ).setFiles(
    files.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox').fill(text);
  await page.keyboard.press('Enter');
}

/** Excludes the text box, which holds a message until it is sent. */
function getMessage(page: Page, text: string) {
  return getVisibleText(page, text).and(page.locator('div'));
}

test('acceptance 10: reports and block', async ({ page, club }) => {
  const author = await club.addUser({ name: 'Bo Berg' });
  const reader = await club.addUser();
  const ownPost = await addPost(reader, 'My own post');
  await author.call('addComment', { postId: ownPost.targetId, text: 'Comment by Bo' });
  const practiceId = await addOpenThread(club, [author, reader]);
  await author.call('sendMessage', { practiceId, text: 'Message by Bo' });
  await addPost(author, 'Older post by Bo');
  await addReports(club, await addPost(author, 'Buy now'), 2);
  await openAs(page, reader, '/community');

  await page.getByRole('button', { name: 'Options for Bo Berg’s post' }).first().click();
  await clickButton(page, 'Report');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await clickButton(page, 'Send report');
  await expect(getVisibleText(page, 'Older post by Bo')).toBeVisible();
  await expect(getVisibleText(page, 'Buy now')).toBeHidden();

  await clickButton(page, 'Options for Bo Berg’s post');
  await clickButton(page, 'Block author');
  await clickButton(page, 'Block');
  await expect(getVisibleText(page, 'by Bo')).toHaveCount(0);
  await expect(getVisibleText(page, 'My own post')).toBeVisible();
  await page.goto(`/practices/${practiceId}/chat`);
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();

  await openAs(page, await club.addUser({ role: 'coach' }), '/coach/moderation');
  await expect(getVisibleText(page, 'Buy now')).toBeVisible();
  await expect(getVisibleText(page, '3 reports')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 11: chat window', async ({ page, club }) => {
  const user = await club.addUser();
  const practiceId = await addOpenThread(club, [user]);
  await user.call('sendMessage', { practiceId, text: 'See you there' });
  // The practice ended on 2 March at 19:30.
  club.clock.set('2027-03-03T20:30:00-05:00');
  await openAs(page, user, `/practices/${practiceId}`);

  await clickButton(page, /Practice chat/);

  await expect(getVisibleText(page, 'This chat is read-only')).toBeVisible();
  await expect(getVisibleText(page, 'See you there')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('two browsers hold a conversation', async ({ page, otherPage, club }) => {
  const users = [await club.addUser(), await club.addUser()];
  const practiceId = await addOpenThread(club, users);
  await openAs(page, users[0], `/practices/${practiceId}/chat`);
  await sendMessage(page, 'Anyone driving?');
  await expect(getMessage(page, 'Anyone driving?')).toBeVisible();

  await openAs(otherPage, users[1]);
  await clickButton(otherPage, /Chats.*1 unread/);
  await clickButton(otherPage, /Track night.*Anyone driving/);
  await sendMessage(otherPage, 'Two seats free');
  await expect(getMessage(page, 'Two seats free')).toBeVisible();
  await sendMessage(page, 'Thank you');

  await expect(getMessage(otherPage, 'Thank you')).toBeVisible();
  await expectAccessible(otherPage);
});

test('a message whose reply was lost stays in the box, and is stored once', async ({
  page,
  club,
}) => {
  const user = await club.addUser();
  const practiceId = await addOpenThread(club, [user]);
  await openAs(page, user, `/practices/${practiceId}/chat`);
  await loseReplies(page, 'sendMessage', { times: 1 });

  await sendMessage(page, 'On my way');
  await expect(getVisibleText(page, OFFLINE_MESSAGE)).toBeVisible();
  await clickButton(page, 'Send');

  await expect(page.getByRole('textbox')).toBeEmpty();
  expect((await user.call('messages', { practiceId })).messages).toHaveLength(1);
});

test('with chat unreachable, the thread says so and the Wall works', async ({ page, club }) => {
  const user = await club.addUser();
  await addOpenThread(club, [user]);
  await addPost(user, 'Still here');
  await page.route('**/api/messages', (route) => route.abort());
  await openAs(page, user, '/community?view=chats');

  await clickButton(page, /Track night/);
  await expect(getVisibleText(page, 'Chat unavailable')).toBeVisible();
  await page.goBack();
  await openTab(page, 'Wall');

  await expect(getVisibleText(page, 'Still here')).toBeVisible();
});

test('a sideways photo with GPS data is posted upright, shrunk and without it', async ({
  page,
  club,
}) => {
  await openAs(page, await club.addUser(), '/wall/new');

  await attachPhotos(page, [await createSidewaysPhoto(2000)]);
  await clickButton(page, 'Post');
  await clickButton(page, 'View photo 1 of 1');

  const url = await page.getByRole('dialog').locator('img[src$="full.jpg"]').getAttribute('src');
  const image = await inspectImage(await downloadPhoto(club, new URL(url).pathname));
  expect(image).toEqual({ width: 800, height: 1600, exif: undefined, isTopRed: true });
});

test('Retry after a failed upload and a lost reply posts once', async ({ page, club }) => {
  const user = await club.addUser();
  await openAs(page, user, '/wall/new');
  await page.getByRole('textbox').fill('Race day');
  await attachPhotos(page, [await createImage().jpeg().toBuffer()]);
  await page.route('**/media/photos', (route) => route.abort(), { times: 1 });
  await loseReplies(page, 'createPost', { times: 1 });

  await clickButton(page, 'Post');
  await expect(getVisibleText(page, OFFLINE_MESSAGE)).toBeVisible();
  await clickButton(page, 'Retry');
  await expect.poll(() => listWallTexts(user)).toEqual(['Race day']);
  await clickButton(page, 'Retry');

  await expect(page.getByRole('button', { name: 'View photo 1 of 1' })).toBeVisible();
  expect(await listWallTexts(user)).toEqual(['Race day']);
});

test('the composer refuses a file that is no photo', async ({ page, club }) => {
  await openAs(page, await club.addUser(), '/wall/new');
  await attachPhotos(page, [Buffer.from('not a photo')]);
  await expect(getVisibleText(page, 'Choose a JPEG, PNG or WebP photo')).toBeVisible();
});

test('the composer keeps four of five photos', async ({ page, club }) => {
  await openAs(page, await club.addUser(), '/wall/new');

  await attachPhotos(page, Array(5).fill(await createImage().jpeg().toBuffer()));

  await expect(getVisibleText(page, 'the others were left out')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Post', exact: true })).toBeEnabled();
  await expect(page.getByRole('button', { name: /Remove photo/ })).toHaveCount(4);
});

test('scrolling the Wall loads older pages', async ({ page, club }) => {
  const user = await club.addUser();
  await addPost(user, 'The oldest post');
  for (let index = 0; index < 44; index++) await addPost(user);
  await openAs(page, user, '/community');
  await getVisibleText(page, 'Great session').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await getVisibleText(page, 'The oldest post').count()).toBe(1);
  }).toPass();
});

test('deleting a post from its own screen returns to the Wall', async ({ page, club }) => {
  const user = await club.addUser();
  await addPost(user);
  await openAs(page, user, '/community');
  await clickButton(page, 'Comment');
  await getVisibleText(page, 'No comments yet').waitFor();

  await clickButton(page, /Options for/);
  await clickButton(page, 'Delete');

  await expect(getVisibleText(page, 'Nothing on the Wall yet')).toBeVisible();
});

test('Unblock in Profile brings an author’s posts back', async ({ page, club }) => {
  const [author, reader] = [await club.addUser(), await club.addUser()];
  await addPost(author, 'Hello again');
  await reader.call('block', { userId: author.id });
  await openAs(page, reader, '/profile');

  await clickButton(page, 'Blocked users');
  await clickButton(page, 'Unblock');

  await expect(getVisibleText(page, 'You haven’t blocked anyone')).toBeVisible();
  expect(await listWallTexts(reader)).toEqual(['Hello again']);
});

test('a coach suspends an author from the queue, and lifts the suspension', async ({
  page,
  club,
}) => {
  const author = await club.addUser();
  await addReports(club, await addPost(author), 1);
  await openAs(page, await club.addUser({ role: 'coach' }), '/coach/moderation');

  await clickButton(page, 'Suspend user');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Repeated spam');
  await clickButton(page, 'Suspend');
  await expect(getVisibleText(page, 'Author suspended')).toBeVisible();
  await openTab(page, 'Suspended');
  await clickButton(page, 'Lift suspension');
  await clickButton(page.getByRole('dialog'), 'Lift suspension');

  await expect(getVisibleText(page, 'Nobody is suspended')).toBeVisible();
});
