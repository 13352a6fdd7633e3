import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import httpProxy from '@fastify/http-proxy';
import type { FastifyInstance } from 'fastify';
import getPort from 'get-port';
import { StartupError } from '../src/settings';

const MOBILE_DIRECTORY = new URL('../../mobile/', import.meta.url);
const POLL_INTERVAL_MS = 200;

/** Without these, Expo downloads tools and announces itself on the local network. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts Expo's bundler behind `app`, so that the app and the API share an origin as in production. */
export async function registerMetro(app: FastifyInstance, publicUrl: string): Promise<void> {
  const port = await getPort();
  const metroUrl = `http://localhost:${port}`;
  const expoCli = createRequire(MOBILE_DIRECTORY).resolve('expo/bin/cli');
  const metro = spawn(process.execPath, [expoCli, 'start', '--localhost', '--port', String(port)], {
    cwd: MOBILE_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      EXPO_PUBLIC_SERVER_URL: publicUrl,
      EXPO_PACKAGER_PROXY_URL: publicUrl,
      ...process.env,
      ...EXPO_ENVIRONMENT,
    },
  });
  process.once('exit', () => metro.kill());
  app.addHook('preClose', (done) => {
    metro.kill();
    done();
  });

  while (!(await isResponding(`${metroUrl}/status`))) {
    if (metro.exitCode !== null) throw new StartupError(`Expo exited with code ${metro.exitCode}`);
    await setTimeout(POLL_INTERVAL_MS);
  }

  await app.register(async (scope) => {
    // Metro evaluates lazy bundles and hot updates from strings, which the policy forbids.
    scope.addHook('onSend', (_request, reply, payload) => {
      reply.raw.removeHeader('content-security-policy');
      return Promise.resolve(payload);
    });
    await scope.register(httpProxy, { upstream: metroUrl, websocket: true });
  });
}
