/** The files with which iOS and Android verify that the club's links may open in its phone app. */
import type { FastifyInstance } from 'fastify';
import { type InferType, object } from 'yup';
import { defineVariable } from './settings';

const BROWSER_ONLY_PATHS = ['/pay/*', '/feeds/*', '/media/*'];

export const appLinkVariables = object({
  APP_ID: defineVariable('the identifier of the phone app').default('app.runclub.coaching'),
  APPLE_TEAM_ID: defineVariable('ten letters and digits', (id) =>
    /^[A-Z\d]{10}$/.test(id),
  ).optional(),
  ANDROID_CERT_SHA256: defineVariable('32 hexadecimal bytes separated by colons', (fingerprint) =>
    /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(fingerprint),
  ).optional(),
});

export function registerAppLinks(
  app: FastifyInstance,
  variables: InferType<typeof appLinkVariables>,
): void {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = variables;

  if (APPLE_TEAM_ID) {
    const components = [
      ...BROWSER_ONLY_PATHS.map((path) => ({ '/': path, exclude: true })),
      { '/': '*' },
    ];
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] },
    }));
  }

  if (ANDROID_CERT_SHA256) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: [ANDROID_CERT_SHA256],
        },
      },
    ]);
  }
}
