import type { Output } from '@runclub/contract';
import { sortByName } from '@runclub/domain/name-order';
import type { Context } from '../../context';
import { convertToClubAthlete, selectClubAthletes, selectHasOwner } from './store';

export async function listClubAthletes({ db, now }: Context): Promise<Output<'listClubAthletes'>> {
  const rows = await selectClubAthletes(db, now)
    .where('athletes.active', 'is', true)
    .where(selectHasOwner())
    .execute();
  return { athletes: sortByName(rows.map(convertToClubAthlete)) };
}
