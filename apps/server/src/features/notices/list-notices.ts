import type { Output } from '@runclub/contract';
import { MAX_LISTED_NOTICES } from '@runclub/contract/features/notices';
import type { CallerContext } from '../../context';
import { selectNotices } from './store';

export async function listNotices({ db, caller }: CallerContext): Promise<Output<'listNotices'>> {
  return { notices: await selectNotices(db, caller.id).limit(MAX_LISTED_NOTICES).execute() };
}
