import { setTimeout } from 'node:timers/promises';
import { getUnixTime } from 'date-fns/getUnixTime';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import { Agent } from 'undici';
import { type InferType, object } from 'yup';
import type {
  PushFailure,
  PushMessage,
  PushReceipt,
  PushSender,
  PushTicket,
} from '../src/features/notices/push-sender';
import { defineVariable } from '../src/settings';

const DEFAULT_TIMEOUT_MS = 10_000;
/** Expo accepts 600 messages a second. */
const MESSAGE_INTERVAL_MS = 2;
/** In code points. Keeps a message under Expo's 4,096 bytes. */
const MAX_TEXT_LENGTH = 240;

export const expoPushVariables = object({
  EXPO_ACCESS_TOKEN: defineVariable('an access token of the Expo project').optional(),
});

interface ExpoRequestError extends Error {
  /** Absent if no response arrived. */
  statusCode?: number;
}

function truncateText(text: string): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= MAX_TEXT_LENGTH) return text;
  return `${codePoints.slice(0, MAX_TEXT_LENGTH - 1).join('')}…`;
}

function convertMessage({ to, title, body, data, expiresAt }: PushMessage): ExpoPushMessage {
  return {
    to,
    title: truncateText(title),
    body: truncateText(body),
    data: { ...data },
    expiration: getUnixTime(expiresAt),
    sound: 'default',
    priority: 'high',
    channelId: 'default',
  };
}

/** Drops Expo's error message, which quotes the token. */
function convertFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  const reason = details?.error ?? 'UnknownError';
  if (reason === 'DeviceNotRegistered') return { status: 'unregistered', reason };
  return { status: reason === 'MessageRateExceeded' ? 'deferred' : 'rejected', reason };
}

function convertRequestError({ statusCode }: ExpoRequestError): PushFailure {
  if (statusCode === undefined) return { status: 'deferred', reason: 'No valid response' };
  const isPermanent = statusCode >= 400 && statusCode < 500 && statusCode !== 429;
  return { status: isPermanent ? 'rejected' : 'deferred', reason: `HTTP ${statusCode}` };
}

async function sendChunk(expo: Expo, chunk: ExpoPushMessage[]): Promise<PushTicket[]> {
  try {
    const tickets = await expo.sendPushNotificationsAsync(chunk);
    return tickets.map((ticket) =>
      ticket.status === 'ok'
        ? { status: 'accepted', receiptId: ticket.id }
        : convertFailure(ticket),
    );
  } catch (error) {
    return chunk.map(() => convertRequestError(error as ExpoRequestError));
  }
}

/** Null if push is not configured. */
export function createExpoPushSender(
  { EXPO_ACCESS_TOKEN: accessToken }: InferType<typeof expoPushVariables>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): PushSender | null {
  if (!accessToken) return null;
  // The SDK sets no timeout of its own.
  const httpAgent = new Agent({ headersTimeout: timeoutMs, bodyTimeout: timeoutMs });
  const expo = new Expo({ accessToken, httpAgent });

  let nextSendAtMs = 0;
  async function waitForRateLimit(messageCount: number): Promise<void> {
    const nowMs = performance.now();
    const delayMs = Math.max(0, nextSendAtMs - nowMs);
    nextSendAtMs = nowMs + delayMs + messageCount * MESSAGE_INTERVAL_MS;
    await setTimeout(delayMs);
  }

  return {
    async send(messages) {
      const tickets: PushTicket[] = [];
      for (const chunk of expo.chunkPushNotifications(messages.map(convertMessage))) {
        await waitForRateLimit(chunk.length);
        tickets.push(...(await sendChunk(expo, chunk)));
      }
      return tickets;
    },

    async getReceipts(receiptIds) {
      const receipts = new Map<string, PushReceipt>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        const receiptsById = await expo.getPushNotificationReceiptsAsync(chunk);
        for (const [id, receipt] of Object.entries(receiptsById)) {
          receipts.set(
            id,
            receipt.status === 'ok' ? { status: 'delivered' } : convertFailure(receipt),
          );
        }
      }
      return receipts;
    },
  };
}
