import { expect, test } from 'vitest';
import { getGroupPace, getTargetSpread, suggestGroups } from '../src/pace-groups';
import { formatTimeRange } from '../src/paces';

/** Each athlete's id is their 5K time, as `m:ss`. */
function createAthletes(...times: string[]) {
  return times.map((time) => {
    const [minutes, seconds] = time.split(':').map(Number);
    return { athleteId: time, fiveKSec: minutes * 60 + seconds };
  });
}

const UNPACED_ATHLETE = { athleteId: 'newcomer', fiveKSec: null };

test('a band takes everyone less than 90 s slower than its fastest runner', () => {
  const athletes = createAthletes(
    '25:10',
    '20:59',
    '43:47',
    '19:29',
    '26:00',
    '16:04',
    '20:58',
    '25:00',
    '19:31',
  );

  expect(suggestGroups([UNPACED_ATHLETE, ...athletes])).toMatchObject([
    { name: 'Group 1', athleteIds: ['16:04'] },
    { name: 'Group 2', athleteIds: ['19:29', '19:31', '20:58'] },
    { name: 'Group 3', athleteIds: ['20:59'] },
    { name: 'Group 4', athleteIds: ['25:00', '25:10', '26:00'] },
    { name: 'Group 5', athleteIds: ['43:47'] },
    { name: 'Unpaced', athleteIds: ['newcomer'] },
  ]);
});

test('bands compare whole seconds', () => {
  expect(suggestGroups(createAthletes('20:00.4', '21:29.5'))).toHaveLength(2);
});

test('an empty roster gets no groups', () => {
  expect(suggestGroups([])).toEqual([]);
});

test.each([
  { times: ['26:00', '25:00', '25:10'], medianSec: 1510 },
  { times: ['26:00', '25:00'], medianSec: 1530 },
])('the median of $times is $medianSec s', ({ times, medianSec }) => {
  expect(getGroupPace([UNPACED_ATHLETE, ...createAthletes(...times)])).toEqual({
    fastestSec: 1500,
    medianSec,
    slowestSec: 1560,
  });
});

test('a group without race times has no pace', () => {
  expect(getGroupPace([UNPACED_ATHLETE])).toBeNull();
});

test('the spread runs from the fastest runner’s target to the slowest runner’s', () => {
  const pace = getGroupPace(createAthletes('25:00', '26:00'));
  expect(formatTimeRange(getTargetSpread(pace, 'interval', 400))).toBe('1:58–2:02');
});
