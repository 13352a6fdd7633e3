import { formatDuration } from './duration';
import { getTargetTime, type PaceUnit, UNIT_METERS, UNIT_SYMBOLS, type Zone } from './paces';

export const STEP_TYPES = ['warmup', 'run', 'rest', 'cooldown'] as const;
export type StepType = (typeof STEP_TYPES)[number];

export const STEP_TYPE_LABELS: Record<StepType, string> = {
  warmup: 'Warm-up',
  run: 'Run',
  rest: 'Rest',
  cooldown: 'Cool-down',
};

/** A step takes up to two of the 50 steps that a watch holds. */
export const MAX_STEP_COUNT = 25;
export const MAX_STEP_REPS = 50;
export const MAX_STEP_DISTANCE_M = 100_000;
export const MAX_STEP_DURATION_SEC = 8 * 3600;

/** Previews a workout, and scales its profile when the runner has no race time. */
export const SAMPLE_FIVE_K_SEC = 25 * 60;

/** Exactly one of `distanceM` and `durationSec` is set. */
export interface WorkoutStep {
  type: StepType;
  reps: number;
  distanceM: number | null;
  durationSec: number | null;
  zone: Zone;
}

/** A step, with the rest that is taken between its reps. */
export interface WorkoutBlock {
  step: WorkoutStep;
  rest: WorkoutStep | null;
}

/** One rep or one rest. */
export interface WorkoutSegment {
  type: StepType;
  zone: Zone;
  distanceM: number;
  durationSec: number;
}

/** A rest that directly follows a repeated run belongs between that run's reps. */
export function groupSteps(steps: WorkoutStep[]): WorkoutBlock[] {
  const blocks: WorkoutBlock[] = [];
  for (const step of steps) {
    const previous = blocks.at(-1);
    const followsRepeatedRun = previous?.step.type === 'run' && previous.step.reps > 1;
    if (step.type === 'rest' && followsRepeatedRun && !previous.rest) {
      previous.rest = step;
    } else {
      blocks.push({ step, rest: null });
    }
  }
  return blocks;
}

function createSegment(step: WorkoutStep, fiveKSec: number): WorkoutSegment {
  const { type, zone } = step;
  const { fastestSec, slowestSec } = getTargetTime(fiveKSec, zone, 1);
  const secondsPerMeter = (fastestSec + slowestSec) / 2;
  if (step.distanceM !== null) {
    return { type, zone, distanceM: step.distanceM, durationSec: step.distanceM * secondsPerMeter };
  }
  const durationSec = step.durationSec ?? 0;
  return {
    type,
    zone,
    durationSec,
    distanceM: type === 'rest' ? 0 : durationSec / secondsPerMeter,
  };
}

/** Every rep and rest in running order. */
export function expandSteps(steps: WorkoutStep[], fiveKSec: number): WorkoutSegment[] {
  const segments: WorkoutSegment[] = [];
  for (const { step, rest } of groupSteps(steps)) {
    for (let repIndex = 0; repIndex < step.reps; repIndex++) {
      if (rest && repIndex > 0) segments.push(createSegment(rest, fiveKSec));
      segments.push(createSegment(step, fiveKSec));
    }
  }
  return segments;
}

export function getWorkoutTotals(
  steps: WorkoutStep[],
  fiveKSec: number,
): { distanceM: number; durationSec: number } {
  const segments = expandSteps(steps, fiveKSec);
  return {
    distanceM: segments.reduce((sum, segment) => sum + segment.distanceM, 0),
    durationSec: segments.reduce((sum, segment) => sum + segment.durationSec, 0),
  };
}

export const LENGTH_UNITS = ['m', 'km', 'mi', 's', 'min'] as const;
type LengthUnit = (typeof LENGTH_UNITS)[number];

/** In meters for a distance, and in seconds for a duration. */
const UNIT_SIZES: Record<LengthUnit, number> = {
  m: 1,
  km: UNIT_METERS.km,
  mi: UNIT_METERS.mile,
  s: 1,
  min: 60,
};

/** A step's distance or duration, as a coach writes it. */
export interface StepLength {
  amount: number;
  unit: LengthUnit;
}

/** Rounds to whole meters or seconds. */
export function convertStepLength({
  amount,
  unit,
}: StepLength): Pick<WorkoutStep, 'distanceM' | 'durationSec'> {
  const size = Math.round(amount * UNIT_SIZES[unit]);
  return unit === 's' || unit === 'min'
    ? { distanceM: null, durationSec: size }
    : { distanceM: size, durationSec: null };
}

/** Track distances up to this are written in meters: 1500 m, not 1.5 km. */
const MAX_TRACK_DISTANCE_M = 3200;

/** The inverse of `convertStepLength`, in the unit that reads best. */
export function getStepLength({ distanceM, durationSec }: WorkoutStep): StepLength {
  if (distanceM === null) {
    const seconds = durationSec ?? 0;
    return seconds % 60 === 0
      ? { amount: seconds / 60, unit: 'min' }
      : { amount: seconds, unit: 's' };
  }
  const kilometerPrecisionM = distanceM > MAX_TRACK_DISTANCE_M ? 100 : 1000;
  if (distanceM % kilometerPrecisionM === 0) return { amount: distanceM / 1000, unit: 'km' };

  const nearestHalfMile: StepLength = {
    amount: Math.round((2 * distanceM) / UNIT_SIZES.mi) / 2,
    unit: 'mi',
  };
  if (convertStepLength(nearestHalfMile).distanceM === distanceM) return nearestHalfMile;
  return { amount: distanceM, unit: 'm' };
}

/** `400 m`, `2 km`, `1 mi`, `90 s`, `10 min` or `2:30 min` */
export function formatStepLength(step: WorkoutStep): string {
  const { amount, unit } = getStepLength(step);
  return unit === 's' && amount > 120 ? `${formatDuration(amount)} min` : `${amount} ${unit}`;
}

/** `6 × 400 m` or `10 min warm-up` */
export function formatStep(step: WorkoutStep): string {
  const reps = step.reps > 1 ? `${step.reps} × ` : '';
  const type = step.type === 'run' ? '' : ` ${STEP_TYPE_LABELS[step.type].toLowerCase()}`;
  return `${reps}${formatStepLength(step)}${type}`;
}

/** `7.4 km` or `4.6 mi` */
export function formatDistance(distanceM: number, unit: PaceUnit): string {
  return `${(distanceM / UNIT_METERS[unit]).toFixed(1)} ${UNIT_SYMBOLS[unit]}`;
}
