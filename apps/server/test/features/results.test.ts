import { describe, expect } from 'vitest';
import { test } from '../support/fixtures';

const FIVE_K = { distance: '5k', timeSec: 1500, date: '2027-02-20' };
const FAST_MILE = { distance: 'mile', timeSec: 290 };

function addResult(user, fields = {}) {
  return user.call('addResult', { athleteId: user.athleteId, ...FIVE_K, ...fields });
}

function setRaceTime(user, fields = {}) {
  return user.call('setRaceTime', { athleteId: user.athleteId, ...FIVE_K, ...fields });
}

function getHistory(user) {
  return user.call('athleteHistory', { athleteId: user.athleteId });
}

describe('results', () => {
  test('26:00, 25:10 and 25:40 give a PR of 25:10 and three chart points', async ({ club }) => {
    const user = await club.addUser();
    await addResult(user, { timeSec: 1540, date: '2027-02-20' });
    await addResult(user, { timeSec: 1560, date: '2027-01-09' });
    await addResult(user, { timeSec: 1510, date: '2027-01-30' });

    expect(await getHistory(user)).toMatchObject({
      records: [{ distance: '5k', timeSec: 1510 }],
      progress: [
        { date: '2027-01-09', fiveKSec: 1560 },
        { date: '2027-01-30', fiveKSec: 1510 },
        { date: '2027-02-20', fiveKSec: 1540 },
      ],
    });
  });

  test.for([
    [1499, true],
    [1500, false],
    [1501, false],
  ])('%i s after 1500 s has isNewRecord %s', async ([timeSec, isNewRecord], { club }) => {
    const user = await club.addUser();
    await addResult(user);
    expect(await addResult(user, { timeSec, date: '2027-02-27' })).toMatchObject({ isNewRecord });
  });

  test('a retry stores one result, also while the first call is in flight', async ({ club }) => {
    const user = await club.addUser();
    const [first, retry] = await Promise.all([addResult(user), addResult(user)]);
    expect(retry.id).toBe(first.id);
    expect((await getHistory(user)).progress).toHaveLength(1);
  });

  test('a tie leaves the record with the earlier result', async ({ club }) => {
    const user = await club.addUser();
    const { id } = await addResult(user);
    await addResult(user, { date: '2027-02-27' });
    expect((await getHistory(user)).records).toMatchObject([{ id }]);
  });

  test('each distance has its own record, with no eight-minute floor', async ({ club }) => {
    const user = await club.addUser();
    await addResult(user);
    await addResult(user, FAST_MILE);
    expect((await getHistory(user)).records).toMatchObject([FAST_MILE, FIVE_K]);
  });

  test('deleting the record restores the previous one', async ({ club }) => {
    const user = await club.addUser();
    await addResult(user);
    const { id } = await addResult(user, { timeSec: 900 });
    await user.call('deleteResult', { id });
    expect((await getHistory(user)).records).toMatchObject([FIVE_K]);
  });

  test('correcting a result changes the record', async ({ club }) => {
    const user = await club.addUser();
    const { id } = await addResult(user, { timeSec: 900 });
    await user.call('updateResult', { id, ...FIVE_K });
    expect((await getHistory(user)).records).toMatchObject([{ id, ...FIVE_K }]);
  });

  test('an 8:00 marathon is refused', async ({ club }) => {
    const adding = addResult(await club.addUser(), { distance: 'marathon', timeSec: 480 });
    await expect(adding).rejects.toThrow(/^timeSec: .*world record/);
  });

  test('a date after the club’s today is refused', async ({ club }) => {
    club.clock.set('2027-03-02T03:00:00Z');
    const adding = addResult(await club.addUser(), { date: '2027-03-02' });
    await expect(adding).rejects.toThrow(/^date: .*future/);
  });

  test('a coach’s result leaves paces alone', async ({ club }) => {
    const user = await club.addUser();
    await addResult(await club.addUser({ role: 'coach' }), { athleteId: user.athleteId });
    expect(await getHistory(user)).toMatchObject({
      athlete: { raceTime: null },
      progress: [{ source: 'coach' }],
    });
  });

  test('a result sets paces on request, through the equivalent of a fast mile', async ({
    club,
  }) => {
    const user = await club.addUser();
    await addResult(user, { ...FAST_MILE, updatePaces: true });
    expect((await getHistory(user)).athlete.raceTime).toEqual({ distance: '5k', timeSec: 964 });
  });
});

