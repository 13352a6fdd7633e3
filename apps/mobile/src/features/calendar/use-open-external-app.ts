import { Linking } from 'react-native';
import { useDevice } from '../../device/device';

/** Returns a function that opens a URL, or shows `failureMessage` if no app handles it. */
export function useOpenExternalApp(failureMessage: string): (url: string) => void {
  const { showToast } = useDevice();
  return (url) => {
    Linking.openURL(url).catch(() => showToast({ kind: 'error', message: failureMessage }));
  };
}
