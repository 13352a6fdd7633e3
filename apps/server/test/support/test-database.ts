import { sql } from 'kysely';
import { createScratchDatabase } from '../../dev/database-server';
import { openDatabase } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** A migrated scratch database, which the tests of one worker use in turn. */
export async function createTestDatabase() {
  const scratch = await createScratchDatabase();
  const db = openDatabase(scratch.url);
  await migrateDatabase(scratch.url);

  const tables = (await db.introspection.getTables())
    .filter(
      ({ schema, name, isView }) => (schema === 'public' && !isView) || name === '_private_jobs',
    )
    .map(
      ({ schema, name }) =>
        sql`${sql.id(`cleared_${name}`)} as (delete from ${sql.id(schema, name)})`,
    );

  return {
    url: scratch.url,
    db,
    /** One statement, so that foreign keys are checked only after every table is empty. */
    clear: () => sql`with ${sql.join(tables)} select`.execute(db),
    async drop() {
      await db.destroy();
      await scratch.drop();
    },
  };
}
