import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatDuration, formatDurationInWords, formatDurationWithHours } from '../src/duration';
import { DISTANCES } from '../src/paces';
import { checkPaceTime, checkResultTime, convertToPaceTime } from '../src/race-time';
import { parseTypedTime } from '../src/typed-time';

describe('parseTypedTime', () => {
  test.for([
    ['25:00', '5k', '0:25:00'],
    ['0:25:00', '5k', '0:25:00'],
    ['25.00', '5k', '0:25:00'],
    ['25,10', '5k', '0:25:10'],
    [' 25 10 ', '5k', '0:25:10'],
    ['25', '5k', '0:25:00'],
    ['2510', '5k', '0:25:10'],
    ['25\'10"', '5k', '0:25:10'],
    ['25:10.5', '5k', '0:25:11'],
    ['٢٥:١٠', '5k', '0:25:10'],
    ['２５：１０', '5k', '0:25:10'],
    ['5:30', '5k', '0:05:30'],
    ['4:50', 'mile', '0:04:50'],
    ['4:50.32', 'mile', '0:04:50'],
    ['1:05', '10k', '1:05:00'],
    ['65:00', '10k', '1:05:00'],
    ['1:45', 'half', '1:45:00'],
    ['1h45', 'half', '1:45:00'],
    ['145', 'half', '1:45:00'],
    ['14530', 'half', '1:45:30'],
    ['1.45.30', 'half', '1:45:30'],
    ['4:50', 'marathon', '4:50:00'],
    ['4', 'marathon', '4:00:00'],
    ['8:00', 'marathon', '0:08:00'],
    ['8:00:01', 'marathon', '8:00:01'],
  ])('reads %j for a %s as %s', ([text, distance, expected]) => {
    expect(formatDurationWithHours(parseTypedTime(text, distance))).toBe(expected);
  });

  test.for(['', 'fast', '25:61', '25.5', '-25:00', '1:2:3', '1:00:00:00', '1234567', '1e3'])(
    'finds no time in %j',
    (text) => {
      expect(parseTypedTime(text, '5k')).toBeNull();
    },
  );

  test('reads every valid result back from the way it is displayed', () => {
    const validResults = fc
      .record({ distance: fc.constantFrom(...DISTANCES), timeSec: fc.nat(30_000) })
      .filter((result) => checkResultTime(result) === null);
    fc.assert(
      fc.property(validResults, ({ distance, timeSec }) => {
        expect(parseTypedTime(formatDuration(timeSec), distance)).toBe(timeSec);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

test.for([
  [1500, '25 minutes'],
  [6300, '1 hour 45 minutes'],
  [7201, '2 hours 1 second'],
  [0, '0 seconds'],
])('%i s in words is %s', ([timeSec, expected]) => {
  expect(formatDurationInWords(timeSec)).toBe(expected);
});

describe('checkPaceTime', () => {
  test.for([
    ['mile', 480],
    ['marathon', 28_800],
  ])('accepts a %s in %i s', ([distance, timeSec]) => {
    expect(checkPaceTime({ distance, timeSec })).toBeNull();
  });

  test.for([
    ['mile', 479],
    ['marathon', 28_801],
  ])('names the limits for a %s in %i s', ([distance, timeSec]) => {
    expect(checkPaceTime({ distance, timeSec })).toContain('between 8 minutes and 8 hours');
  });
});

describe('checkResultTime', () => {
  test.for([
    ['mile', 290],
    ['5k', 720],
    ['marathon', 30_000],
  ])('accepts a %s in %i s', ([distance, timeSec]) => {
    expect(checkResultTime({ distance, timeSec })).toBeNull();
  });

  test.for([
    ['mile', 180],
    ['5k', 719],
    ['marathon', 480],
  ])('refuses a %s in %i s as a world record', ([distance, timeSec]) => {
    expect(checkResultTime({ distance, timeSec })).toContain('world record');
  });
});

test('a 4:50 mile sets paces as a 16:04 5K', () => {
  const paceTime = convertToPaceTime({ distance: 'mile', timeSec: 290 });
  expect(paceTime).toEqual({ distance: '5k', timeSec: 964 });
});
