import type { PushData } from '@runclub/contract/features/notices';

export type PushPermission = 'granted' | 'denied' | 'unsupported';

export interface PushListeners {
  /** A push arrived while the app is in the foreground, where the system does not show it. */
  onReceive: () => void;
  onOpen: (data: PushData) => void;
}

export interface PushService {
  /** Prompts only if the user has never been asked. */
  requestPermission: () => Promise<PushPermission>;
  /** Null without permission. Rejects while offline. */
  getToken: () => Promise<string | null>;
  /** Invalidates the token, also when the club's server cannot be told. */
  unregister: () => Promise<void>;
  /** The push whose tap launched the app. Later calls resolve to null. */
  takeLaunchPush: () => Promise<PushData | null>;
  /** Returns the unsubscribe function. */
  subscribe: (listeners: PushListeners) => () => void;
}
