import { addDays } from '@runclub/domain/calendar';
import { createId, type MemoryFunctions, type Store } from './store';

export function createWorkoutFunctions(store: Store): MemoryFunctions {
  const workoutIdsByPractice = new Map<string, string | null>();
  let lastIdIndex = 5000;

  const listWorkouts = (weekStart) =>
    store.workouts.filter((workout) => workout.weekStart === weekStart);

  function deleteWorkout({ workoutId }) {
    store.workouts = store.workouts.filter(({ id }) => id !== workoutId);
  }

  function saveWorkout({ workoutId = createId(++lastIdIndex), practiceIds = [], ...fields }) {
    deleteWorkout({ workoutId });
    store.workouts.push({ program: null, ...fields, id: workoutId });
    for (const practiceId of practiceIds) workoutIdsByPractice.set(practiceId, workoutId);
    return { id: workoutId };
  }

  return {
    saveWorkout,
    deleteWorkout,
    listWeekWorkouts: ({ weekStart }) => ({ workouts: listWorkouts(weekStart) }),
    exportWorkout: ({ workoutId }) => ({
      name: `${workoutId}.fit`,
      mimeType: 'application/vnd.ant.fit',
      encoding: 'base64',
      content: '',
    }),
    getWeekPlan: ({ weekStart }) => ({
      workouts: listWorkouts(weekStart),
      practices: store.practices.map((practice) => ({
        ...practice,
        workoutId: workoutIdsByPractice.get(practice.id) ?? null,
      })),
      previousWeekWorkoutCount: listWorkouts(addDays(weekStart, -7)).length,
    }),
    getWorkout: ({ workoutId }) => ({
      ...store.workouts.find(({ id }) => id === workoutId),
      practiceIds: [...workoutIdsByPractice.keys()].filter(
        (id) => workoutIdsByPractice.get(id) === workoutId,
      ),
    }),
    assignWorkout: ({ practiceId, workoutId }) =>
      void workoutIdsByPractice.set(practiceId, workoutId),
    copyPreviousWeek({ weekStart }) {
      const originals = listWorkouts(addDays(weekStart, -7));
      for (const { title, steps, date, program } of originals) {
        saveWorkout({ title, steps, program, weekStart, date: date && addDays(date, 7) });
      }
      return { copiedCount: originals.length };
    },
  };
}
