/** The production entry point: reads the settings and hands in the real integrations. */
import { fileURLToPath } from 'node:url';
import { createExpoPushSender, expoPushVariables } from './integrations/expo-push-sender';
import { createSmtpMailer } from './integrations/smtp-mailer';
import { createStripePayments, stripeVariables } from './integrations/stripe-payments';
import { systemClock } from './integrations/system-clock';
import { appLinkVariables, registerAppLinks } from './src/app-links';
import { checkConnection, redactDatabaseUrl } from './src/db/connect';
import { openDatabase } from './src/db/database';
import { isDemoDatabase } from './src/db/demo-marker';
import { registerWebApp } from './src/http/web-app';
import { createLogger } from './src/log';
import { createServer, exitWithError, listenUntilSignal } from './src/server';
import {
  coreVariables,
  createSettings,
  defineVariable,
  hasProtocol,
  loadEnvironment,
  parseVariables,
  StartupError,
} from './src/settings';

/** Relative to the bundle, apps/server/dist/main.js. */
const WEB_DIRECTORY = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));

const productionVariables = coreVariables
  .concat(appLinkVariables)
  .concat(stripeVariables)
  .concat(expoPushVariables)
  .shape({
    SMTP_URL: defineVariable('a URL like smtps://user:password@mail.example.com', (url) =>
      hasProtocol(url, ['smtp:', 'smtps:']),
    ),
    MAIL_FROM: defineVariable('a sender like "Run Club <club@example.com>"', (sender) =>
      sender.includes('@'),
    ),
  });

async function main(): Promise<void> {
  const variables = parseVariables(productionVariables, loadEnvironment());
  const settings = createSettings(variables);
  await checkConnection(settings.databaseUrl);
  const db = openDatabase(settings.databaseUrl);
  if (await isDemoDatabase(db)) {
    throw new StartupError(
      `${redactDatabaseUrl(settings.databaseUrl)} holds the demo club of "npm run dev".\n` +
        'Set DATABASE_URL to a new or empty database.',
    );
  }

  const app = await createServer({
    db,
    log: createLogger(),
    settings,
    ports: {
      clock: systemClock,
      mailer: createSmtpMailer(variables.SMTP_URL, variables.MAIL_FROM),
      payments: createStripePayments(variables),
      push: createExpoPushSender(variables),
    },
  });
  registerAppLinks(app, variables);
  await registerWebApp(app, WEB_DIRECTORY);
  await listenUntilSignal(app, settings);
  console.log(`Listening on ${settings.host}:${settings.port} as ${settings.publicUrl}`);
}

await main().catch(exitWithError);
