import { describe, expect } from 'vitest';
import { listNotices } from '../support/booking-actions';
import { addOpenThread, setMembershipStatus } from '../support/community';
import { test } from '../support/fixtures';

async function arrangeThread(club) {
  const sender = await club.addUser();
  const reader = await club.addUser();
  const practiceId = await addOpenThread(club, [sender, reader]);
  return {
    sender,
    reader,
    practiceId,
    async sendText(text: string, user = sender) {
      const { id } = await user.call('sendMessage', { practiceId, text });
      return { targetType: 'message', targetId: id };
    },
    async readPage(options = {}) {
      const page = await reader.call('messages', { practiceId, ...options });
      return { ...page, texts: page.messages.map((message) => message.text) };
    },
  };
}

async function countUnread(user) {
  return (await user.call('home')).unreadChats;
}

describe('a thread', () => {
  test('is keyed by its practice and lists messages oldest first', async ({ club }) => {
    const { practiceId, sendText, readPage } = await arrangeThread(club);
    await sendText('One');
    await sendText('Two');
    expect(await readPage()).toMatchObject({
      thread: { id: `practice_${practiceId}` },
      texts: ['One', 'Two'],
    });
  });

  test('names its opening in the club’s time', async ({ club }) => {
    const practiceId = await club.addPractice({ date: '2027-03-14', time: '09:00' });
    const { thread } = await (
      await club.addUser({ role: 'coach' })
    ).call('getThread', { practiceId });
    expect(thread).toMatchObject({
      state: 'upcoming',
      opens: { date: '2027-03-12', time: '08:00' },
    });
  });

  test.for([
    ['before it opens', '2027-02-28T17:59:00-05:00', 'chatNotOpen'],
    ['24 hours after the end', '2027-03-03T19:30:00-05:00', 'chatReadOnly'],
  ])('refuses a message %s', async ([, now, code], { club }) => {
    const { sendText } = await arrangeThread(club);
    club.clock.set(now);
    await expect(sendText('Hello')).rejects.toMatchObject({ code });
  });

  test('keeps its members when the practice is cancelled', async ({ club }) => {
    const { practiceId, sendText, readPage } = await arrangeThread(club);
    await (await club.addUser({ role: 'coach' })).call('cancelPractice', { practiceId });
    await sendText('Park instead?');
    expect(await readPage()).toMatchObject({
      thread: { cancelled: true },
      texts: ['Park instead?'],
    });
  });

  test('keeps a member who did not show up', async ({ club }) => {
    const { sendText, readPage } = await arrangeThread(club);
    await club.db.updateTable('bookings').set({ is_overdue: true }).execute();
    await sendText('Missed you');
    expect((await readPage()).texts).toEqual(['Missed you']);
  });

  test('loses a member who cancels their booking', async ({ club }) => {
    const { reader, practiceId, readPage } = await arrangeThread(club);
    await reader.call('cancel', { practiceId, athleteId: reader.athleteId });
    await expect(readPage()).rejects.toMatchObject({ code: 'notFound' });
  });

  test('is unknown to a member who has not booked', async ({ club }) => {
    const { practiceId } = await arrangeThread(club);
    const user = await club.addUser();
    expect(await user.call('getThread', { practiceId })).toEqual({ thread: null });
    expect(await user.call('listThreads')).toEqual({ threads: [] });
  });

  test('does not exist for a youth practice, even for a coach', async ({ club }) => {
    const practiceId = await club.addPractice({ program: 'youth', date: '2027-03-02' });
    const coach = await club.addUser({ role: 'coach' });
    await expect(coach.call('sendMessage', { practiceId, text: 'Hello' })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('stores concurrent retries once', async ({ club }) => {
    const { sender, practiceId, readPage } = await arrangeThread(club);
    const input = { practiceId, text: 'Once', requestId: 'draft' };
    await Promise.all([1, 2, 3].map(() => sender.call('sendMessage', input)));
    expect((await readPage()).texts).toEqual(['Once']);
  });
});

describe('a poll', () => {
  test('returns each new message once', async ({ club }) => {
    const { sendText, readPage } = await arrangeThread(club);
    await sendText('Old');
    const { cursor } = await readPage();
    await sendText('New');

    const page = await readPage({ cursor });

    expect(page).toMatchObject({ isIncremental: true, texts: ['New'] });
    expect(await readPage({ cursor: page.cursor })).toMatchObject({
      isIncremental: true,
      texts: [],
    });
  });

  test.for([
    ['deletes a message', ({ sender }, target) => sender.call('deleteContent', target)],
    ['blocks the reader', ({ sender, reader }) => sender.call('block', { userId: reader.id })],
    ['deletes their account', ({ sender }) => sender.call('deleteAccount')],
  ] as const)('replaces the messages after the sender %s', async ([, removeMessage], { club }) => {
    const thread = await arrangeThread(club);
    const target = await thread.sendText('Removed');
    await thread.sendText('Kept', thread.reader);
    const { cursor } = await thread.readPage();

    await removeMessage(thread, target);

    expect(await thread.readPage({ cursor })).toMatchObject({
      isIncremental: false,
      texts: ['Kept'],
    });
  });

  test('delivers a message that commits after a later one was read', async ({ club }) => {
    const { sender, practiceId, sendText, readPage } = await arrangeThread(club);
    const { cursor } = await club.db.transaction().execute(async (transaction) => {
      await transaction
        .insertInto('messages')
        .values({
          practice_id: practiceId,
          author_id: sender.id,
          text: 'Slow',
          created_at: club.clock.getNow(),
        })
        .execute();
      await sendText('Fast');
      return readPage();
    });
    expect((await readPage({ cursor })).texts).toEqual(['Slow', 'Fast']);
  });

  test('continues from a page that limit cut short', async ({ club }) => {
    const { sendText, readPage } = await arrangeThread(club);
    for (const text of ['One', 'Two', 'Three']) await sendText(text);
    const page = await readPage({ limit: 2 });
    await sendText('Four');

    expect(page).toMatchObject({ hasEarlier: true, texts: ['Two', 'Three'] });
    expect(await readPage({ limit: 2, cursor: page.cursor })).toMatchObject({
      isIncremental: true,
      texts: ['Four'],
    });
  });
});

describe('the unread count', () => {
  test('counts the messages of others since the last read', async ({ club }) => {
    const { reader, sendText, readPage } = await arrangeThread(club);
    await sendText('Read');
    await readPage();
    await sendText('Own', reader);
    await sendText('Unread');

    expect(await countUnread(reader)).toBe(1);
    expect((await reader.call('listThreads')).threads).toMatchObject([
      { unreadCount: 1, latestMessage: { text: 'Unread' } },
    ]);
  });

  test('omits a blocked author’s messages, as does the preview', async ({ club }) => {
    const { sender, reader, sendText } = await arrangeThread(club);
    await sendText('Unread');
    await reader.call('block', { userId: sender.id });

    expect(await countUnread(reader)).toBe(0);
    expect((await reader.call('listThreads')).threads).toMatchObject([
      { unreadCount: 0, latestMessage: null },
    ]);
  });

  test('omits a hidden message', async ({ club }) => {
    const { reader, sendText } = await arrangeThread(club);
    const coach = await club.addUser({ role: 'coach' });
    await coach.call('reviewContent', { ...(await sendText('Rude')), decision: 'hide' });
    expect(await countUnread(reader)).toBe(0);
  });
});

describe('the notice', () => {
  test('gathers a thread’s messages, without a name or text', async ({ club }) => {
    const { sender, reader, practiceId, sendText } = await arrangeThread(club);
    await sendText('Secret one');
    await sendText('Secret two');

    const notices = await listNotices(reader);

    expect(notices).toMatchObject([
      { title: 'New chat messages', path: `/practices/${practiceId}/chat` },
    ]);
    expect(JSON.stringify(notices)).not.toMatch(new RegExp(`Secret|${sender.name}`));
  });

  test('is marked as read with the thread', async ({ club }) => {
    const { reader, sendText, readPage } = await arrangeThread(club);
    await sendText('Hello');
    await readPage();
    expect(await listNotices(reader)).toMatchObject([{ isRead: true }]);
  });

  test('skips the sender', async ({ club }) => {
    const { sender, sendText } = await arrangeThread(club);
    await sendText('Hello');
    expect(await listNotices(sender)).toEqual([]);
  });

  test('does not cross a block', async ({ club }) => {
    const { sender, reader, sendText } = await arrangeThread(club);
    await sender.call('block', { userId: reader.id });
    await sendText('Hello');
    expect(await listNotices(reader)).toEqual([]);
  });

  test('skips a booked member who has lost the chat', async ({ club }) => {
    const { reader, sendText } = await arrangeThread(club);
    await setMembershipStatus(club, reader, 'expired');
    await sendText('Hello');
    expect(await listNotices(reader)).toEqual([]);
  });

  test('reaches only the coaches who have written in the thread', async ({ club }) => {
    const { sendText } = await arrangeThread(club);
    const activeCoach = await club.addUser({ role: 'coach' });
    const otherCoach = await club.addUser({ role: 'coach' });
    await sendText('Questions?', activeCoach);
    await sendText('Which gate?');

    expect(await listNotices(activeCoach)).toHaveLength(1);
    expect(await listNotices(otherCoach)).toEqual([]);
  });
});
