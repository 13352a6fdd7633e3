import type { CompiledQuery } from 'kysely';
import type { Database } from './database';

class Placeholder {
  readonly index: number;

  constructor(index: number) {
    this.index = index;
  }
}

/**
 * For the few queries of the busiest requests, where building the SQL costs more than running it.
 * `buildQuery` runs once, with placeholders, so it may only pass its arguments on as parameters.
 */
export function precompileQuery<Arguments extends unknown[], Row>(
  buildQuery: (db: Database, ...values: Arguments) => CompiledQuery<Row>,
): (db: Database, ...values: Arguments) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;

  return async (db, ...values) => {
    query ??= buildQuery(db, ...(values.map((_, index) => new Placeholder(index)) as Arguments));
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.index] : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
