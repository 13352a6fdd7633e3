/** Input fields shared by forms and the server. Like yup's own builders, they are named by type. */
import { isCalendarDate, isWallTime } from '@runclub/domain/calendar';
import { isEmail, normalizeEmail } from '@runclub/domain/email';
import { number, type NumberSchema, string, type StringSchema } from 'yup';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const INSTANT_TIME_PATTERN = /^T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

function isInstant(value: string): boolean {
  return (
    isCalendarDate(value.slice(0, 10)) &&
    INSTANT_TIME_PATTERN.test(value.slice(10)) &&
    !Number.isNaN(Date.parse(value))
  );
}

/** A required string that passes `isValid`. Stays valid under `.optional()` and `.nullable()`. */
export function checkedString(
  isValid: (value: string) => boolean,
  message: string,
): StringSchema<string> {
  return string()
    .typeError(message)
    .defined(message)
    .nonNullable(message)
    .test('format', message, (value: string | null | undefined) => value == null || isValid(value));
}

export function id(): StringSchema<string> {
  return checkedString((value) => UUID_PATTERN.test(value), 'This is not a valid id');
}

/** A cursor that an earlier call returned. Omitted in the first call. */
export function cursor(pattern: RegExp): StringSchema {
  return checkedString((value) => pattern.test(value), 'This is not a cursor').optional();
}

/** The previous page's `nextCursor`, which is a decimal integer. */
export function pageCursor(): StringSchema {
  return cursor(/^\d{1,15}$/);
}

/** An idempotency key. */
export function requestId(): StringSchema {
  return text(64).min(1).optional();
}

/** The revision of the record that an edit started from. If it is given, a stale one is refused. */
export function revision(): NumberSchema {
  return integer(0, 1_000_000).optional();
}

export function calendarDate(): StringSchema<string> {
  return checkedString(isCalendarDate, 'Choose a date');
}

export function wallTime(): StringSchema<string> {
  return checkedString(isWallTime, 'Choose a time');
}

export function instant(): StringSchema<string> {
  return checkedString(isInstant, 'This is not an ISO 8601 instant');
}

export function email(): StringSchema<string> {
  return checkedString(isEmail, 'Enter an email address, like name@example.com').transform(
    (value: unknown) => (typeof value === 'string' ? normalizeEmail(value) : value),
  );
}

/** Trimmed text that may be empty. Length is counted in code points, so an emoji counts once. */
export function text(maxLength: number): StringSchema<string> {
  return checkedString(
    (value) => value.length <= maxLength * 2 && Array.from(value).length <= maxLength,
    `Enter text of at most ${maxLength.toLocaleString('en-US')} characters`,
  ).trim();
}

/** Required text for a title or a name, with line breaks and repeated spaces collapsed. */
export function singleLine(maxLength: number, requiredMessage: string): StringSchema<string> {
  return text(maxLength)
    .transform((value: unknown) => (typeof value === 'string' ? value.replace(/\s+/g, ' ') : value))
    .defined(requiredMessage)
    .min(1, requiredMessage);
}

export function integer(min: number, max: number): NumberSchema<number> {
  const message = `Enter a whole number from ${min} to ${max.toLocaleString('en-US')}`;
  return number()
    .typeError(message)
    .required(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
}

export function choice<Value extends string>(values: readonly Value[]): StringSchema<Value> {
  const message = `Choose one of: ${values.join(', ')}`;
  return string<Value>().typeError(message).required(message).oneOf(values, message);
}
