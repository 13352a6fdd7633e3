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
