import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

const useCanTrain = requirePermission('train');
const useIsCoach = requirePermission('coach');

export const libraryRoutes = {
  Routine: {
    screen: deferScreen('RoutineScreen'),
    linking: 'library/routines/:itemId',
    options: { title: 'Routine' },
    if: useCanTrain,
  },
  NewRoutine: {
    screen: deferScreen('NewRoutineScreen'),
    linking: 'library/routines/new',
    options: { title: 'New routine' },
    if: useIsCoach,
  },
  EditRoutine: {
    screen: deferScreen('EditRoutineScreen'),
    linking: 'library/routines/:itemId/edit',
    options: { title: 'Edit routine' },
    if: useIsCoach,
  },
  TrainingPlan: {
    screen: deferScreen('TrainingPlanScreen'),
    linking: 'library/plans/:itemId',
    options: { title: 'Training plan' },
    if: useCanTrain,
  },
  NewTrainingPlan: {
    screen: deferScreen('NewTrainingPlanScreen'),
    linking: 'library/plans/new',
    options: { title: 'New plan' },
    if: useIsCoach,
  },
  EditTrainingPlan: {
    screen: deferScreen('EditTrainingPlanScreen'),
    linking: 'library/plans/:itemId/edit',
    options: { title: 'Edit plan' },
    if: useIsCoach,
  },
};
