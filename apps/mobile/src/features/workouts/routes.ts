import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

const useIsCoach = requirePermission('coach');

export const workoutRoutes = {
  WorkoutPlanner: {
    screen: deferScreen('WorkoutPlannerScreen'),
    linking: 'coach/workouts',
    options: { title: 'Workouts' },
    if: useIsCoach,
  },
  NewWorkout: {
    screen: deferScreen('NewWorkoutScreen'),
    linking: 'coach/workouts/new',
    options: { title: 'New workout' },
    if: useIsCoach,
  },
  EditWorkout: {
    screen: deferScreen('EditWorkoutScreen'),
    linking: 'coach/workouts/:workoutId',
    options: { title: 'Edit workout' },
    if: useIsCoach,
  },
  PracticeWorkout: {
    screen: deferScreen('PracticeWorkoutScreen'),
    linking: 'practices/:practiceId/workout',
    options: { title: 'Practice workout' },
    if: useIsCoach,
  },
};
