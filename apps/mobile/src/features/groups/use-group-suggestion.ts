import type { Roster } from '@runclub/contract/features/attendance';
import { suggestGroups } from '@runclub/domain/pace-groups';
import { useDialog } from '../../ui/dialog';
import { useQueueChange } from '../attendance/use-roster';

/** Returns a function that groups the roster by pace, after asking if that replaces any groups. */
export function useGroupSuggestion({ practice, entries, groups }: Roster): () => Promise<void> {
  const dialog = useDialog();
  const queueChange = useQueueChange(practice.id);

  return async () => {
    const isConfirmed =
      groups.length === 0 ||
      (await dialog.confirm({
        title: 'Replace these groups?',
        message: 'Everyone is sorted by race time again. Moves and group names are lost.',
        confirmLabel: 'Replace groups',
        dismissLabel: 'Keep them',
      }));
    if (isConfirmed) queueChange('replaceGroups', { groups: suggestGroups(entries) });
  };
}
