/** Reads a race time from text as people type it. */
import { normalizeDigits } from './digits';
import { roundHalfUp } from './duration';
import { type Distance, getFiveKEquivalent, type RaceTime } from './paces';
import { MAX_PACE_TIME_SEC, MIN_FIVE_K_SEC } from './race-time';

/** A slow walk. */
const MAX_LIKELY_FIVE_K_SEC = 90 * 60;

const SEPARATOR = /(?:[\s:.,'’"”]|h|min|m|sec|s)+/;
const ENDS_IN_DECIMALS = /[.,]\d+$/;
const MINUTES_OR_SECONDS = /^[0-5]\d$/;

type Unit = 'hours' | 'minutes' | 'seconds' | 'fraction';
const UNIT_SECONDS = { hours: 3600, minutes: 60, seconds: 1 };

/** The possible meanings of the digit groups, in order of preference. */
const FORMATS: Unit[][] = [
  ['minutes'],
  ['hours'],
  ['minutes', 'seconds'],
  ['hours', 'minutes'],
  ['hours', 'minutes', 'seconds'],
  ['minutes', 'seconds', 'fraction'],
  ['hours', 'minutes', 'seconds', 'fraction'],
];

/** Digits without a separator fill from the right, as on a stopwatch: `14500` is 1, 45 and 00. */
function splitGroups(text: string): string[] {
  const groups = /^\d{3,6}$/.test(text)
    ? [text.slice(0, -4), text.slice(-4, -2), text.slice(-2)]
    : text.split(SEPARATOR);
  return groups.filter((group) => group !== '');
}

/** Returns null if `groups` do not fit `format`. */
function convertToSeconds(groups: string[], format: Unit[]): number | null {
  let totalSec = 0;
  for (const [index, unit] of format.entries()) {
    const group = groups[index] ?? '';
    if (unit === 'fraction') totalSec += Number(`0.${group}`);
    else if (index > 0 && !MINUTES_OR_SECONDS.test(group)) return null;
    else totalSec += Number(group) * UNIT_SECONDS[unit];
  }
  return roundHalfUp(totalSec);
}

function isLikely(raceTime: RaceTime): boolean {
  const fiveKSec = getFiveKEquivalent(raceTime);
  return (
    fiveKSec >= MIN_FIVE_K_SEC &&
    fiveKSec <= MAX_LIKELY_FIVE_K_SEC &&
    raceTime.timeSec < MAX_PACE_TIME_SEC
  );
}

/**
 * Returns whole seconds, or null if `text` is no time. `distance` settles ambiguous text: `4:50`
 * is minutes and seconds for a mile, and hours and minutes for a marathon.
 */
export function parseTypedTime(text: string, distance: Distance): number | null {
  const asciiText = normalizeDigits(text).trim().toLowerCase();
  const groups = splitGroups(asciiText);
  if (!groups.every((group) => /^\d{1,3}$/.test(group))) return null;

  const candidates = FORMATS.filter((format) => format.length === groups.length)
    .filter((format) => !format.includes('fraction') || ENDS_IN_DECIMALS.test(asciiText))
    .map((format) => convertToSeconds(groups, format))
    .filter((timeSec) => timeSec !== null);
  return candidates.find((timeSec) => isLikely({ distance, timeSec })) ?? candidates[0] ?? null;
}
