import { sql } from 'kysely';
import { expect } from 'vitest';
import { precompileQuery } from '../src/db/precompile-query';
import { test } from './support/fixtures';

test('binds each call’s own arguments, beside constant parameters', async ({ database }) => {
  const joinTexts = precompileQuery((db, first: string, second: string) =>
    sql`select ${second}::text || ${'-'} || ${first} || ${second} as text`.compile(db),
  );

  expect(await joinTexts(database.db, 'a', 'b')).toEqual([{ text: 'b-ab' }]);
  expect(await joinTexts(database.db, 'c', 'd')).toEqual([{ text: 'd-cd' }]);
});
