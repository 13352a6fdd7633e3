import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/database';
import { SerializedOutput } from '../../http/handler';

/** Runs a query that yields one JSON value, which can hold thousands of rows, without parsing it. */
export async function loadReport<Report>(
  db: Database,
  query: RawBuilder<unknown>,
): Promise<SerializedOutput<Report>> {
  const { json } = await db
    .selectNoFrom(sql<string>`(${query})::text`.as('json'))
    .executeTakeFirstOrThrow();
  return new SerializedOutput(json);
}

/** The rows of `query` as a JSON array, in its order. */
export function collectRows(query: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(select coalesce(json_agg(report_row), '[]') from (${query}) as report_row)`;
}
