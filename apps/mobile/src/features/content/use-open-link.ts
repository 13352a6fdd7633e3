import { Linking } from 'react-native';
import { useDevice } from '../../device/device';

/** Returns a function that opens `url` outside the app, and reports if nothing can handle it. */
export function useOpenLink(): (url: string) => void {
  const { showToast } = useDevice();
  return function openLink(url) {
    Linking.openURL(url).catch(() =>
      showToast({ kind: 'error', message: 'This link doesn’t open' }),
    );
  };
}
