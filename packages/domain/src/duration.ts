import { formatCount } from './text';

/** Absorbs binary floating-point error, so that an exact decimal half always rounds up. */
const ROUNDING_EPSILON = 1e-7;

export function roundHalfUp(value: number): number {
  return Math.round(value + ROUNDING_EPSILON);
}

interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

function splitDuration(durationSec: number): DurationParts {
  const wholeSeconds = roundHalfUp(durationSec);
  return {
    hours: Math.floor(wholeSeconds / 3600),
    minutes: Math.floor(wholeSeconds / 60) % 60,
    seconds: wholeSeconds % 60,
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `0:25:10`. A spreadsheet would read `25:10` as hours and minutes. */
export function formatDurationWithHours(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

/** `5:30` or `1:45:00` */
export function formatDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return hours > 0 ? formatDurationWithHours(durationSec) : `${minutes}:${padTwoDigits(seconds)}`;
}

/** `25 minutes 10 seconds` or `1 hour 45 minutes` */
export function formatDurationInWords(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const words = Object.entries({ hour: hours, minute: minutes, second: seconds })
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => formatCount(count, unit));
  return words.join(' ') || formatCount(0, 'second');
}
