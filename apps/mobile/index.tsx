import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { createNativeDevice } from './device/native';
import { App } from './src/app';
import { createHttpBackend } from './src/backend/http-backend';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this bundle was built');

const backend = createHttpBackend(serverUrl);
const device = createNativeDevice(backend.serverUrl);

function Root(): ReactNode {
  return <App backend={backend} device={device} />;
}

registerRootComponent(Root);
