import type { Instant } from '@runclub/domain/calendar';
import { type Expression, type RawBuilder, sql } from 'kysely';

/** For `where(column, '=', matchAny(ids))`. Unlike `in`, the SQL is the same for every length. */
export function matchAny<Value>(values: readonly Value[] | Expression<Value[]>): RawBuilder<Value> {
  return sql`any(${values})`;
}

/** Collects a one-column subquery into an array. */
export function collectStrings(subquery: Expression<unknown>): RawBuilder<string[]> {
  return sql`array${subquery}`;
}

/** Formats a `timestamptz` column exactly as `Date.toISOString` does. */
export function formatInstant(column: string): RawBuilder<Instant> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** A `uuid[]` parameter. The subquery hides its length, for which PostgreSQL would plan anew. */
export function bindIds(ids: readonly (string | null)[]): RawBuilder<string[]> {
  return sql`(select ${ids}::uuid[])::uuid[]`;
}
