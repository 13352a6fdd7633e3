import { normalizeSearchText } from '@runclub/domain/text';
import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import { expect, test as baseTest } from 'vitest';
import { createScratchDatabase } from '../dev/database-server';
import { createPool } from '../src/db/connect';
import { migrateDatabase, readMigrations } from '../src/db/migrate';

const NAME = 'æðđħıłøœßþ';

/** A database that held a member, their comment and a workout before its last migrations ran. */
const test = baseTest.extend({
  db: [
    async ({}, provide) => {
      const scratch = await createScratchDatabase();
      const db = new Kysely({
        dialect: new PostgresDialect({ pool: createPool(scratch.url, {}) }),
      });
      const migrator = new Migrator({ db, provider: { getMigrations: readMigrations } });
      await migrator.migrateTo('110-booking-counts.sql');
      await sql`
        with member as (
          insert into members (email, name, search_name, created_at)
          values ('ana@example.com', ${NAME}, ${NAME}, now()) returning id
        ), author as (
          insert into users (id, display_name, created_at)
          select id, 'Ana', now() from member returning id
        ), post as (
          insert into posts (author_id, text, created_at)
          select id, 'Race day', now() from author returning id, author_id
        ), comment as (
          insert into comments (post_id, author_id, request_id, text, created_at)
          select id, author_id, 'first', 'Well run', now() from post
        )
        insert into workouts (title, week_start, steps) values ('Hills', '2027-03-08', '[]')
      `.execute(db);

      await migrateDatabase(scratch.url);
      await provide(db);
      await db.destroy();
      await scratch.drop();
    },
    { scope: 'file' },
  ],
});

test('an upgrade keeps comments', async ({ db }) => {
  expect(await db.selectFrom('comments').select('text').execute()).toEqual([{ text: 'Well run' }]);
});

test('an upgrade gives workouts a first revision', async ({ db }) => {
  expect(await db.selectFrom('workouts').select(['title', 'revision']).execute()).toEqual([
    { title: 'Hills', revision: 0 },
  ]);
});

test('an upgrade folds stored names as the server does', async ({ db }) => {
  expect(await db.selectFrom('members').select('search_name').execute()).toEqual([
    { search_name: normalizeSearchText(NAME) },
  ]);
});
