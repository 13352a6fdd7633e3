import type { Input } from '@runclub/contract';
import type { ClipId, Exercise } from '@runclub/domain/library';

type ExerciseOptions = Partial<Pick<Exercise, 'repUnit' | 'isPerSide'>> & { videoId?: ClipId };

const PER_SIDE: ExerciseOptions = { isPerSide: true };
const TIMED: ExerciseOptions = { repUnit: 'seconds' };
const TIMED_PER_SIDE: ExerciseOptions = { ...TIMED, ...PER_SIDE };

/** Returns the function that gives the exercise its sets and reps. */
function defineExercise(
  name: string,
  notes: string,
  options: ExerciseOptions = {},
): (sets: number, reps: number) => Exercise {
  const defaults = { repUnit: 'reps', isPerSide: false, videoId: null } as const;
  return (sets, reps) => ({ name, sets, reps, notes, ...defaults, ...options });
}

// prettier-ignore
const EXERCISES = {
  squat: defineExercise('Squat', 'Sit back and down with your heels planted and your knees over your toes.', { videoId: 'squat' }),
  reverseLunge: defineExercise('Reverse lunge', 'Step back, lower the back knee, then push up through the front heel.', { ...PER_SIDE, videoId: 'reverse-lunge' }),
  gluteBridge: defineExercise('Glute bridge', 'Lift until shoulders, hips and knees line up. Don’t arch your back.', { videoId: 'glute-bridge' }),
  calfRaise: defineExercise('Calf raise', 'Rise as high as you can, and lower slowly.', { videoId: 'calf-raise' }),
  pushUp: defineExercise('Push-up', 'Keep one line from head to heels. Hands on a bench makes it easier.', { videoId: 'push-up' }),
  legSwing: defineExercise('Leg swing', 'Stand tall and let the swing grow. Hold a wall if you need to.', { ...PER_SIDE, videoId: 'leg-swing' }),
  plank: defineExercise('Plank', 'Elbows under your shoulders, hips level. Keep breathing.', TIMED),
  sidePlank: defineExercise('Side plank', 'Push the floor away and keep your hips high.', TIMED_PER_SIDE),
  birdDog: defineExercise('Bird dog', 'On all fours, reach one arm and the opposite leg without tilting.', PER_SIDE),
  deadBug: defineExercise('Dead bug', 'On your back, lower one arm and the opposite leg. Keep your lower back down.', PER_SIDE),
  stepUp: defineExercise('Step-up', 'Use a firm step below knee height, and let the top leg do the work.', PER_SIDE),
  singleLegDeadlift: defineExercise('Single-leg deadlift', 'Hinge at the hip with a soft knee and a flat back.', PER_SIDE),
  sideLegRaise: defineExercise('Side-lying leg raise', 'Lift the top leg slightly behind you, toes pointing forward.', PER_SIDE),
  bentKneeCalfRaise: defineExercise('Bent-knee calf raise', 'Keep your knees a little bent throughout, to work the deeper calf.'),
  toeRaise: defineExercise('Toe raise', 'Lean back on a wall and lift the front of both feet.'),
  balance: defineExercise('Single-leg balance', 'Barefoot if you can. Close your eyes to make it harder.', TIMED_PER_SIDE),
  ankleRock: defineExercise('Ankle rock', 'Rock your knee forward over your toes with the heel down.', PER_SIDE),
  kneeHug: defineExercise('Walking knee hug', 'With each step, pull one knee to your chest.', PER_SIDE),
  skip: defineExercise('Easy skipping', 'Light, quick contacts and relaxed arms.', TIMED),
  calfStretch: defineExercise('Calf stretch', 'Hands on a wall, back leg straight, heel down.', TIMED_PER_SIDE),
  quadStretch: defineExercise('Quad stretch', 'Hold your ankle behind you with your knees together.', TIMED_PER_SIDE),
  hamstringStretch: defineExercise('Hamstring stretch', 'Put a heel on a low step and tip forward from the hips.', TIMED_PER_SIDE),
  figureFour: defineExercise('Figure-four stretch', 'On your back, cross an ankle over the other knee and draw both in.', TIMED_PER_SIDE),
  hipFlexorStretch: defineExercise('Hip flexor stretch', 'Kneel on one knee, tuck your pelvis under and ease forward.', TIMED_PER_SIDE),
  catCow: defineExercise('Cat and cow', 'On all fours, slowly round and then dip your back.'),
  openBook: defineExercise('Open book', 'Lie on your side with bent knees, and sweep the top arm over behind you.', PER_SIDE),
};

