import type { Output } from '@runclub/contract';
import type { Context } from '../../context';
import { loadMembers } from './store';

/** The database's collation depends on its host, and may sort `Émile` after `Zoe`. */
const collator = new Intl.Collator('en');

/** The whole roster, so that the app searches and filters it without further requests. */
export async function listMembers(context: Context): Promise<Output<'listMembers'>> {
  const members = await loadMembers(context);
  members.sort(
    (left, right) =>
      collator.compare(left.name, right.name) || collator.compare(left.email, right.email),
  );
  return { members };
}
