const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes each script's digits consecutively, from 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Rewrites full-width characters and the digits of any script as ASCII. */
export function normalizeDigits(text: string): string {
  return Array.from(text.normalize('NFKC'), (character) =>
    DECIMAL_DIGIT.test(character) ? getDigitValue(character) : character,
  ).join('');
}
