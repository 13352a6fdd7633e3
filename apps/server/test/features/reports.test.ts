import { addDays } from '@runclub/domain/calendar';
import Papa from 'papaparse';
import { describe, expect } from 'vitest';
import { test } from '../support/fixtures';

const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };

/** Adds a past practice with one booking in the given final status. */
async function addBooking(club, { athleteId }, date, status = 'attended') {
  await club.db
    .insertInto('bookings')
    .values({
      practice_id: await club.addPractice({ date }),
      athlete_id: athleteId,
      reservation: status === 'cancelled' ? 'released' : 'held',
      attended: status === 'attended',
      is_overdue: true,
      created_at: club.clock.getNow(),
    })
    .execute();
}

async function addFiveKs(user, timesByDate) {
  for (const [date, timeSec] of Object.entries(timesByDate)) {
    await user.call('addResult', { athleteId: user.athleteId, distance: '5k', date, timeSec });
  }
}

async function callAsCoach(club, name, input = FEBRUARY) {
  return (await club.addUser({ role: 'coach' })).call(name, input);
}

describe('attendance', () => {
  test('counts check-ins and no-shows for every week, empty ones included', async ({ club }) => {
    const user = await club.addUser();
    await addBooking(club, user, '2027-02-01');
    await addBooking(club, user, '2027-02-07', 'noShow');
    await addBooking(club, user, '2027-02-09', 'cancelled');
    await addBooking(club, user, '2027-02-28');

    expect(await callAsCoach(club, 'getAttendanceReport')).toMatchObject({
      attendedCount: 2,
      noShowCount: 1,
      weeks: [
        { weekStart: '2027-02-01', attendedCount: 1, noShowCount: 1 },
        { weekStart: '2027-02-08', attendedCount: 0, noShowCount: 0 },
        { weekStart: '2027-02-15', attendedCount: 0, noShowCount: 0 },
        { weekStart: '2027-02-22', attendedCount: 1, noShowCount: 0 },
      ],
    });
  });

  test('counts only the range’s part of a week that spans two years', async ({ club }) => {
    const user = await club.addUser();
    for (const date of ['2026-12-31', '2027-01-01', '2027-01-02']) {
      await addBooking(club, user, date);
    }
    const range = { from: '2027-01-01', to: '2027-01-01' };
    const { weeks } = await callAsCoach(club, 'getAttendanceReport', range);
    expect(weeks).toMatchObject([{ weekStart: '2026-12-28', attendedCount: 1 }]);
  });

  test('lists athletes from the most check-ins', async ({ club }) => {
    await addBooking(club, await club.addUser({ name: 'Ana' }), '2027-02-02', 'noShow');
    await addBooking(club, await club.addUser({ name: 'Ben' }), '2027-02-02');
    expect((await callAsCoach(club, 'getAttendanceReport')).athletes).toMatchObject([
      { name: 'Ben', attendedCount: 1, noShowCount: 0 },
      { name: 'Ana', attendedCount: 0, noShowCount: 1 },
    ]);
  });

  test.for([
    { from: '2027-02-02', to: '2027-02-01' },
    { from: '2007-02-01', to: '2027-02-01' },
  ])('refuses the range from $from to $to', async (range, { club }) => {
    await expect(callAsCoach(club, 'getAttendanceReport', range)).rejects.toThrow(/^to: /);
  });

  test('an athlete’s history lists attended practices, newest first', async ({ club }) => {
    const user = await club.addUser();
    await addBooking(club, user, '2027-02-02');
    await addBooking(club, user, '2027-02-09', 'noShow');
    await addBooking(club, user, '2027-02-16');
    expect(await user.call('athleteHistory', { athleteId: user.athleteId })).toMatchObject({
      attendedCount: 2,
      recentPractices: [{ date: '2027-02-16' }, { date: '2027-02-02' }],
    });
  });

  test('the next page of attended practices continues where the first ended', async ({ club }) => {
    const user = await club.addUser();
    for (let day = 0; day < 31; day++) await addBooking(club, user, addDays('2027-01-01', day));
    const { athleteId } = user;

    const { nextCursor } = await user.call('listAttendedPractices', { athleteId });
    const lastPage = await user.call('listAttendedPractices', { athleteId, cursor: nextCursor });

    expect(lastPage).toMatchObject({ practices: [{ date: '2027-01-01' }], nextCursor: null });
  });
});

