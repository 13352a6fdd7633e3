import type { Caller } from '../../context';
import { NotFound } from '../../http/refusal';

export function assertOwnAthlete(caller: Caller, athleteId: string): void {
  if (!caller.athleteIds.includes(athleteId)) throw new NotFound('athlete');
}
