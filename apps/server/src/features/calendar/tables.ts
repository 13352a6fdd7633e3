import type { Generated } from 'kysely';

export interface CalendarTables {
  users: { calendar_feed_version: Generated<number> };
}
