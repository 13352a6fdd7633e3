import type { PushService } from '../../src/device/push';

/** Expo's push service does not reach browsers, so they rely on in-app banners and email. */
export const push: PushService = {
  requestPermission: () => Promise.resolve('unsupported'),
  getToken: () => Promise.resolve(null),
  unregister: () => Promise.resolve(),
  takeLaunchPush: () => Promise.resolve(null),
  subscribe: () => () => undefined,
};
