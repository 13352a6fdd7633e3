export { EditWorkoutScreen } from './edit-workout-screen';
export { NewWorkoutScreen } from './new-workout-screen';
export { PracticeWorkoutScreen } from './practice-workout-screen';
export { WorkoutPlannerScreen } from './workout-planner-screen';
