import { describe, expect } from 'vitest';
import { sendRemindersJob } from '../../src/features/notices/send-reminders-job';
import {
  addBookedUser,
  addSecondGuardian,
  bookPractice,
  cancelBooking,
  listNotices,
} from '../support/booking-actions';
import { test } from '../support/fixtures';
import { PRACTICE_FIELDS } from '../support/test-club';

async function addBookedPractice(club, fields = {}) {
  const practiceId = await club.addPractice(fields);
  const coach = await club.addUser({ role: 'coach' });
  return { practiceId, coach, user: await addBookedUser(club, practiceId) };
}

async function addBookedSeries(club) {
  const { practiceId, coach, user } = await addBookedPractice(club, { weeks: 3 });
  await user.call('bookSeries', { practiceId, athleteId: user.athleteId });
  return { practiceId, coach, user };
}

/** Two booked children, the second of whom has two guardians. */
async function addBookedFamily(club) {
  const practiceId = await club.addPractice({ program: 'youth' });
  const parent = await club.addUser();
  const childIds = [await club.addChild(parent), await club.addChild(parent, { name: 'Leo Lund' })];
  for (const childId of childIds) await bookPractice(parent, practiceId, childId);
  const guardians = [parent, await addSecondGuardian(club, childIds[1])];
  return { practiceId, guardians, coach: await club.addUser({ role: 'coach' }) };
}

async function listTitles(user) {
  return (await listNotices(user)).map((notice) => notice.title);
}

async function listAnnouncementTexts(user) {
  return (await user.call('listAnnouncements')).announcements.map(({ text }) => text);
}

describe('cancelling a practice', () => {
  test('pushes its day, time and title', async ({ club }) => {
    const fields = { title: 'track session', date: '2027-03-04' };
    const { practiceId, coach, user } = await addBookedPractice(club, fields);
    await user.call('setPushToken', { token: 'ExponentPushToken[phone]' });

    await coach.call('cancelPractice', { practiceId });
    await club.runQueuedJobs();

    expect(club.push.sent).toMatchObject([
      {
        to: 'ExponentPushToken[phone]',
        title: 'Practice cancelled',
        body: 'Thu 6:00 PM track session',
        data: { practiceId },
      },
    ]);
  });

  test('tells each guardian once', async ({ club }) => {
    const { practiceId, coach, guardians } = await addBookedFamily(club);
    await coach.call('cancelPractice', { practiceId });
    for (const guardian of guardians)
      expect(await listTitles(guardian)).toEqual(['Practice cancelled']);
  });

  test('twice tells once', async ({ club }) => {
    const { practiceId, coach, user } = await addBookedPractice(club);
    await coach.call('cancelPractice', { practiceId });
    await coach.call('cancelPractice', { practiceId });
    expect(await listTitles(user)).toEqual(['Practice cancelled']);
  });

  test('and the following sends each person one notice about their own weeks', async ({ club }) => {
    const { practiceId, coach, user } = await addBookedSeries(club);
    const lastId = (await coach.call('schedule')).practices.at(-1).id;
    const lastWeekUser = await addBookedUser(club, lastId);

    await coach.call('cancelPractice', { practiceId, scope: 'following' });

    expect(await listTitles(user)).toEqual(['3 practices cancelled']);
    expect(await listNotices(lastWeekUser)).toMatchObject([
      { body: 'Tue 6:00 PM Track night (23 Mar)', path: `/practices/${lastId}` },
    ]);
  });

  test('after its end tells nobody', async ({ club }) => {
    const { practiceId, coach, user } = await addBookedPractice(club);
    club.clock.set('2027-03-09T19:30:00-05:00');
    await coach.call('cancelPractice', { practiceId });
    expect(await listTitles(user)).toEqual([]);
  });
});

describe('editing a practice', () => {
  test.for([
    [{ time: '19:00' }, ['Practice changed']],
    [{ locationText: 'Indoor arena' }, ['Practice changed']],
    [{ description: 'Bring spikes', capacity: 30 }, []],
    [{ time: '19:00', scope: 'following' }, ['3 practices changed']],
  ])('with %o sends %o', async ([change, expectedTitles], { club }) => {
    const { practiceId, coach, user } = await addBookedSeries(club);
    await coach.call('updatePractice', { ...PRACTICE_FIELDS, practiceId, ...change });
    expect(await listTitles(user)).toEqual(expectedTitles);
  });

  test('gives the old and the new time', async ({ club }) => {
    const { practiceId, coach, user } = await addBookedPractice(club, { date: '2027-03-02' });
    await coach.call('updatePractice', {
      ...PRACTICE_FIELDS,
      practiceId,
      date: '2027-03-03',
      time: '06:30',
    });
    expect((await listNotices(user))[0].body).toBe(
      'Tue 6:00 PM Track night is now Wed 3 Mar, 6:30 AM for 90 min, at Riverside Stadium',
    );
  });
});

