export { AthleteHistoryScreen } from './athlete-history-screen';
export { AttendedPracticesScreen } from './attended-practices-screen';
export { EditResultScreen } from './edit-result-screen';
export { EnterResultsScreen } from './enter-results-screen';
export { NewResultScreen } from './new-result-screen';
export { RaceTimeScreen } from './race-time-screen';
export { TimeTrialScreen } from './time-trial-screen';