describe('setRaceTime', () => {
  test('sets paces and records a dated result', async ({ club }) => {
    const user = await club.addUser();
    await setRaceTime(user);
    expect(await getHistory(user)).toMatchObject({
      athlete: { raceTime: { distance: '5k', timeSec: 1500 } },
      progress: [{ ...FIVE_K, source: 'self' }],
    });
  });

  test('records no result for an estimate', async ({ club }) => {
    const user = await club.addUser();
    await setRaceTime(user, { date: null });
    expect(await getHistory(user)).toMatchObject({
      athlete: { raceTime: { timeSec: 1500 } },
      progress: [],
    });
  });

  test('does not record the same race twice', async ({ club }) => {
    const user = await club.addUser();
    await Promise.all([setRaceTime(user), setRaceTime(user)]);
    expect((await getHistory(user)).progress).toHaveLength(1);
  });

  test('names the limit for a mile under eight minutes', async ({ club }) => {
    await expect(setRaceTime(await club.addUser(), FAST_MILE)).rejects.toThrow('8 minutes');
  });

  test('keeps the mile, not its 5K equivalent, as the result', async ({ club }) => {
    const user = await club.addUser();
    await setRaceTime(user, { ...FAST_MILE, allowEquivalent: true });
    expect(await getHistory(user)).toMatchObject({
      athlete: { raceTime: { distance: '5k', timeSec: 964 } },
      records: [FAST_MILE],
    });
  });
});

describe('time trial', () => {
  async function arrangeTimeTrial(club, date = '2027-03-01') {
    const coach = await club.addUser({ role: 'coach' });
    const practiceId = await club.addPractice({ date });
    const runners = [await club.addUser(), await club.addUser()];
    return {
      runners,
      listResults: async () => (await coach.call('getTimeTrial', { practiceId })).results,
      saveTimes: (times, fields = {}) =>
        coach.call('saveTimeTrial', {
          practiceId,
          distance: '5k',
          entries: times.map((timeSec, index) => ({
            athleteId: runners[index].athleteId,
            timeSec,
          })),
          ...fields,
        }),
    };
  }

  test('marks the times that are new records', async ({ club }) => {
    const { runners, saveTimes, listResults } = await arrangeTimeTrial(club);
    for (const runner of runners) await addResult(runner);
    await saveTimes([1490, 1500]);
    expect(await listResults()).toMatchObject([
      { timeSec: 1490, date: '2027-03-01', isNewRecord: true },
      { timeSec: 1500, date: '2027-03-01', isNewRecord: false },
    ]);
  });

  test('saving again corrects only the athletes sent', async ({ club }) => {
    const { saveTimes, listResults } = await arrangeTimeTrial(club);
    await saveTimes([900, 1600]);
    await saveTimes([1500]);
    expect(await listResults()).toMatchObject([{ timeSec: 1500 }, { timeSec: 1600 }]);
  });

  test('a null time removes the result', async ({ club }) => {
    const { saveTimes, listResults } = await arrangeTimeTrial(club);
    await saveTimes([1500, 1600]);
    await saveTimes([null]);
    expect(await listResults()).toMatchObject([{ timeSec: 1600 }]);
  });

  test('one impossible time refuses all, and names its entry', async ({ club }) => {
    const { saveTimes, listResults } = await arrangeTimeTrial(club);
    await expect(saveTimes([1500, 150])).rejects.toThrow('entries[1].timeSec');
    expect(await listResults()).toEqual([]);
  });

  test('sets paces on request', async ({ club }) => {
    const { runners, saveTimes } = await arrangeTimeTrial(club);
    await saveTimes([1500, 1600], { updatePaces: true });
    expect((await getHistory(runners[1])).athlete.raceTime.timeSec).toBe(1600);
  });

  test('is refused before the day of the practice', async ({ club }) => {
    const { saveTimes } = await arrangeTimeTrial(club, '2027-03-02');
    await expect(saveTimes([1500])).rejects.toMatchObject({ code: 'practiceInFuture' });
  });
});
