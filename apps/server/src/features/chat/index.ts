import type { chatContract } from '@runclub/contract/features/chat';
import type { Handlers } from '../../http/handler';

export const chatHandlers: Handlers<typeof chatContract> = {};
