import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from '../../src/device/device';
import { DateTimeInput } from './date-time-input';
import { exportFile, pickFile } from './files';
import { photos } from './photos';
import { push } from './push';
import { showToast } from './toast';

export function createBrowserDevice(): Device {
  return {
    // A browser has no keychain. The server's content security policy keeps other scripts out.
    secureStorage: AsyncStorage,
    storage: AsyncStorage,
    subscribeToReconnect(listener) {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
    showToast,
    pickFile,
    exportFile,
    openWebPage: (url) => Promise.resolve(window.location.assign(url)),
    photos,
    push,
    DateTimeInput,
  };
}
