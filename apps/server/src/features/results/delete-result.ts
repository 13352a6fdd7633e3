import type { Input } from '@runclub/contract';
import type { CallerContext } from '../../context';
import { loadResultAthleteId } from './store';

export async function deleteResult(
  context: CallerContext,
  { id }: Input<'deleteResult'>,
): Promise<void> {
  const athleteId = await loadResultAthleteId(context, id);
  await context.db
    .deleteFrom('results')
    .where('id', '=', id)
    .where('athlete_id', '=', athleteId)
    .execute();
}
