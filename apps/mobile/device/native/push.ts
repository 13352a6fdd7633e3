import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PushData } from '@runclub/contract/features/notices';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushService } from '../../src/device/push';

const PROMPTED_KEY = 'push-permission-prompted';

/** Null for a push that the club's server did not send, such as one from Expo's test tool. */
function consumeResponse(response: Notifications.NotificationResponse | null): PushData | null {
  Notifications.clearLastNotificationResponse();
  const { noticeId, path } = response?.notification.request.content.data ?? {};
  return typeof noticeId === 'string' && typeof path === 'string' ? { noticeId, path } : null;
}

async function hasPermission(): Promise<boolean> {
  const { status } = await Notifications.getPermissionsAsync();
  return status === Notifications.PermissionStatus.GRANTED;
}

/** Keeps its own record, because Android 13 reports `denied` also before the first prompt. */
async function promptOnce(): Promise<void> {
  if (await AsyncStorage.getItem(PROMPTED_KEY)) return;
  await AsyncStorage.setItem(PROMPTED_KEY, 'true');
  await Notifications.requestPermissionsAsync();
}

export const push: PushService = {
  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync('default', {
        name: 'Club notifications',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await promptOnce();
    return (await hasPermission()) ? 'granted' : 'denied';
  },

  async getToken() {
    if (!(await hasPermission())) return null;
    // Reads the project id from `extra.eas.projectId` of the app config.
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  unregister: Notifications.unregisterForNotificationsAsync,

  takeLaunchPush: () =>
    Promise.resolve(consumeResponse(Notifications.getLastNotificationResponse())),

  subscribe({ onReceive, onOpen }) {
    const subscriptions = [
      Notifications.addNotificationReceivedListener(onReceive),
      Notifications.addNotificationResponseReceivedListener((response) => {
        const data = consumeResponse(response);
        if (data) onOpen(data);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
