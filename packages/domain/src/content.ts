/** Content is what members write for each other: posts, comments and chat messages. */
export const CONTENT_TYPES = ['post', 'comment', 'message'] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];

/**
 * `underReview` is set by reports and `hidden` by a coach; only the author sees either. `deleted`
 * content was deleted with reports open, and remains for the moderation queue alone.
 */
export type Visibility = 'visible' | 'underReview' | 'hidden' | 'deleted';

export const MAX_CONTENT_LENGTH = 2000;
