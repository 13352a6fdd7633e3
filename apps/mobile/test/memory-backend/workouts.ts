import type { MemoryFunctions, Store } from './store';

export function createWorkoutFunctions(store: Store): MemoryFunctions {
  return {
    listWeekWorkouts: ({ weekStart }) => ({
      workouts: store.workouts.filter((workout) => workout.weekStart === weekStart),
    }),
  };
}
