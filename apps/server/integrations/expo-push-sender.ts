import { type InferType, object } from 'yup';
import type { PushSender } from '../src/features/notices/push-sender';

export const expoPushVariables = object({});

export function createExpoPushSender(
  _variables: InferType<typeof expoPushVariables>,
): PushSender | null {
  return null;
}
