export { WorkoutPlannerScreen } from './workout-planner-screen';
export { PracticeWorkoutScreen } from './practice-workout-screen';
