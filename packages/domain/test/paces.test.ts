import { expect, test } from 'vitest';
import { formatDuration } from '../src/duration';
import { formatPace, getFiveKEquivalent, ZONES } from '../src/paces';

test.for([
  ['5k', 1500, 'km', '25:00 6:15–6:45 5:30 5:15 4:54 4:42'],
  ['5k', 1500, 'mile', '25:00 10:04–10:52 8:51 8:27 7:53 7:34'],
  ['5k', 1510, 'mile', '25:10 10:08–10:56 8:55 8:30 7:56 7:37'],
  ['5k', 1635, 'km', '27:15 6:49–7:21 6:00 5:43 5:20 5:07'],
  ['half', 6300, 'km', '22:50 5:42–6:10 5:01 4:48 4:28 4:17'],
  ['marathon', 25_200, 'km', '43:47 10:57–11:49 9:38 9:12 8:35 8:14'],
])('%s in %i s gives the 5K equivalent and paces per %s', ([distance, timeSec, unit, expected]) => {
  const fiveKSec = getFiveKEquivalent({ distance, timeSec });
  const paces = ZONES.map((zone) => formatPace(fiveKSec, zone, unit));
  expect([formatDuration(fiveKSec), ...paces].join(' ')).toBe(expected);
});

test.for([
  ['tempo', 110],
  ['threshold', 105],
  ['interval', 98],
  ['rep', 94],
])('%s pace rounds half up, as integer arithmetic does, for every 5K time', ([zone, percent]) => {
  for (let fiveKSec = 720; fiveKSec <= 3600; fiveKSec++) {
    const expectedSec = Math.floor((fiveKSec * percent + 250) / 500);
    expect(formatPace(fiveKSec, zone, 'km')).toBe(formatDuration(expectedSec));
  }
});
