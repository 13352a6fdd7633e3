import type { Input, Output } from '@runclub/contract';
import type { CallerContext } from '../../context';
import { selectGroups } from './store';

export async function listMyGroups(
  { db, caller }: CallerContext,
  { practiceId }: Input<'listMyGroups'>,
): Promise<Output<'listMyGroups'>> {
  const groups = await selectGroups(db, practiceId).execute();
  return {
    groups: groups.flatMap(({ name, athleteIds }) =>
      athleteIds
        .filter((athleteId) => caller.athleteIds.includes(athleteId))
        .map((athleteId) => ({ athleteId, name })),
    ),
  };
}
