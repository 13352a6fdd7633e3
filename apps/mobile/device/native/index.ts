import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { openBrowserAsync } from 'expo-web-browser';
import type { Device } from '../../src/device/device';
import { DateTimeInput } from './date-time-input';
import { exportFile, pickFile } from './files';
import { photos } from './photos';
import { push } from './push';
import { showToast } from './toast';

export function createNativeDevice(serverUrl: string): Device {
  // By default NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });

  return {
    secureStorage: {
      getItem: SecureStore.getItemAsync,
      setItem: SecureStore.setItemAsync,
      removeItem: SecureStore.deleteItemAsync,
    },
    storage: AsyncStorage,
    subscribeToReconnect: (listener) =>
      NetInfo.addEventListener((state) => {
        if (state.isConnected) listener();
      }),
    showToast,
    pickFile,
    exportFile,
    openWebPage: openBrowserAsync,
    photos,
    push,
    DateTimeInput,
  };
}
