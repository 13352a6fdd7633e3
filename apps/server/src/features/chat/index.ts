import type { chatContract } from '@runclub/contract/features/chat';
import type { Handlers } from '../../http/handler';
import { getMessages } from './get-messages';
import { listThreads } from './list-threads';
import { sendMessage } from './send-message';

export const chatHandlers: Handlers<typeof chatContract> = {
  listThreads,
  messages: getMessages,
  sendMessage,
};
