import { deferScreen } from '../../navigation/defer-screen';

export const calendarRoutes = {
  CalendarFeed: {
    screen: deferScreen('CalendarFeedScreen'),
    linking: 'profile/calendar',
    options: { title: 'Calendar' },
  },
};
