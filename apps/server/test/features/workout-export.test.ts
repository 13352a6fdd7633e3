import fitDecoder from 'fit-decoder';
import { expect } from 'vitest';
import { test } from '../support/fixtures';

const RACE_TIME = { distance: '5k', timeSec: 1500 };
const WARMUP = { type: 'warmup', reps: 1, distanceM: null, durationSec: 600, zone: 'easy' };
const REPEATS = { type: 'run', reps: 6, distanceM: 400, durationSec: null, zone: 'interval' };
const REST = { type: 'rest', reps: 1, distanceM: null, durationSec: 90, zone: 'easy' };

/** Exports a workout, and reads the file back with an independent decoder. */
async function exportAndDecode(club, workoutFields, userFields = { raceTime: RACE_TIME }) {
  const user = await club.addUser(userFields);
  const workoutId = await club.addWorkout(workoutFields);
  const file = await user.call('exportWorkout', { workoutId, athleteId: user.athleteId });
  const { buffer } = Uint8Array.from(Buffer.from(file.content, file.encoding));
  const { records } = fitDecoder.parseRecords(fitDecoder.fit2json(buffer));
  const steps = records.filter(({ type }) => type === 'workout_step').map(({ data }) => data);
  return { file, records, steps };
}

/** The intensities of the steps in the order in which a watch runs them. */
function unrollRepeats(steps) {
  return steps.flatMap((step, index) => {
    if (step.duration_type !== 6) return [step.intensity];
    const round = steps.slice(step.duration_value, index).map(({ intensity }) => intensity);
    return Array(step.target_value - 1)
      .fill(round)
      .flat();
  });
}

test('the file is a running workout with the workout’s title', async ({ club }) => {
  const { records } = await exportAndDecode(club, { title: 'Easy start', steps: [WARMUP] });
  expect(records).toMatchObject([
    { type: 'file_id', data: { type: 5, time_created: club.clock.getNow() } },
    { type: 'workout', data: { sport: 'running', num_valid_steps: 1, wkt_name: 'Easy start' } },
    { type: 'workout_step' },
  ]);
});

test('a timed easy step targets 6:15–6:45/km for a 25:00 runner', async ({ club }) => {
  const { steps } = await exportAndDecode(club, { steps: [WARMUP] });
  expect(steps[0]).toMatchObject({
    duration_type: 0,
    duration_value: 600_000,
    target_type: 0,
    custom_target_value_low: 2469,
    custom_target_value_high: 2667,
  });
});

test('a 400 m interval targets 5 s/km either side of 4:54/km', async ({ club }) => {
  const { steps } = await exportAndDecode(club, { steps: [REPEATS] });
  expect(steps[0]).toMatchObject({
    duration_type: 1,
    duration_value: 40_000,
    custom_target_value_low: 3344,
    custom_target_value_high: 3460,
  });
});

test('six reps have five rests between them', async ({ club }) => {
  const { steps } = await exportAndDecode(club, { steps: [WARMUP, REPEATS, REST] });
  expect(unrollRepeats(steps).join(' ')).toBe(
    'warmup active rest active rest active rest active rest active rest active',
  );
});

test('two reps need no repeat step', async ({ club }) => {
  const { steps } = await exportAndDecode(club, { steps: [{ ...REPEATS, reps: 2 }, REST] });
  expect(steps.map(({ intensity }) => intensity)).toEqual(['active', 'rest', 'active']);
});

test('reps without a rest all repeat', async ({ club }) => {
  const { steps } = await exportAndDecode(club, { steps: [{ ...REPEATS, reps: 3 }] });
  expect(unrollRepeats(steps)).toEqual(['active', 'active', 'active']);
});

test('without a race time, a step has an open target and effort words', async ({ club }) => {
  const { steps } = await exportAndDecode(club, { steps: [WARMUP] }, {});
  expect(steps[0]).toMatchObject({ target_type: 2, notes: 'Relaxed, you can chat' });
});

test('a title that exceeds the name field leaves the steps readable', async ({ club }) => {
  const { steps } = await exportAndDecode(club, { title: '🏃'.repeat(80), steps: [WARMUP] });
  expect(steps).toMatchObject([{ duration_value: 600_000 }]);
});

test('the file name has the date and the title in ASCII', async ({ club }) => {
  const { file } = await exportAndDecode(club, { title: 'Côte 6 × 400/200', date: '2027-03-09' });
  expect(file.name).toBe('2027-03-09-cote-6-400-200.fit');
});
