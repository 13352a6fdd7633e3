import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const resultRoutes = {
  RaceTime: {
    screen: deferScreen('RaceTimeScreen'),
    linking: 'athletes/:athleteId/race-time',
    options: { title: 'Race time' },
  },
  AthleteHistory: {
    screen: deferScreen('AthleteHistoryScreen'),
    linking: 'athletes/:athleteId',
    options: { title: 'Records and history' },
  },
  AttendedPractices: {
    screen: deferScreen('AttendedPracticesScreen'),
    linking: 'athletes/:athleteId/practices',
    options: { title: 'Attended practices' },
  },
  NewResult: {
    screen: deferScreen('NewResultScreen'),
    linking: 'athletes/:athleteId/results/new',
    options: { title: 'Add result' },
  },
  EditResult: {
    screen: deferScreen('EditResultScreen'),
    linking: 'athletes/:athleteId/results/:resultId',
    options: { title: 'Correct result' },
  },
  TimeTrial: {
    screen: deferScreen('TimeTrialScreen'),
    linking: 'practices/:practiceId/time-trial',
    options: { title: 'Time trial' },
    if: requirePermission('coach'),
  },
  EnterResults: {
    screen: deferScreen('EnterResultsScreen'),
    linking: 'coach/results',
    options: { title: 'Results' },
    if: requirePermission('coach'),
  },
};
