/** Stops `npm test` within seconds, with one message, if PostgreSQL or Chromium is missing. */
import { createScratchDatabase } from '@runclub/server/dev/database-server';
import { exitWithError } from '@runclub/server/src/server';
import { findChromium } from './support/chromium';

try {
  const database = await createScratchDatabase();
  await database.drop();
  findChromium();
} catch (error) {
  exitWithError(error);
}
