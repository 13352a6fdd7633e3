/** The texts of notices about practices. They are pushed, so none names an athlete. */
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  parseCalendarDate,
  type WallTime,
} from './calendar';
import { formatDay, formatDayAndMonth } from './date-format';
import type { NoticeText } from './notice';
import { formatCount } from './text';

const REMINDER_LEAD_MIN = 120;
/** A practice before this time is announced on the previous evening, so that no push wakes anyone. */
const EARLY_PRACTICE_LIMIT = '09:00';
const EVENING_REMINDER_TIME = '19:00';

export interface NoticePractice {
  id: string;
  title: string;
  date: CalendarDate;
  time: WallTime;
  startsAt: Date;
  durationMin: number;
  locationText: string;
}

function formatStart({ date, time }: NoticePractice, pattern: string): string {
  const minuteOfDay = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return format(addMinutes(parseCalendarDate(date), minuteOfDay), pattern);
}

/** `Thu 6:00 PM track session`, followed by `(18 Mar)` if the weekday alone is ambiguous. */
export function formatPracticeLabel(practice: NoticePractice, today: CalendarDate): string {
  const label = `${formatStart(practice, 'EEE h:mm a')} ${practice.title}`;
  const isWithinWeek = countDaysBetween(today, practice.date) < 7;
  return isWithinWeek ? label : `${label} (${formatDayAndMonth(practice.date)})`;
}

export function getEnd(practice: NoticePractice): Date {
  return addMinutes(practice.startsAt, practice.durationMin);
}

export function hasEnded(practice: NoticePractice, now: Date): boolean {
  return getEnd(practice) <= now;
}

export function hasTimeOrPlaceChanged(before: NoticePractice, after: NoticePractice): boolean {
  return (
    before.startsAt.getTime() !== after.startsAt.getTime() ||
    before.durationMin !== after.durationMin ||
    before.locationText !== after.locationText
  );
}

/** `laterCount` counts the recipient's later practices that were cancelled with this one. */
export function describeCancellation(
  practice: NoticePractice,
  laterCount: number,
  today: CalendarDate,
): NoticeText {
  const label = formatPracticeLabel(practice, today);
  if (laterCount === 0) return { title: 'Practice cancelled', body: label };
  return {
    title: `${formatCount(laterCount + 1, 'practice')} cancelled`,
    body: `${label} and the following weeks`,
  };
}

/** `laterCount` counts the recipient's later practices that changed with this one. */
export function describeChange(
  practice: NoticePractice & { previous: NoticePractice },
  laterCount: number,
  today: CalendarDate,
): NoticeText {
  const change =
    `${formatPracticeLabel(practice.previous, today)} is now ${formatDay(practice.date)}, ` +
    `${formatStart(practice, 'h:mm a')} for ${practice.durationMin} min, at ${practice.locationText}`;
  if (laterCount === 0) return { title: 'Practice changed', body: change };
  return {
    title: `${formatCount(laterCount + 1, 'practice')} changed`,
    body: `${change}. The following weeks change too.`,
  };
}

export function isReminderDue(
  practice: NoticePractice,
  clock: { now: Date; date: CalendarDate; time: WallTime },
): boolean {
  if (practice.startsAt <= clock.now) return false;
  if (practice.time >= EARLY_PRACTICE_LIMIT) {
    return practice.startsAt <= addMinutes(clock.now, REMINDER_LEAD_MIN);
  }
  const isPreviousEvening =
    practice.date === addDays(clock.date, 1) && clock.time >= EVENING_REMINDER_TIME;
  return isPreviousEvening || practice.date === clock.date;
}
