import {
  type AnyObjectSchema,
  ArraySchema,
  type ISchema,
  ObjectSchema,
  StringSchema,
  ValidationError,
} from 'yup';
import { InvalidInput } from './refusal';

/** PostgreSQL stores neither a NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Keeps the declared keys and applies string transforms such as trim.
 * yup's own cast is unsuitable here, because it also coerces types and keeps unknown keys.
 */
function normalizeValue(schema: unknown, value: unknown, path: string): unknown {
  if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) {
    throw new InvalidInput({ [path]: 'This text contains a character that cannot be stored' });
  }
  if (schema instanceof StringSchema && typeof value === 'string') {
    return schema.cast(value, { assert: false });
  }
  if (schema instanceof ArraySchema && Array.isArray(value)) {
    return value.map((item, index) => normalizeValue(schema.innerType, item, `${path}[${index}]`));
  }
  if (schema instanceof ObjectSchema && isRecord(value)) {
    const fields = Object.entries(schema.fields as Record<string, ISchema<unknown>>);
    return Object.fromEntries(
      fields
        .filter(([key]) => Object.hasOwn(value, key))
        .map(([key, field]) => [
          key,
          normalizeValue(field, value[key], path ? `${path}.${key}` : key),
        ]),
    );
  }
  if (typeof value === 'object' && value !== null) {
    // Refused here because yup's type error would print the value, however large or deep it is.
    throw new InvalidInput({ [path]: 'This value has the wrong type' });
  }
  return value;
}

export function parseInput(schema: AnyObjectSchema, body: unknown = {}): unknown {
  if (!isRecord(body)) throw new InvalidInput({ body: 'Send a JSON object' });
  try {
    const input = normalizeValue(schema, body, '');
    return schema.validateSync(input, { strict: true, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new InvalidInput({ [error.path || 'body']: error.message });
  }
}
