import { type AccessRows, CURRENT_MEMBERS } from './access-row';

export default {
  listWeekWorkouts: { allowed: CURRENT_MEMBERS, arrange: () => ({ weekStart: '2027-03-01' }) },
} satisfies AccessRows;
