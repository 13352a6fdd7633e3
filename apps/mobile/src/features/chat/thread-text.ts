import type { Thread } from '@runclub/contract/features/chat';
import { formatDay } from '@runclub/domain/date-format';

export function describeThreadState({ state, opens }: Thread): string {
  if (state === 'upcoming') return `Opens ${formatDay(opens.date)} at ${opens.time}`;
  return state === 'open' ? 'Open now' : 'Read-only';
}
