/** The development entry point: hands in local stand-ins and serves a demo club on loopback. */
import { parseArgs } from 'node:util';
import { systemClock } from '../integrations/system-clock';
import { createContext, type Dependencies } from '../src/context';
import { openDatabase } from '../src/db/database';
import { createLogger } from '../src/log';
import { createServer, exitWithError, listenUntilSignal } from '../src/server';
import {
  coreVariables,
  createSettings,
  loadEnvironment,
  parseVariables,
  type Settings,
} from '../src/settings';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './database-server';
import { claimDemoDatabase, eraseDemoDatabase, seedEmptyDemoDatabase } from './demo-database';
import { DEMO_EMAILS } from './demo/people';
import { INBOX_PATH, registerInboxPage } from './inbox-page';
import { createLocalMailer } from './local-mailer';
import { registerLocalPaymentPage } from './local-payment-page';
import { createLocalPayments } from './local-payments';
import { createLocalPushSender } from './local-push-sender';
import { registerMetro } from './metro';

function createDevSettings(): Settings {
  const { PORT = '8081', CLUB_TIME_ZONE } = loadEnvironment();
  return createSettings(
    parseVariables(coreVariables, {
      DATABASE_URL: getDevDatabaseUrl(),
      HOST: '127.0.0.1',
      PORT,
      PUBLIC_URL: `http://localhost:${PORT}`,
      SESSION_SECRET: 'development-secret-for-the-demo-club',
      ADMIN_EMAIL: DEMO_EMAILS.admin,
      CLUB_TIME_ZONE: CLUB_TIME_ZONE ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
      MEDIA_DIR: '.cache/demo-media',
    }),
  );
}

function printInstructions({ publicUrl }: Settings): void {
  const accounts = Object.entries(DEMO_EMAILS).map(
    ([role, email]) => `  ${role.padEnd(10)} ${email}`,
  );
  console.log(`
App:   ${publicUrl}
Inbox: ${publicUrl}${INBOX_PATH}

Demo accounts (sign-in codes appear here and in the inbox):
${accounts.join('\n')}

Ctrl-C stops everything. "npm run dev -- --reset" seeds the demo again from today.
`);
}

async function main(): Promise<void> {
  const { values: flags } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const settings = createDevSettings();
  await createDatabaseIfMissing(settings.databaseUrl);
  const db = openDatabase(settings.databaseUrl);
  await claimDemoDatabase(db, settings.databaseUrl);
  if (flags.reset) await eraseDemoDatabase(db);

  const mailer = createLocalMailer((mail) => console.log(`Mail to ${mail.to}: ${mail.subject}`));
  const payments = createLocalPayments(settings);
  const push = createLocalPushSender((message) => console.log(`Push: ${message.title}`));
  const dependencies: Dependencies = {
    db,
    log: createLogger(),
    settings,
    ports: { clock: systemClock, mailer, payments, push },
  };
  const app = await createServer(dependencies);
  await seedEmptyDemoDatabase(createContext(dependencies));

  registerInboxPage(app, mailer);
  registerLocalPaymentPage(app, payments);
  await registerMetro(app, settings.publicUrl);
  await listenUntilSignal(app, settings);
  printInstructions(settings);
}

await main().catch(exitWithError);
