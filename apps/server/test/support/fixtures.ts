import { test as baseTest } from 'vitest';
import { startTestClub, type TestClub } from './test-club';
import { createTestDatabase, type TestDatabase } from './test-database';

export const test = baseTest.extend<{ database: TestDatabase; club: TestClub }>({
  database: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      await provide(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],
  club: async ({ database, onTestFailed }, provide) => {
    const club = await startTestClub(database);
    onTestFailed(() => console.error(club.logLines.join('')));
    await provide(club);
    await club.stop();
  },
});
