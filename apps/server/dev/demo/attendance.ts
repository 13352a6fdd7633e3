import type { Context } from '../../src/context';
import { matchAny } from '../../src/db/expressions';
import type { DemoPeople } from './people';

function listAthleteIds(athletes: { athleteId: string }[]): string[] {
  return athletes.map(({ athleteId }) => athleteId);
}

/** Today's practices are half done. The demo accounts are left unmarked, so they can still cancel. */
export async function seedAttendance(
  { db, now, today }: Context,
  people: DemoPeople,
): Promise<void> {
  const runners = people.runners.filter((_, index) => index % 3 !== 0);
  const children = people.children.filter(({ guardianId }) => guardianId !== people.parent.id);
  const arrivedIds = listAthleteIds([...runners, ...children]);
  const checkedOutIds = listAthleteIds([...runners.slice(0, 4), ...children.slice(0, 1)]);
  const todaysBookings = db
    .updateTable('bookings')
    .where('practice_id', 'in', db.selectFrom('practices').select('id').where('date', '=', today));

  await todaysBookings
    .set({ attended: true, marked_at: now })
    .where('athlete_id', '=', matchAny(arrivedIds))
    .execute();
  await todaysBookings
    .set({ checked_out: true, check_out_marked_at: now })
    .where('athlete_id', '=', matchAny(checkedOutIds))
    .execute();
}
