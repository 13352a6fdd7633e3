import type { PushData } from '@runclub/contract/features/notices';
import type { PushListeners, PushPermission } from '../../src/device/push';

export const PUSH_TOKEN = 'ExponentPushToken[phone]';

export function createMemoryPush() {
  const push = {
    permission: 'granted' as PushPermission,
    launchPush: null as PushData | null,
    /** A test calls these to deliver or tap a push. */
    listeners: null as PushListeners | null,

    requestPermission: async () => push.permission,
    getToken: async () => (push.permission === 'granted' ? PUSH_TOKEN : null),
    unregister: jest.fn(async () => undefined),
    async takeLaunchPush() {
      const { launchPush } = push;
      push.launchPush = null;
      return launchPush;
    },
    subscribe(listeners: PushListeners) {
      push.listeners = listeners;
      return () => {
        push.listeners = null;
      };
    },
  };
  return push;
}
