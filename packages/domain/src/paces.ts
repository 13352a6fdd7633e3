import { formatDuration } from './duration';

export const DISTANCES = ['mile', '5k', '10k', 'half', 'marathon'] as const;
export type Distance = (typeof DISTANCES)[number];

const DISTANCE_METERS: Record<Distance, number> = {
  mile: 1609.344,
  '5k': 5000,
  '10k': 10_000,
  half: 21_097.5,
  marathon: 42_195,
};

export const DISTANCE_LABELS: Record<Distance, string> = {
  mile: '1 mile',
  '5k': '5K',
  '10k': '10K',
  half: 'Half',
  marathon: 'Marathon',
};

export const PACE_UNITS = ['km', 'mile'] as const;
export type PaceUnit = (typeof PACE_UNITS)[number];

export const UNIT_METERS: Record<PaceUnit, number> = { km: 1000, mile: DISTANCE_METERS.mile };
export const UNIT_SYMBOLS: Record<PaceUnit, string> = { km: 'km', mile: 'mi' };

export const ZONES = ['easy', 'tempo', 'threshold', 'interval', 'rep'] as const;
export type Zone = (typeof ZONES)[number];

export const ZONE_LABELS: Record<Zone, string> = {
  easy: 'Easy',
  tempo: 'Tempo',
  threshold: 'Threshold',
  interval: 'Interval',
  rep: 'Rep',
};

export const ZONE_EFFORTS: Record<Zone, string> = {
  easy: 'Relaxed, you can chat',
  tempo: 'Steady, short sentences',
  threshold: 'Comfortably hard',
  interval: 'Hard, about 5K effort',
  rep: 'Fast and smooth',
};

/** Multiples of the 5K pace, as [fastest, slowest]. */
const ZONE_FACTORS: Record<Zone, [number, number]> = {
  easy: [1.25, 1.35],
  tempo: [1.1, 1.1],
  threshold: [1.05, 1.05],
  interval: [0.98, 0.98],
  rep: [0.94, 0.94],
};

/** Riegel's fatigue exponent. */
const DISTANCE_EXPONENT = 1.06;

export interface RaceTime {
  distance: Distance;
  timeSec: number;
}

/** Unrounded; both bounds are equal for a zone with a single pace. */
export interface TimeRange {
  fastestSec: number;
  slowestSec: number;
}

export function getFiveKEquivalent({ distance, timeSec }: RaceTime): number {
  return timeSec * (DISTANCE_METERS['5k'] / DISTANCE_METERS[distance]) ** DISTANCE_EXPONENT;
}

/** The time in which a runner with the given 5K equivalent covers `distanceM` in `zone`. */
export function getTargetTime(fiveKSec: number, zone: Zone, distanceM: number): TimeRange {
  const timeAtFiveKPace = (fiveKSec * distanceM) / DISTANCE_METERS['5k'];
  const [fastest, slowest] = ZONE_FACTORS[zone];
  return { fastestSec: timeAtFiveKPace * fastest, slowestSec: timeAtFiveKPace * slowest };
}

/** `5:30` or `6:15–6:45` */
export function formatTimeRange({ fastestSec, slowestSec }: TimeRange): string {
  const fastest = formatDuration(fastestSec);
  const slowest = formatDuration(slowestSec);
  return fastest === slowest ? fastest : `${fastest}–${slowest}`;
}

/** The time per `unit`, without the unit's symbol. */
export function formatPace(fiveKSec: number, zone: Zone, unit: PaceUnit): string {
  return formatTimeRange(getTargetTime(fiveKSec, zone, UNIT_METERS[unit]));
}

/** `5K in 25:00` */
export function formatRaceTime({ distance, timeSec }: RaceTime): string {
  return `${DISTANCE_LABELS[distance]} in ${formatDuration(timeSec)}`;
}
