import type { PushSender } from '../src/features/notices/push-sender';

export function createLocalPushSender(_onSend?: (message: { title: string }) => void): PushSender {
  return {};
}