describe('a reminder', () => {
  function sendRemindersAt(club, instant) {
    club.clock.set(instant);
    return sendRemindersJob.run(club.getContext());
  }

  test('is sent once', async ({ club }) => {
    const { user } = await addBookedPractice(club);
    await sendRemindersAt(club, '2027-03-09T16:00:00-05:00');
    await sendRemindersAt(club, '2027-03-09T16:05:00-05:00');
    expect(await listTitles(user)).toEqual(['Practice coming up']);
  });

  test('is not sent for a cancelled booking', async ({ club }) => {
    const { practiceId, user } = await addBookedPractice(club);
    await cancelBooking(user, practiceId);
    await sendRemindersAt(club, '2027-03-09T16:00:00-05:00');
    expect(await listTitles(user)).toEqual([]);
  });

  test('is sent again after the practice moves', async ({ club }) => {
    const { practiceId, coach, user } = await addBookedPractice(club);
    await sendRemindersAt(club, '2027-03-09T16:00:00-05:00');
    await coach.call('updatePractice', { ...PRACTICE_FIELDS, practiceId, date: '2027-03-10' });
    await sendRemindersAt(club, '2027-03-10T17:30:00-05:00');
    expect(await listTitles(user)).toEqual([
      'Practice coming up',
      'Practice changed',
      'Practice coming up',
    ]);
  });
});

describe('an announcement', () => {
  const text = 'Bring a light';

  test.for([
    [{ status: 'active' }, [text]],
    [{ status: 'paused' }, [text]],
    [{ status: 'expired', role: 'coach' }, [text]],
    [{ status: 'expired' }, []],
  ])('to the club gives a user with %o the texts %o', async ([fields, expectedTexts], { club }) => {
    const user = await club.addUser(fields);
    const coach = await club.addUser({ role: 'coach' });
    await coach.call('createAnnouncement', { text });
    expect(await listAnnouncementTexts(user)).toEqual(expectedTexts);
    expect((await listNotices(user)).map((notice) => notice.body)).toEqual(expectedTexts);
  });

  test.for(['club', 'practice'])('to the %s reaches both guardians', async (audience, { club }) => {
    const { practiceId, coach, guardians } = await addBookedFamily(club);
    await coach.call('createAnnouncement', audience === 'club' ? { text } : { text, practiceId });
    for (const guardian of guardians) {
      expect(await listAnnouncementTexts(guardian)).toEqual([text]);
      expect(await listNotices(guardian)).toMatchObject([{ body: text }]);
    }
  });

  test('to a practice does not reach those who have not booked', async ({ club }) => {
    const { practiceId, coach } = await addBookedPractice(club);
    const otherUser = await club.addUser();
    await coach.call('createAnnouncement', { text, practiceId });
    expect(await listAnnouncementTexts(otherUser)).toEqual([]);
    expect(await listNotices(otherUser)).toEqual([]);
  });

  test('to a cancelled practice reaches those who had booked', async ({ club }) => {
    const { practiceId, coach, user } = await addBookedPractice(club);
    await coach.call('cancelPractice', { practiceId });
    await coach.call('createAnnouncement', { text, practiceId });
    expect(await listAnnouncementTexts(user)).toEqual([text]);
  });

  test.for([
    ['2027-03-08T08:00:00-05:00', ['Practice', 'Club']],
    ['2027-03-09T23:00:00-05:00', ['Practice']],
    ['2027-03-10T00:00:00-05:00', []],
  ])('list at %s holds %o', async ([instant, expectedTexts], { club }) => {
    const { practiceId, coach, user } = await addBookedPractice(club);
    await coach.call('createAnnouncement', { text: 'Club' });
    await coach.call('createAnnouncement', { text: 'Practice', practiceId });
    club.clock.set(instant);
    expect(await listAnnouncementTexts(user)).toEqual(expectedTexts);
  });

  test('that is retried goes out once', async ({ club }) => {
    const { coach, user } = await addBookedPractice(club);
    await coach.call('createAnnouncement', { text, requestId: 'first' });
    await coach.call('createAnnouncement', { text, requestId: 'first' });
    expect(await listNotices(user)).toHaveLength(1);
  });

  test('that is deleted before delivery is not mailed', async ({ club }) => {
    const { coach } = await addBookedPractice(club);
    await coach.call('deleteAnnouncement', await coach.call('createAnnouncement', { text }));
    await club.runQueuedJobs();
    expect(club.mailer.sent).toEqual([]);
  });
});
