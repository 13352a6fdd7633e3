import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { appLinkVariables, registerAppLinks } from '../src/app-links';
import { parseVariables } from '../src/settings';

function requestFile(environment, fileName) {
  const app = Fastify();
  registerAppLinks(app, parseVariables(appLinkVariables, environment));
  return app.inject(`/.well-known/${fileName}`);
}

test('iOS is told the team and the app', async () => {
  const response = await requestFile(
    { APP_ID: 'org.harriers', APPLE_TEAM_ID: 'ABCDE12345' },
    'apple-app-site-association',
  );
  expect(response.json().applinks.details[0].appIDs).toEqual(['ABCDE12345.org.harriers']);
});

test('Android is told the signing certificate', async () => {
  const fingerprint = Array(32).fill('A1').join(':');
  const response = await requestFile({ ANDROID_CERT_SHA256: fingerprint }, 'assetlinks.json');
  expect(response.json()[0].target.sha256_cert_fingerprints).toEqual([fingerprint]);
});

test.for(['apple-app-site-association', 'assetlinks.json'])(
  '%s is not served without its setting',
  async (fileName) => {
    expect((await requestFile({}, fileName)).statusCode).toBe(404);
  },
);
