import type { Club } from '@runclub/contract/features/club';
import type { Context } from '../../context';
import { selectClub } from './store';

export async function getClub({ db, settings }: Context): Promise<Club> {
  const club = await selectClub(db).executeTakeFirstOrThrow();
  return { ...club, timeZone: settings.timeZone };
}
