import type { groupsContract } from '@runclub/contract/features/groups';
import type { Handlers } from '../../http/handler';
import { listMyGroups } from './list-my-groups';
import { moveToGroup } from './move-to-group';
import { removeGroup } from './remove-group';
import { replaceGroups } from './replace-groups';
import { saveGroup } from './save-group';

export const groupHandlers: Handlers<typeof groupsContract> = {
  listMyGroups,
  replaceGroups,
  saveGroup,
  removeGroup,
  moveToGroup,
};
