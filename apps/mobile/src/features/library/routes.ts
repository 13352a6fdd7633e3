import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const libraryRoutes = {
  Routine: {
    screen: deferScreen('RoutineScreen'),
    linking: 'library/routines/:itemId',
    options: { title: 'Routine' },
    if: requirePermission('train'),
  },
  NewRoutine: {
    screen: deferScreen('NewRoutineScreen'),
    linking: 'library/routines/new',
    options: { title: 'New routine' },
    if: requirePermission('coach'),
  },
  EditRoutine: {
    screen: deferScreen('EditRoutineScreen'),
    linking: 'library/routines/:itemId/edit',
    options: { title: 'Edit routine' },
    if: requirePermission('coach'),
  },
  TrainingPlan: {
    screen: deferScreen('TrainingPlanScreen'),
    linking: 'library/plans/:itemId',
    options: { title: 'Training plan' },
    if: requirePermission('train'),
  },
  NewTrainingPlan: {
    screen: deferScreen('NewTrainingPlanScreen'),
    linking: 'library/plans/new',
    options: { title: 'New plan' },
    if: requirePermission('coach'),
  },
  EditTrainingPlan: {
    screen: deferScreen('EditTrainingPlanScreen'),
    linking: 'library/plans/:itemId/edit',
    options: { title: 'Edit plan' },
    if: requirePermission('coach'),
  },
};
