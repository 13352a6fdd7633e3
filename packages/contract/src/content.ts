/** What posts, comments and chat messages have in common. */
import type { CalendarDate, Instant, WallTime } from '@runclub/domain/calendar';
import { MAX_CONTENT_LENGTH, type Visibility } from '@runclub/domain/content';
import { requestId, text } from './fields';

export interface Author {
  id: string;
  name: string;
  isCoach: boolean;
}

export interface Content {
  id: string;
  author: Author;
  text: string;
  visibility: Visibility;
  createdAt: Instant;
  date: CalendarDate;
  time: WallTime;
}

const REQUIRED_MESSAGE = 'Write something first';

export const contentFields = {
  text: text(MAX_CONTENT_LENGTH).defined(REQUIRED_MESSAGE).min(1, REQUIRED_MESSAGE),
  requestId: requestId(),
};
