/** Reads single cells as people and membership systems write them. */
import { isEmail, normalizeEmail } from '../email';
import { type Plan, PLANS } from '../membership';
import { normalizeSearchText } from '../text';

/** Longer than any valid value. It bounds the work done on a cell of notes. */
const MAX_CELL_LENGTH = 500;

/** Excludes the zero-width joiner and non-joiner, which Persian and Indic names need. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\p{Surrogate}]/gu;

const EMPTY_VALUE = /^([-–—?]+|#?n\/a|null|#(ref|value|name)[!?])$/i;

const INACTIVE_STATUS =
  /\b(lapsed|expired|cancell?ed|inactive|not active|deactivated|suspended|paused|archived|former|resigned|terminated|deceased)\b|^left\b/i;
const ACTIVE_STATUS = /^(active|current|paid|trial)$/i;
const NO_ANSWER = /^(no?|false|0)$/i;
const YES_ANSWER = /^(y(es)?|true|1)$/i;

/** The cell as one trimmed line, without enclosing quotes. A placeholder such as `N/A` becomes empty. */
export function cleanCell(cell = ''): string {
  const text = cell
    .slice(0, MAX_CELL_LENGTH)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .replace(/^ ?"([^"]*)" ?$/, '$1')
    .normalize('NFC')
    .trim();
  return EMPTY_VALUE.test(text) ? '' : text;
}

/** Also accepts `Ana <ana@example.com>`, `mailto:` links, and stray quotes or separators. */
export function parseEmailCell(text: string): string | null {
  const email = normalizeEmail(text)
    .replace(/^[^<>@]*<([^<>]+)>$/, '$1')
    .replace(/^(mailto:|['"])|['",;.]$/g, '');
  return isEmail(email) ? email : null;
}

/** Null unless the text names one of the club's own plans. */
export function parsePlanCell(text: string): Plan | null {
  const planName = normalizeSearchText(text).replace(/( plan| member| membership)?\.?$/, '');
  return PLANS.find((plan) => plan === planName) ?? null;
}

export function isStatusWord(text: string): boolean {
  return ACTIVE_STATUS.test(text) || INACTIVE_STATUS.test(text);
}

/** Yes and no are the values of a column titled `Active`. */
export function parseStatusCell(text: string): 'active' | 'inactive' | 'unknown' {
  if (INACTIVE_STATUS.test(text) || NO_ANSWER.test(text)) return 'inactive';
  return text === '' || ACTIVE_STATUS.test(text) || YES_ANSWER.test(text) ? 'active' : 'unknown';
}
