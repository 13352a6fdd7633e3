import type { groupsContract } from '@runclub/contract/features/groups';
import type { Handlers } from '../../http/handler';

export const groupHandlers: Handlers<typeof groupsContract> = {};
