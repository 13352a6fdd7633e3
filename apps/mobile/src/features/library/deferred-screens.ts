export { LibraryScreen } from './library-screen';
export { EditRoutineScreen, NewRoutineScreen } from './routine-editor';
export { RoutineScreen } from './routine-screen';
export { EditTrainingPlanScreen, NewTrainingPlanScreen } from './training-plan-editor';
export { TrainingPlanScreen } from './training-plan-screen';
