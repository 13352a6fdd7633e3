import type { calendarContract } from '@runclub/contract/features/calendar';
import type { Handlers } from '../../http/handler';

export const calendarHandlers: Handlers<typeof calendarContract> = {};
