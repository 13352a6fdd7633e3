import type { Workout } from '@runclub/contract/features/workouts';
import {
  getTargetTime,
  UNIT_METERS,
  type Zone,
  ZONE_EFFORTS,
  ZONE_LABELS,
} from '@runclub/domain/paces';
import {
  groupSteps,
  STEP_TYPE_LABELS,
  type WorkoutBlock,
  type WorkoutStep,
} from '@runclub/domain/workout';
import { FitEncoder } from 'fit-file-parser/encoder';
import {
  DURATION_TYPES,
  FILE_TYPE_WORKOUT,
  type FitMessage,
  INTENSITIES,
  MANUFACTURER_DEVELOPMENT,
  SPORT_RUNNING,
  TARGET_TYPES,
  writeMessage,
} from './fit-profile';

type StepMessage = FitMessage<'workoutStep'>;

const MILLIMETERS_PER_KM = 1_000_000;

/** Widens a zone that has a single pace, because a watch alerts whenever it is outside the range. */
const PACE_TOLERANCE_SEC_PER_KM = 5;

function createSpeedTarget(fiveKSec: number, zone: Zone): StepMessage {
  const { fastestSec, slowestSec } = getTargetTime(fiveKSec, zone, UNIT_METERS.km);
  const toleranceSec = fastestSec === slowestSec ? PACE_TOLERANCE_SEC_PER_KM : 0;
  return {
    targetType: TARGET_TYPES.speed,
    customTargetLow: Math.round(MILLIMETERS_PER_KM / (slowestSec + toleranceSec)),
    customTargetHigh: Math.round(MILLIMETERS_PER_KM / (fastestSec - toleranceSec)),
  };
}

function createDuration({ distanceM, durationSec }: WorkoutStep): StepMessage {
  return distanceM === null
    ? { durationType: DURATION_TYPES.time, durationValue: (durationSec ?? 0) * 1000 }
    : { durationType: DURATION_TYPES.distance, durationValue: distanceM * 100 };
}

/** One rep of `step`. */
function createStepMessage(step: WorkoutStep, fiveKSec: number | null): StepMessage {
  const { type, zone } = step;
  const openStep = {
    name: type === 'run' ? ZONE_LABELS[zone] : STEP_TYPE_LABELS[type],
    intensity: INTENSITIES[type],
    targetType: TARGET_TYPES.open,
    targetValue: 0,
    ...createDuration(step),
  };
  if (type === 'rest') return openStep;
  return {
    ...openStep,
    notes: ZONE_EFFORTS[zone],
    ...(fiveKSec !== null && createSpeedTarget(fiveKSec, zone)),
  };
}

function repeatSteps(
  messages: StepMessage[],
  firstIndex: number,
  roundCount: number,
): StepMessage[] {
  if (roundCount === 1) return messages;
  const repeat = {
    durationType: DURATION_TYPES.repeat,
    durationValue: firstIndex,
    targetType: TARGET_TYPES.open,
    targetValue: roundCount,
  };
  return [...messages, repeat];
}

function createBlockMessages(
  { step, rest }: WorkoutBlock,
  firstIndex: number,
  fiveKSec: number | null,
): StepMessage[] {
  const rep = createStepMessage(step, fiveKSec);
  if (!rest) return repeatSteps([rep], firstIndex, step.reps);
  // No rest follows the last rep, so that rep comes after the repeat.
  return [...repeatSteps([rep, createStepMessage(rest, fiveKSec)], firstIndex, step.reps - 1), rep];
}

/** With a null `fiveKSec`, the steps have effort notes and no pace targets. */
export function encodeFitWorkout(
  workout: Workout,
  fiveKSec: number | null,
  createdAt: Date,
): Uint8Array {
  const steps: StepMessage[] = [];
  for (const block of groupSteps(workout.steps)) {
    steps.push(...createBlockMessages(block, steps.length, fiveKSec));
  }

  const encoder = new FitEncoder();
  writeMessage(encoder, 'fileId', {
    type: FILE_TYPE_WORKOUT,
    manufacturer: MANUFACTURER_DEVELOPMENT,
    product: 0,
    // A watch tells files apart by their serial number and creation time.
    serialNumber: Number.parseInt(workout.id.slice(0, 8), 16),
    timeCreated: FitEncoder.toFitTimestamp(createdAt),
  });
  writeMessage(encoder, 'workout', {
    sport: SPORT_RUNNING,
    stepCount: steps.length,
    name: workout.title,
  });
  for (const [messageIndex, step] of steps.entries()) {
    writeMessage(encoder, 'workoutStep', { messageIndex, ...step });
  }
  return encoder.close();
}