export const STARTER_ROUTINES = {
  foundation: {
    category: 'strength',
    title: 'Runner’s foundation',
    body: 'The basics in 20 minutes, with no equipment. Do it twice a week on easy days, and rest a minute between sets. Stop any exercise that gives a sharp pain.',
    exercises: [
      EXERCISES.squat(3, 12),
      EXERCISES.reverseLunge(2, 8),
      EXERCISES.gluteBridge(3, 12),
      EXERCISES.pushUp(2, 8),
      EXERCISES.calfRaise(2, 15),
    ],
  },
  core: {
    category: 'strength',
    title: 'Steady core',
    body: 'Helps you keep your form late in a run. It takes 15 minutes. End a set as soon as your hips start to sag.',
    exercises: [
      EXERCISES.plank(3, 30),
      EXERCISES.sidePlank(2, 20),
      EXERCISES.birdDog(2, 8),
      EXERCISES.deadBug(2, 8),
      EXERCISES.gluteBridge(2, 15),
    ],
  },
  singleLeg: {
    category: 'strength',
    title: 'Single-leg strength',
    body: 'You run on one leg at a time. Move on to this once the foundation feels easy, and leave two days before a race or a hard session.',
    exercises: [
      EXERCISES.reverseLunge(3, 10),
      EXERCISES.stepUp(3, 10),
      EXERCISES.singleLegDeadlift(3, 8),
      EXERCISES.sideLegRaise(2, 15),
    ],
  },
  lowerLeg: {
    category: 'strength',
    title: 'Calves and feet',
    body: 'Ten minutes for the muscles that take the most load in every stride. Twice a week is plenty.',
    exercises: [
      EXERCISES.calfRaise(3, 15),
      EXERCISES.bentKneeCalfRaise(3, 15),
      EXERCISES.toeRaise(2, 15),
      EXERCISES.balance(2, 30),
    ],
  },
  warmUp: {
    category: 'mobility',
    title: 'Before you run',
    body: 'Five minutes of movement to get ready. Walk or jog for a few minutes first, and start each exercise small.',
    exercises: [
      EXERCISES.legSwing(1, 12),
      EXERCISES.ankleRock(1, 10),
      EXERCISES.kneeHug(1, 8),
      EXERCISES.reverseLunge(1, 5),
      EXERCISES.skip(2, 20),
    ],
  },
  coolDown: {
    category: 'mobility',
    title: 'After you run',
    body: 'Gentle holds while you are still warm. Go to a mild pull, never to pain, and don’t bounce.',
    exercises: [
      EXERCISES.calfStretch(2, 30),
      EXERCISES.quadStretch(2, 30),
      EXERCISES.hamstringStretch(2, 30),
      EXERCISES.figureFour(2, 30),
    ],
  },
  hips: {
    category: 'mobility',
    title: 'Hips and back',
    body: 'Ten slow minutes for a rest day, or after a long day of sitting.',
    exercises: [
      EXERCISES.catCow(1, 10),
      EXERCISES.openBook(1, 8),
      EXERCISES.hipFlexorStretch(2, 30),
      EXERCISES.figureFour(1, 45),
      EXERCISES.gluteBridge(1, 10),
    ],
  },
} satisfies Record<string, Input<'saveRoutine'>>;
