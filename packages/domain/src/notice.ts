export const NOTICE_KINDS = [
  'practiceChange',
  'reminder',
  'waitlist',
  'announcement',
  'chat',
  'comment',
  'pickup',
  'family',
  'membership',
  'moderation',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export interface NoticeText {
  title: string;
  body: string;
}

const MAILED_KINDS: NoticeKind[] = ['practiceChange', 'announcement', 'waitlist', 'membership'];

/** Whether a notice goes by email to a user whom push cannot reach. */
export function hasMailFallback(kind: NoticeKind): boolean {
  return MAILED_KINDS.includes(kind);
}

/** A gathered notice shows its latest text, and the number of earlier ones. */
export function formatNoticeBody({ body, count }: { body: string; count: number }): string {
  return count > 1 ? `${body} (+${count - 1} more)` : body;
}
