import type { membersContract } from '@runclub/contract/features/members';
import type { Handlers } from '../../http/handler';

export const memberHandlers: Handlers<typeof membersContract> = {};
