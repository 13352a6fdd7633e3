import type { chatContract } from '@runclub/contract/features/chat';
import type { Handlers } from '../../http/handler';
import { getMessages } from './get-messages';
import { sendMessage } from './send-message';
import { getThread, listThreads } from './thread-summaries';

export const chatHandlers: Handlers<typeof chatContract> = {
  listThreads,
  getThread,
  messages: getMessages,
  sendMessage,
};
