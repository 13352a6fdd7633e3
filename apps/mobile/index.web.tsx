import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { createBrowserDevice } from './device/browser';
import { registerServiceWorker } from './device/browser/service-worker';
import { ToastHost } from './device/browser/toast';
import { App } from './src/app';
import { createHttpBackend } from './src/backend/http-backend';

const backend = createHttpBackend(window.location.origin);
const device = createBrowserDevice();

function Root(): ReactNode {
  return (
    <>
      <App backend={backend} device={device} />
      <ToastHost />
    </>
  );
}

// On by default only on phones. Without it, the keyboard reaches the tabs that are not showing.
enableScreens();
registerRootComponent(Root);
registerServiceWorker();
