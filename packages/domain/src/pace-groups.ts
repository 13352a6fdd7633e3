import { roundHalfUp } from './duration';
import { getTargetTime, type TimeRange, type Zone } from './paces';

const BAND_WIDTH_SEC = 90;

export const LAP_DISTANCE_M = 400;

export interface PacedAthlete {
  athleteId: string;
  /** The unrounded 5K equivalent, or null without a race time. */
  fiveKSec: number | null;
}

export interface PaceGroup {
  /** Unique within a practice. The coach's device chooses it, so that groups can be made offline. */
  id: string;
  name: string;
  athleteIds: string[];
}

/** The 5K equivalents within a group. */
export interface GroupPace extends TimeRange {
  medianSec: number;
}

/**
 * Each band starts at the fastest ungrouped athlete. The ids are the same in every suggestion, so
 * that two coaches who each suggest offline go on to edit the same groups.
 */
export function suggestGroups(athletes: PacedAthlete[]): PaceGroup[] {
  const bands: { startSec: number; athleteIds: string[] }[] = [];
  const unpacedIds: string[] = [];

  for (const { athleteId, fiveKSec } of sortByPace(athletes)) {
    const band = bands.at(-1);
    if (fiveKSec === null) {
      unpacedIds.push(athleteId);
    } else if (band && roundHalfUp(fiveKSec) - band.startSec < BAND_WIDTH_SEC) {
      band.athleteIds.push(athleteId);
    } else {
      bands.push({ startSec: roundHalfUp(fiveKSec), athleteIds: [athleteId] });
    }
  }

  const groups = bands.map(({ athleteIds }, index) => ({
    id: `band-${index + 1}`,
    name: `Group ${index + 1}`,
    athleteIds,
  }));
  if (unpacedIds.length > 0)
    groups.push({ id: 'unpaced', name: 'Unpaced', athleteIds: unpacedIds });
  return groups;
}

/** Fastest first, and those without a race time last. */
export function sortByPace<Athlete extends PacedAthlete>(athletes: Athlete[]): Athlete[] {
  return [...athletes].sort(
    (a, b) => (a.fiveKSec ?? Number.MAX_SAFE_INTEGER) - (b.fiveKSec ?? Number.MAX_SAFE_INTEGER),
  );
}

/** Null if none of the athletes has a race time. */
export function getGroupPace(athletes: PacedAthlete[]): GroupPace | null {
  const times = sortByPace(athletes).flatMap(({ fiveKSec }) => fiveKSec ?? []);
  const lowerMedian = times[Math.ceil(times.length / 2) - 1];
  const upperMedian = times[Math.floor(times.length / 2)];
  if (lowerMedian === undefined || upperMedian === undefined) return null;
  return {
    fastestSec: Math.min(...times),
    medianSec: (lowerMedian + upperMedian) / 2,
    slowestSec: Math.max(...times),
  };
}

/** From the fastest athlete's target time over `distanceM` to the slowest athlete's. */
export function getTargetSpread(pace: GroupPace, zone: Zone, distanceM: number): TimeRange {
  return {
    fastestSec: getTargetTime(pace.fastestSec, zone, distanceM).fastestSec,
    slowestSec: getTargetTime(pace.slowestSec, zone, distanceM).slowestSec,
  };
}
