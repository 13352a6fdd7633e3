export { ClubDetailsScreen } from './club-details-screen';
