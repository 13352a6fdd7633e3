export { CalendarFeedScreen } from './calendar-feed-screen';
