import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { type Backend, BackendContext } from './backend/backend';
import { CacheProvider } from './backend/cache-provider';
import { SessionProvider } from './backend/session-provider';
import { type Device, DeviceContext } from './device/device';
import { OutboxProvider } from './features/attendance/outbox-provider';
import { Navigation } from './navigation/navigation';
import { DialogProvider } from './ui/dialog';
import { ThemeProvider } from './ui/theme-provider';

interface AppProps {
  backend: Backend;
  device: Device;
}

export function App({ backend, device }: AppProps): ReactNode {
  return (
    <BackendContext value={backend}>
      <DeviceContext value={device}>
        <SafeAreaProvider>
          <ThemeProvider>
            <DialogProvider>
              <CacheProvider>
                <SessionProvider>
                  <OutboxProvider>
                    <Navigation />
                  </OutboxProvider>
                </SessionProvider>
              </CacheProvider>
            </DialogProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </DeviceContext>
    </BackendContext>
  );
}
