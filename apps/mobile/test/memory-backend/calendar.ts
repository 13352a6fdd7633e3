import type { MemoryFunctions, Store } from './store';

const FEEDS_URL = 'https://club.example.com/feeds';

export function createCalendarFunctions(store: Store): MemoryFunctions {
  let version = 1;
  const getCalendarFeed = () => ({
    url: `${FEEDS_URL}/bookings/${store.account.id}/${version}.ics`,
  });

  return {
    getCalendarFeed,
    resetCalendarFeed() {
      version += 1;
      return getCalendarFeed();
    },
    getCalendarEvent: ({ practiceId }) => ({ url: `${FEEDS_URL}/practices/${practiceId}/1.ics` }),
  };
}
