import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Input } from '@runclub/contract';
import { CLIP_DIRECTORY } from '../../src/features/library/video-files';
import type { TestUser } from './test-club';

export const VIDEO_BYTES = readFileSync(join(CLIP_DIRECTORY, 'squat.mp4'));

export function createRoutineInput(videoId: string | null = null): Input<'saveRoutine'> {
  return {
    category: 'strength',
    title: 'Leg day',
    body: '',
    exercises: [
      { name: 'Squat', sets: 3, reps: 12, repUnit: 'reps', isPerSide: false, notes: '', videoId },
    ],
  };
}

export function createSessionInput(title: string, routineId: string | null = null) {
  return { title, notes: '', zone: null, routineId };
}

export const PLAN_INPUT: Input<'saveTrainingPlan'> = {
  title: 'Spring base',
  body: '',
  weeks: [
    { sessions: [createSessionInput('Easy run'), createSessionInput('Hills')] },
    { sessions: [createSessionInput('Long run')] },
  ],
};

/** Returns the saved plan, with the ids of its sessions. */
export async function addPlan(coach: TestUser, fields: Partial<Input<'saveTrainingPlan'>> = {}) {
  const { id } = await coach.call('saveTrainingPlan', { ...PLAN_INPUT, ...fields });
  const { plans } = await coach.call('listLibrary');
  return plans.find((plan) => plan.id === id);
}
