import { expect, test } from 'vitest';
import { formatDuration } from '../src/duration';
import { expandSteps, getWorkoutTotals } from '../src/workout';

const repeats = { type: 'run', reps: 6, distanceM: 400, durationSec: null, zone: 'interval' };
const rest = { type: 'rest', reps: 1, distanceM: null, durationSec: 90, zone: 'easy' };

function listSegmentTypes(steps) {
  return expandSteps(steps, 1500).map((segment) => segment.type);
}

test('a rest after a repeated run goes between its reps', () => {
  expect(listSegmentTypes([{ ...repeats, reps: 3 }, rest])).toEqual([
    'run',
    'rest',
    'run',
    'rest',
    'run',
  ]);
});

test('a rest after a single run follows it', () => {
  expect(listSegmentTypes([{ ...repeats, reps: 1 }, rest])).toEqual(['run', 'rest']);
});

test('a second rest follows the whole set', () => {
  expect(listSegmentTypes([{ ...repeats, reps: 2 }, rest, rest])).toEqual([
    'run',
    'rest',
    'run',
    'rest',
  ]);
});

test('6 × 400 m with 90 s rest takes a 25:00 runner 19:16', () => {
  expect(formatDuration(getWorkoutTotals([repeats, rest], 1500).durationSec)).toBe('19:16');
});
