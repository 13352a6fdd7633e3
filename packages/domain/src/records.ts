import type { CalendarDate } from './calendar';
import { formatDuration, roundHalfUp } from './duration';
import { DISTANCES, getFiveKEquivalent, type RaceTime } from './paces';

export interface DatedRaceTime extends RaceTime {
  date: CalendarDate;
}

/** `self` also covers a guardian. */
export type ResultSource = 'coach' | 'self';

/** A first result at a distance is a record, and a tie is not. */
export function isNewRecord(timeSec: number, previousBestSec: number | null): boolean {
  return previousBestSec === null || timeSec < previousBestSec;
}

/** The lowest time at each distance, shortest distance first. `results` are oldest first. */
export function listRecords<Result extends RaceTime>(results: Result[]): Result[] {
  const records = new Map<string, Result>();
  for (const result of results) {
    if (isNewRecord(result.timeSec, records.get(result.distance)?.timeSec ?? null)) {
      records.set(result.distance, result);
    }
  }
  return DISTANCES.flatMap((distance) => records.get(distance) ?? []);
}

/** The drop between two 5K equivalents as they are displayed. Negative if `latest` is slower. */
export function getImprovementSec(baseline: RaceTime, latest: RaceTime): number {
  return roundHalfUp(getFiveKEquivalent(baseline)) - roundHalfUp(getFiveKEquivalent(latest));
}

/** `0:50 faster`, `0:30 slower` or `No change` */
export function formatImprovement(improvementSec: number): string {
  if (improvementSec === 0) return 'No change';
  return `${formatDuration(Math.abs(improvementSec))} ${improvementSec > 0 ? 'faster' : 'slower'}`;
}
