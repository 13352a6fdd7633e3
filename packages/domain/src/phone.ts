import { normalizeDigits } from './digits';

/** Spaces, brackets, dots, slashes, every kind of dash, and the direction marks of pasted text. */
const SEPARATORS = /[\s()[\]./\-\u00b7\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212\u30fb\u30fc]/g;

/** E.164 allows 15 digits, and people add a prefix such as 00. */
const NUMBER_PATTERN = /^\+?\d{7,17}$/;

/**
 * The number to dial from text as typed, or null if the text holds none.
 * Words around the number, such as `ext. 12` or `(grandma)`, are ignored.
 */
export function parsePhoneNumber(text: string): string | null {
  const asciiText = normalizeDigits(text);
  // In `+44 (0)20 …`, the bracketed trunk prefix is not dialed.
  const dialedText = asciiText.includes('+') ? asciiText.replace('(0)', '') : asciiText;
  const digitRuns = dialedText.replace(SEPARATORS, '').match(/\+?\d+/g) ?? [];
  return digitRuns.find((run) => NUMBER_PATTERN.test(run)) ?? null;
}
