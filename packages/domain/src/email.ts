const MAX_EMAIL_LENGTH = 254;

/** Excludes the separators that would let one string address several mailboxes. */
const EMAIL_PATTERN = /^[^\s@,;:|<>()[\]\\"]+@[^\s@,;:|/<>()[\]\\".]+(\.[^\s@,;:|/<>()[\]\\".]+)+$/;

/** Zero-width and direction marks, which survive copy and paste unseen. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;

export function normalizeEmail(email: string): string {
  return email.replace(INVISIBLE_CHARACTERS, '').normalize('NFKC').trim().toLowerCase();
}

export function isEmail(value: string): boolean {
  return value.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(value);
}
