import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const workoutRoutes = {
  WorkoutPlanner: {
    screen: deferScreen('WorkoutPlannerScreen'),
    linking: 'coach/workouts',
    options: { title: 'Workouts' },
    if: requirePermission('coach'),
  },
  PracticeWorkout: {
    screen: deferScreen('PracticeWorkoutScreen'),
    linking: 'practices/:practiceId/workout',
    options: { title: 'Practice workout' },
    if: requirePermission('coach'),
  },
};