describe('records', () => {
  test('lists the best record of the range with the time that it beat', async ({ club }) => {
    const times = {
      '2027-02-06': 1560,
      '2027-02-13': 1510,
      '2027-02-20': 1540,
      '2027-03-01': 1490,
    };
    await addFiveKs(await club.addUser(), times);
    expect((await callAsCoach(club, 'getRecordsReport')).records).toMatchObject([
      { date: '2027-02-13', timeSec: 1510, previousBestSec: 1560 },
    ]);
  });

  test('leaves out a tie with an earlier record', async ({ club }) => {
    await addFiveKs(await club.addUser(), { '2027-01-09': 1500, '2027-02-13': 1500 });
    expect((await callAsCoach(club, 'getRecordsReport')).records).toEqual([]);
  });
});

describe('progress baseline', () => {
  test.for([
    ['the last result before the range', { '2027-01-02': 1600, '2027-01-09': 1560 }, 1560],
    ['else the first in the range', { '2027-02-06': 1540, '2027-02-13': 1520 }, 1540],
    ['absent for an only result', {}, undefined],
  ])('is %s', async ([, earlierTimes, expectedSec], { club }) => {
    await addFiveKs(await club.addUser(), { ...earlierTimes, '2027-02-20': 1510 });
    const [progress] = (await callAsCoach(club, 'getProgressReport')).athletes;
    expect([progress.baseline?.timeSec, progress.latest.timeSec]).toEqual([expectedSec, 1510]);
  });
});

describe('absence', () => {
  async function listAbsentAthletes(club) {
    return (await callAsCoach(club, 'getAbsenceReport', {})).athletes;
  }

  test('starts 21 days after the last check-in', async ({ club }) => {
    await addBooking(club, await club.addUser({ name: 'Ana' }), '2027-02-08');
    await addBooking(club, await club.addUser({ name: 'Ben' }), '2027-02-09');
    expect(await listAbsentAthletes(club)).toMatchObject([
      { name: 'Ana', lastAttendedOn: '2027-02-08' },
    ]);
  });

  test('includes a child who last came over a year ago', async ({ club }) => {
    const athleteId = await club.addChild(await club.addUser({ plan: 'youth' }));
    await addBooking(club, { athleteId }, '2025-06-03');
    expect(await listAbsentAthletes(club)).toMatchObject([{ athleteId, lastAttendedOn: null }]);
  });

  test('leaves out a paused member', async ({ club }) => {
    await addBooking(club, await club.addUser({ status: 'paused' }), '2027-01-05');
    expect(await listAbsentAthletes(club)).toEqual([]);
  });
});

test.for([
  ['weeks', ['2027-02-01', '1', '0']],
  ['athletes', ["'=SUM(1,2)", '1', '0']],
  ['records', ["'=SUM(1,2)", '5K', '0:25:10', '2027-02-13', '0:26:00']],
  ['progress', ["'=SUM(1,2)", '1', '0:26:00', '0:25:10', '50']],
  ['away', ["'=SUM(1,2)", '2027-02-02']],
])('exports the %s table with names as text', async ([table, expectedRow], { club }) => {
  const user = await club.addUser({ name: '=SUM(1,2)' });
  await addBooking(club, user, '2027-02-02');
  await addFiveKs(user, { '2027-01-09': 1560, '2027-02-13': 1510 });

  const file = await callAsCoach(club, 'exportReport', { ...FEBRUARY, table });

  expect(Papa.parse(file.content, { delimiter: ',' }).data[1]).toEqual(expectedRow);
});
