import { randomUUID } from 'node:crypto';
import type { PushMessage, PushSender, PushTicket } from '../src/features/notices/push-sender';

export interface LocalPushSender extends PushSender {
  /** Oldest first. */
  readonly sent: PushMessage[];
  /** Tokens to report as unregistered. */
  readonly unregisteredTokens: Set<string>;
  /** While true, every message is deferred. */
  isDown: boolean;
}

/** Keeps pushes in memory instead of sending them. The app shows their notices as banners. */
export function createLocalPushSender(onSend?: (message: PushMessage) => void): LocalPushSender {
  function sendMessage(message: PushMessage): PushTicket {
    if (sender.isDown) return { status: 'deferred', reason: 'isDown is set' };
    if (sender.unregisteredTokens.has(message.to)) {
      return { status: 'unregistered', reason: 'token is in unregisteredTokens' };
    }
    sender.sent.push(message);
    onSend?.(message);
    return { status: 'accepted', receiptId: randomUUID() };
  }

  const sender: LocalPushSender = {
    sent: [],
    unregisteredTokens: new Set(),
    isDown: false,
    send: (messages) => Promise.resolve(messages.map(sendMessage)),
    getReceipts: (receiptIds) =>
      Promise.resolve(new Map(receiptIds.map((id) => [id, { status: 'delivered' }]))),
  };
  return sender;
}
