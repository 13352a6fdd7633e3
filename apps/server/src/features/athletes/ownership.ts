import type { Athlete } from '@runclub/contract/features/accounts';
import type { Caller, CallerContext } from '../../context';
import { NotFound, Refusal } from '../../http/refusal';
import { selectAthletes } from './store';

export function assertOwnAthlete(caller: Caller, athleteId: string): void {
  if (!caller.athleteIds.includes(athleteId)) throw new NotFound('athlete');
}

/** The family always sees an athlete's results and history, and coaches do while they are active. */
export function canSeeAthlete(caller: Caller, athlete: Pick<Athlete, 'id' | 'active'>): boolean {
  return caller.athleteIds.includes(athlete.id) || (caller.permissions.coach && athlete.active);
}

export async function loadVisibleAthlete(
  { db, caller }: CallerContext,
  athleteId: string,
): Promise<Athlete> {
  const athlete = await selectAthletes(db, [athleteId]).executeTakeFirst();
  if (!athlete || !canSeeAthlete(caller, athlete)) throw new NotFound('athlete');
  return athlete;
}

export function assertActive(athlete: Pick<Athlete, 'active'>): void {
  if (athlete.active) return;
  throw new Refusal({
    code: 'athleteInactive',
    message: 'This athlete is inactive until their first guardian gives consent again',
  });
}
