import type { PlannedPractice } from '@runclub/contract/features/workouts';
import { formatDay } from '@runclub/domain/date-format';
import { ZONE_LABELS } from '@runclub/domain/paces';
import { PROGRAM_LABELS } from '@runclub/domain/practice';
import { formatStep, type WorkoutStep } from '@runclub/domain/workout';

/** `6 × 400 m interval, 2 km tempo` */
export function formatMainSet(steps: WorkoutStep[]): string {
  return steps
    .filter(({ type }) => type === 'run')
    .map((step) => `${formatStep(step)} ${ZONE_LABELS[step.zone].toLowerCase()}`)
    .join(', ');
}

/** `Tue 9 Mar · 18:00 · Youth` */
export function formatPracticeStart({
  date,
  time,
  program,
}: Pick<PlannedPractice, 'date' | 'time' | 'program'>): string {
  return `${formatDay(date)} · ${time} · ${PROGRAM_LABELS[program]}`;
}
