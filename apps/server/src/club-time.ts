/** All time zone arithmetic lives on the server, because Hermes has no time zone database. */
import { tzOffset } from '@date-fns/tz';
import type { CalendarDate, WallTime } from '@runclub/domain/calendar';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

export interface ClubDateTime {
  date: CalendarDate;
  time: WallTime;
}

function getOffsetMs(timeZone: string, epochMs: number): number {
  return tzOffset(timeZone, new Date(epochMs)) * millisecondsInMinute;
}

export function convertToClubTime(instant: Date, timeZone: string): ClubDateTime {
  const epochMs = instant.getTime();
  const wallClock = new Date(epochMs + getOffsetMs(timeZone, epochMs)).toISOString();
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

/** A repeated wall time resolves to its first occurrence, and a skipped one moves forward. */
export function convertToInstant({ date, time }: ClubDateTime, timeZone: string): Date {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const offsetBefore = getOffsetMs(timeZone, wallClockMs - millisecondsInDay);
  const offsetAfter = getOffsetMs(timeZone, wallClockMs + millisecondsInDay);
  const offset = [offsetBefore, offsetAfter].find(
    (candidate) => getOffsetMs(timeZone, wallClockMs - candidate) === candidate,
  );
  return new Date(wallClockMs - (offset ?? offsetBefore));
}
