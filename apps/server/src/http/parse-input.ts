import {
  type AnyObjectSchema,
  ArraySchema,
  type ISchema,
  ObjectSchema,
  type Schema,
  StringSchema,
  ValidationError,
} from 'yup';
import { BATCH_SIZE, mapInBatches } from '../batches';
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

/** With `recursive` false, an array's own rules are checked, but not its items. */
function validateValue(schema: Schema, value: unknown, path: string, recursive = true): unknown {
  try {
    return schema.validateSync(value, { strict: true, disableStackTrace: true, recursive });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fieldPath = [path, error.path].filter(Boolean).join('.');
    throw new InvalidInput({ [fieldPath || 'body']: error.message });
  }
}

function parseValue(schema: Schema, value: unknown, path: string): unknown {
  return validateValue(schema, normalizeValue(schema, value, path), path);
}

/** Parses a long top-level array in batches, because yup would block the event loop meanwhile. */
export async function parseInput(schema: AnyObjectSchema, body: unknown = {}): Promise<unknown> {
  if (!isRecord(body)) throw new InvalidInput({ body: 'Send a JSON object' });

  const longArrays: Record<string, unknown[]> = {};
  for (const [key, field] of Object.entries(schema.fields as Record<string, Schema>)) {
    const items = body[key];
    if (field instanceof ArraySchema && Array.isArray(items) && items.length > BATCH_SIZE) {
      validateValue(field, items, key, false);
      longArrays[key] = await mapInBatches(items, (item, index) =>
        parseValue(field.innerType as Schema, item, `${key}[${index}]`),
      );
    }
  }
  const longKeys = Object.keys(longArrays);
  if (longKeys.length === 0) return parseValue(schema, body, '');
  return { ...(parseValue(schema.omit(longKeys), body, '') as object), ...longArrays };
}
