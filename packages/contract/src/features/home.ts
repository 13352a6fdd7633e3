import { object } from 'yup';
import { declareOutput, type FeatureContract } from '../define';
import type { ScheduledPractice } from './practices';
import type { Workout } from './workouts';

export interface Home {
  /** The family's booked practices that have not ended, soonest first. */
  bookedPractices: ScheduledPractice[];
  todaysWorkout: Workout | null;
  unreadChats: number;
}

export const homeContract = {
  home: {
    access: 'account',
    input: object({}),
    output: declareOutput<Home>(),
    offlineDays: 28,
  },
} as const satisfies FeatureContract;
