export { ImportRosterScreen } from './import-roster-screen';
