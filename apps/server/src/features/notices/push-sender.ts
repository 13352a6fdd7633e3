import type { PushData } from '@runclub/contract/features/notices';

export interface PushMessage {
  /** The device's push token. */
  to: string;
  title: string;
  body: string;
  data: PushData;
  /** The push service drops the message if the device is unreachable until then. */
  expiresAt: Date;
}

export interface PushFailure {
  /** Only a `deferred` message can succeed on a retry. An `unregistered` token is dead for good. */
  status: 'deferred' | 'rejected' | 'unregistered';
  /** For the log, so it contains neither the token nor the text. */
  reason: string;
}

/** `accepted` means that the service queued the message. Its receipt has the final outcome. */
export type PushTicket = { status: 'accepted'; receiptId: string } | PushFailure;

export type PushReceipt = { status: 'delivered' } | PushFailure;

export interface PushSender {
  /** Resolves to a ticket for each message, in order. An outage yields `deferred` tickets. */
  send(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Omits the receipts that are not ready. Rejects during an outage. */
  getReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>>;
}
