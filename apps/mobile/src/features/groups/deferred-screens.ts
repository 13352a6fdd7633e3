export { GroupsScreen } from './groups-screen';
export { TrackSheetScreen } from './track-sheet-screen';
