import type { Input } from '@runclub/contract';
import type { Zone } from '@runclub/domain/paces';
import type { StepType, WorkoutStep } from '@runclub/domain/workout';

export interface DemoWorkout {
  title: string;
  steps: WorkoutStep[];
}

export interface DemoSeries extends Omit<Input<'createPractice'>, 'date' | 'weeks'> {
  /** Days after today on which the series falls. */
  dayOffset: number;
  /** Used in rotation, one a week. */
  workouts: DemoWorkout[];
}

function createTimedStep(
  type: StepType,
  durationSec: number,
  zone: Zone = 'easy',
  reps = 1,
): WorkoutStep {
  return { type, reps, distanceM: null, durationSec, zone };
}

function createRun(reps: number, distanceM: number, zone: Zone): WorkoutStep {
  return { type: 'run', reps, distanceM, durationSec: null, zone };
}

function createSession(title: string, run: WorkoutStep, restSec: number): DemoWorkout {
  const rest = createTimedStep('rest', restSec);
  return {
    title,
    steps: [createTimedStep('warmup', 720), run, rest, createTimedStep('cooldown', 600)],
  };
}

export const RECOVERY_RUN: DemoWorkout = {
  title: 'Easy run with strides',
  steps: [createTimedStep('run', 2100), createRun(4, 100, 'rep'), createTimedStep('rest', 60)],
};

export const WEEKLY_PROGRAM: DemoSeries[] = [
  {
    dayOffset: 0,
    title: 'Track night',
    description: 'Meet at the 100 m start. We warm up together, then split into pace groups.',
    program: 'adult',
    time: '18:30',
    durationMin: 90,
    locationText: 'Riverside Stadium',
    capacity: 24,
    workouts: [
      createSession('400 m repeats', createRun(6, 400, 'interval'), 90),
      createSession('Kilometer repeats', createRun(5, 1000, 'threshold'), 60),
      createSession('800 m repeats', createRun(5, 800, 'interval'), 120),
    ],
  },
  {
    dayOffset: 0,
    title: 'Junior track',
    description: 'Relays, drills and short reps. Bring water, and a jacket for afterwards.',
    program: 'youth',
    time: '17:00',
    durationMin: 60,
    locationText: 'Riverside Stadium',
    capacity: 16,
    workouts: [createSession('Junior 200s', createRun(5, 200, 'rep'), 90)],
  },
  {
    dayOffset: 1,
    title: 'Sunrise tempo',
    description: 'Two loops of the reservoir. Bring a light in winter.',
    program: 'adult',
    time: '06:30',
    durationMin: 60,
    locationText: 'Reservoir, north gate',
    capacity: 20,
    workouts: [
      createSession('Tempo blocks', createTimedStep('run', 480, 'tempo', 3), 120),
      createSession('Long tempo', createRun(2, 3000, 'tempo'), 180),
    ],
  },
  {
    dayOffset: 3,
    title: 'Hill clinic',
    description: 'A small group, with feedback on form after every climb.',
    program: 'adult',
    time: '18:00',
    durationMin: 60,
    locationText: 'Observatory Hill',
    capacity: 8,
    workouts: [createSession('Hill repeats', createTimedStep('run', 45, 'rep', 8), 90)],
  },
  {
    dayOffset: 4,
    title: 'Junior cross-country',
    description: 'Grass and trails, so old shoes are best. Parents are welcome to jog along.',
    program: 'youth',
    time: '16:30',
    durationMin: 60,
    locationText: 'Miller’s Meadow',
    capacity: 20,
    workouts: [],
  },
  {
    dayOffset: 5,
    title: 'Social long run',
    description: 'Nobody runs alone. Coffee at the boathouse afterwards.',
    program: 'adult',
    time: '08:00',
    durationMin: 120,
    locationText: 'Boathouse café',
    capacity: 60,
    workouts: [
      {
        title: 'Long run, fast finish',
        steps: [createRun(1, 12_000, 'easy'), createRun(1, 2000, 'tempo')],
      },
    ],
  },
];
