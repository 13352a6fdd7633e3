import type { PushService } from '../../src/device/push';

export const push: PushService = {};
