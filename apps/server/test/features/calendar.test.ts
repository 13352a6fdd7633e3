import ICAL from 'ical.js';
import { describe, expect } from 'vitest';
import { addBookedUser, bookPractice, cancelBooking } from '../support/booking-actions';
import { test } from '../support/fixtures';
import { PRACTICE_FIELDS } from '../support/test-club';

async function fetchEvents(url) {
  const calendar = ICAL.Component.fromString(await (await fetch(url)).text());
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, location, startDate, endDate } = new ICAL.Event(component);
    return {
      uid,
      sequence,
      summary,
      location,
      start: startDate.toString(),
      end: endDate.toString(),
      status: component.getFirstPropertyValue('status'),
    };
  });
}

async function getFeedUrl(user) {
  return (await user.call('getCalendarFeed')).url;
}

async function addBookedFeed(club, fields = {}) {
  const practiceId = await club.addPractice(fields);
  const user = await addBookedUser(club, practiceId);
  return { practiceId, user, url: await getFeedUrl(user) };
}

describe('the calendar feed', () => {
  test('has the right times on both sides of a daylight saving change', async ({ club }) => {
    const { user, url } = await addBookedFeed(club);
    await bookPractice(user, await club.addPractice({ date: '2027-03-16' }));
    expect(await fetchEvents(url)).toMatchObject([
      { start: '2027-03-09T23:00:00Z', end: '2027-03-10T00:30:00Z' },
      { start: '2027-03-16T22:00:00Z', end: '2027-03-16T23:30:00Z' },
    ]);
  });

  test('preserves separators and long non-Latin text', async ({ club }) => {
    const title = 'Hills; drills, and 400s \\ 800s';
    const locationText = '駒沢オリンピック公園、'.repeat(8);
    const { url } = await addBookedFeed(club, { title, locationText });
    expect(await fetchEvents(url)).toMatchObject([{ summary: title, location: locationText }]);
  });

  test('lists two children’s practice once, without their names', async ({ club }) => {
    const parent = await club.addUser();
    const practiceId = await club.addPractice({ program: 'youth' });
    for (const name of ['Mia Lund', 'Leo Lund']) {
      await bookPractice(parent, practiceId, await club.addChild(parent, { name }));
    }
    const url = await getFeedUrl(parent);
    expect(await fetchEvents(url)).toHaveLength(1);
    expect(await (await fetch(url)).text()).not.toMatch(/Mia|Leo|Lund/);
  });

  test('omits other families’ bookings', async ({ club }) => {
    await addBookedFeed(club);
    expect(await fetchEvents(await getFeedUrl(await club.addUser()))).toEqual([]);
  });

  test('drops a booking that the member cancelled', async ({ club }) => {
    const { practiceId, user, url } = await addBookedFeed(club);
    await cancelBooking(user, practiceId);
    expect(await fetchEvents(url)).toEqual([]);
  });

  test('updates a moved practice under the same id', async ({ club }) => {
    const { practiceId, url } = await addBookedFeed(club);
    const [{ uid }] = await fetchEvents(url);
    const coach = await club.addUser({ role: 'coach' });
    await coach.call('updatePractice', { ...PRACTICE_FIELDS, practiceId, time: '17:00' });
    expect(await fetchEvents(url)).toMatchObject([
      { uid, sequence: 1, start: '2027-03-09T22:00:00Z' },
    ]);
  });

  test('keeps a cancelled practice and says so', async ({ club }) => {
    const { practiceId, url } = await addBookedFeed(club);
    const coach = await club.addUser({ role: 'coach' });
    await coach.call('cancelPractice', { practiceId });
    expect(await fetchEvents(url)).toMatchObject([
      { summary: 'Cancelled: Track night', status: 'CANCELLED', sequence: 1 },
    ]);
  });

  test('moves to a new address on a reset', async ({ club }) => {
    const { user, url } = await addBookedFeed(club);
    const reset = await user.call('resetCalendarFeed');
    expect((await fetch(url)).status).toBe(404);
    expect(await fetchEvents(reset.url)).toHaveLength(1);
  });

  test('is not served under another user’s signature', async ({ club }) => {
    const { user, url } = await addBookedFeed(club);
    const otherUser = await club.addUser();
    expect((await fetch(url.replace(user.id, otherUser.id))).status).toBe(404);
  });
});

test('one practice downloads as one event', async ({ club }) => {
  const practiceId = await club.addPractice({ weeks: 2 });
  const user = await club.addUser();
  const { url } = await user.call('getCalendarEvent', { practiceId });
  expect(await fetchEvents(url)).toMatchObject([
    { summary: 'Track night', start: '2027-03-09T23:00:00Z' },
  ]);
});

test.for(['bookings', 'practices'])(
  'a malformed %s address is not found',
  async (kind, { club }) => {
    expect((await fetch(`${club.url}/feeds/${kind}/not-an-id/é.ics`)).status).toBe(404);
  },
);
