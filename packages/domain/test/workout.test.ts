import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDuration } from '../src/duration';
import {
  convertStepLength,
  expandSteps,
  formatStepLength,
  getStepLength,
  getWorkoutTotals,
  MAX_STEP_DISTANCE_M,
} from '../src/workout';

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

test.for([
  [400, 'm', '400 m'],
  [1.5, 'km', '1500 m'],
  [2000, 'm', '2 km'],
  [12.5, 'km', '12.5 km'],
  [1, 'mi', '1 mi'],
  [2.5, 'mi', '2.5 mi'],
  [90, 's', '90 s'],
  [2.5, 'min', '2:30 min'],
  [600, 's', '10 min'],
])('a step of %s %s reads as %s', ([amount, unit, expected]) => {
  expect(formatStepLength({ ...repeats, ...convertStepLength({ amount, unit }) })).toBe(expected);
});

test('a distance survives the round trip through the editor’s unit', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_STEP_DISTANCE_M }), (distanceM) => {
      expect(convertStepLength(getStepLength({ ...repeats, distanceM })).distanceM).toBe(distanceM);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
