import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const workoutRoutes = {
  WorkoutPlanner: {
    screen: deferScreen('WorkoutPlannerScreen'),
    linking: 'coach/workouts',
    options: { title: 'Workouts' },
    if: requirePermission('coach'),
  },
  NewWorkout: {
    screen: deferScreen('NewWorkoutScreen'),
    linking: 'coach/workouts/new',
    options: { title: 'New workout' },
    if: requirePermission('coach'),
  },
  EditWorkout: {
    screen: deferScreen('EditWorkoutScreen'),
    linking: 'coach/workouts/:workoutId',
    options: { title: 'Edit workout' },
    if: requirePermission('coach'),
  },
  PracticeWorkout: {
    screen: deferScreen('PracticeWorkoutScreen'),
    linking: 'practices/:practiceId/workout',
    options: { title: 'Practice workout' },
    if: requirePermission('coach'),
  },
};
