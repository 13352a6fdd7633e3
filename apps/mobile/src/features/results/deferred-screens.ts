export { RaceTimeScreen } from './race-time-screen';
export { AthleteHistoryScreen } from './athlete-history-screen';
export { TimeTrialScreen } from './time-trial-screen';
export { EnterResultsScreen } from './enter-results-screen';
